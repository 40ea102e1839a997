from io import BytesIO
from uuid import UUID

from httpx2 import Response
from PIL import Image

from tests.support.shops import MemberClient


def post_photo(client: MemberClient, photo_id: UUID, content: bytes) -> Response:
    data = {"photoId": str(photo_id)}
    return client.post("/photos", data=data, files={"file": content})


def post_logo(client: MemberClient, content: bytes) -> Response:
    return client.post("/photos", data={"kind": "logo"}, files={"file": content})


def get_storage_key(response: Response) -> str:
    return response.raise_for_status().json()["storageKey"]


def download_image(client: MemberClient, storage_key: str) -> Image.Image:
    response = client.get(f"/photos/{storage_key}").raise_for_status()
    return Image.open(BytesIO(response.content))
