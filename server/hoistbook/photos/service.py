from uuid import UUID

from hoistbook.jobs.guards import (
    get_editable_job,
    get_editable_line,
    require_author_or_role,
)
from hoistbook.members.models import Role
from hoistbook.photos.models import Photo, UploadState
from hoistbook.photos.schemas import (
    CreatePhoto,
    DeletePhoto,
    PhotoFields,
    PhotoMutation,
    RestorePhoto,
)
from hoistbook.photos.storage_keys import get_photo_key
from hoistbook.shops.plan_limits import require_pro_plan
from hoistbook.sync.transaction import ShopTransaction


def apply_photo_mutation(transaction: ShopTransaction, mutation: PhotoMutation) -> None:
    photo_id = mutation.record_id
    match mutation:
        case CreatePhoto():
            create_photo(transaction, photo_id, mutation.fields)
        case DeletePhoto():
            transaction.delete_record(get_deletable_photo(transaction, photo_id))
        case RestorePhoto():
            transaction.restore_record(get_deletable_photo(transaction, photo_id))


def create_photo(
    transaction: ShopTransaction, photo_id: UUID, fields: PhotoFields
) -> None:
    """Add the record. Its file arrives later, through `POST /photos`."""
    get_editable_job(transaction, fields.job_id)
    require_pro_plan(transaction.get_shop())
    photo = Photo(
        id=photo_id,
        storage_key=get_photo_key(transaction.shop_id, photo_id),
        upload_state=UploadState.PENDING,
        **fields.dump_fields(),
    )
    transaction.add_record(photo)


def get_deletable_photo(transaction: ShopTransaction, photo_id: UUID) -> Photo:
    photo = get_editable_line(transaction, Photo, photo_id, include_deleted=True)
    require_author_or_role(transaction, photo, Role.ADMIN)
    return photo
