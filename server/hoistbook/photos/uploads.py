"""Receives the file of a photo whose record the server has accepted."""

from uuid import UUID

from hoistbook.adapters.object_store import ObjectStore
from hoistbook.auth.authentication import AuthenticatedMember
from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.transactions import open_member_transaction
from hoistbook.photos.images import EncodedPhoto, encode_photo
from hoistbook.photos.models import Photo, UploadState
from hoistbook.photos.storage_keys import get_thumbnail_key


def upload_photo(
    context: ServerContext, member: AuthenticatedMember, photo_id: UUID, content: bytes
) -> str:
    """Return the storage key. The job's lock does not apply to an accepted photo."""
    with context.session_factory() as session:
        photo = session.get(Photo, (member.shop_id, photo_id))
    if photo is None:
        message = f"photo_id={photo_id} does not exist in this shop"
        raise ApiError(ErrorCode.NOT_FOUND, message)
    if photo.created_by != member.id:
        message = f"member_id={member.id} is not the author of photo_id={photo_id}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
    if photo.upload_state == UploadState.UPLOADED:
        return photo.storage_key

    try:
        encoded_photo = encode_photo(content)
    except ApiError:
        set_upload_state(context, member, photo_id, UploadState.FAILED)
        raise
    put_photo_objects(context.adapters.object_store, photo, encoded_photo)
    set_upload_state(context, member, photo_id, UploadState.UPLOADED)
    return photo.storage_key


def put_photo_objects(
    store: ObjectStore, photo: Photo, encoded_photo: EncodedPhoto
) -> None:
    contents_by_key = {
        photo.storage_key: encoded_photo.full_size,
        get_thumbnail_key(photo.shop_id, photo.id): encoded_photo.thumbnail,
    }
    for key, content in contents_by_key.items():
        store.put_object(key, content, content_type="image/jpeg")


def set_upload_state(
    context: ServerContext,
    member: AuthenticatedMember,
    photo_id: UUID,
    upload_state: UploadState,
) -> None:
    """`uploaded` is final, even if a concurrent request for the photo is refused."""
    with open_member_transaction(context, member) as transaction:
        photo = transaction.get_record(Photo, photo_id, include_deleted=True)
        if photo.upload_state not in (upload_state, UploadState.UPLOADED):
            photo.upload_state = upload_state
            transaction.mark_changed(photo)
