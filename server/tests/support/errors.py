from httpx2 import Response


def get_error(response: Response) -> tuple[int, str | None]:
    """Return the HTTP status and error code of a request that failed as a whole."""
    return response.status_code, response.json().get("code")
