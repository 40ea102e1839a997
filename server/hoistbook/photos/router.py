from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Path, Response, UploadFile

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.photos.logos import upload_logo
from hoistbook.photos.schemas import UploadResponse
from hoistbook.photos.storage_keys import (
    STORAGE_KEY_PATTERN,
    get_content_type,
    get_shop_prefix,
)
from hoistbook.photos.uploads import upload_photo

router = APIRouter(prefix="/photos", tags=["photos"], form_limits={"max_files": 1})


@router.post("")
def upload_image(
    context: Context,
    member: CurrentMember,
    file: UploadFile,
    kind: Annotated[Literal["photo", "logo"], Form()] = "photo",
    photo_id: Annotated[UUID | None, Form(alias="photoId")] = None,
) -> UploadResponse:
    """Store a logo, or the file of the photo `photoId`. A resend changes nothing."""
    content = file.file.read()
    if kind == "logo":
        return UploadResponse(storage_key=upload_logo(context, member, content))
    if photo_id is None:
        raise ApiError(ErrorCode.INVALID_REQUEST, "photoId is required for kind=photo")
    return UploadResponse(storage_key=upload_photo(context, member, photo_id, content))


@router.get(
    "/{storage_key:path}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
def download_image(
    context: Context,
    member: CurrentMember,
    storage_key: Annotated[str, Path(pattern=STORAGE_KEY_PATTERN)],
) -> Response:
    """Return a photo, thumbnail or logo of the member's own shop."""
    content = None
    if storage_key.startswith(get_shop_prefix(member.shop_id)):
        content = context.adapters.object_store.find_object(storage_key)
    if content is None:
        message = f"storage_key={storage_key} does not exist in this shop"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    return Response(content, media_type=get_content_type(storage_key))
