"""The layout of the object store. Every key starts with its shop's id."""

from uuid import UUID

STORAGE_KEY_PATTERN = (
    r"^[0-9a-f-]{36}/"
    r"((photos|thumbnails)/[0-9a-f-]{36}\.jpg|logos/[0-9a-f-]{36}\.png)$"
)


def get_shop_prefix(shop_id: UUID) -> str:
    return f"{shop_id}/"


def get_photo_key(shop_id: UUID, photo_id: UUID) -> str:
    return f"{shop_id}/photos/{photo_id}.jpg"


def get_thumbnail_key(shop_id: UUID, photo_id: UUID) -> str:
    return f"{shop_id}/thumbnails/{photo_id}.jpg"


def get_logo_key(shop_id: UUID, logo_id: UUID) -> str:
    return f"{shop_id}/logos/{logo_id}.png"


def get_content_type(storage_key: str) -> str:
    return "image/png" if storage_key.endswith(".png") else "image/jpeg"
