from http import HTTPStatus

from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Succeeds whenever the process is serving requests."""
