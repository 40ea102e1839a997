from uuid import UUID

from sqlalchemy import func, select

from hoistbook.dyno.models import DynoRun
from hoistbook.dyno.schemas import (
    CreateDynoRun,
    DeleteDynoRun,
    DynoRunFields,
    DynoRunMutation,
    DynoRunPatch,
    RestoreDynoRun,
    UpdateDynoRun,
)
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.jobs.guards import (
    get_editable_job,
    get_editable_line,
    require_author_or_role,
)
from hoistbook.members.models import Role
from hoistbook.photos.models import Photo
from hoistbook.sync.transaction import ShopTransaction


def apply_dyno_run_mutation(
    transaction: ShopTransaction, mutation: DynoRunMutation
) -> None:
    run_id = mutation.record_id
    match mutation:
        case CreateDynoRun():
            create_dyno_run(transaction, run_id, mutation.fields)
        case UpdateDynoRun():
            update_dyno_run(transaction, run_id, mutation.fields)
        case DeleteDynoRun():
            transaction.delete_record(get_deletable_dyno_run(transaction, run_id))
        case RestoreDynoRun():
            transaction.restore_record(get_deletable_dyno_run(transaction, run_id))


def create_dyno_run(
    transaction: ShopTransaction, run_id: UUID, fields: DynoRunFields
) -> None:
    get_editable_job(transaction, fields.job_id)
    if fields.photo_id:
        require_job_photo(transaction, fields.photo_id, job_id=fields.job_id)
    run_no = get_next_run_no(transaction, fields.job_id)
    transaction.add_record(DynoRun(id=run_id, run_no=run_no, **fields.dump_fields()))


def get_next_run_no(transaction: ShopTransaction, job_id: UUID) -> int:
    """Deleted runs keep their numbers, so that a restore cannot cause a duplicate."""
    max_run_no = transaction.session.scalar(
        select(func.max(DynoRun.run_no)).where(
            DynoRun.shop_id == transaction.shop_id, DynoRun.job_id == job_id
        )
    )
    return (max_run_no or 0) + 1


def update_dyno_run(
    transaction: ShopTransaction, run_id: UUID, patch: DynoRunPatch
) -> None:
    run = get_editable_line(transaction, DynoRun, run_id)
    if isinstance(patch.photo_id, UUID):
        require_job_photo(transaction, patch.photo_id, job_id=run.job_id)
    transaction.patch_record(run, patch.dump_fields())


def require_job_photo(
    transaction: ShopTransaction, photo_id: UUID, *, job_id: UUID
) -> None:
    """A deleted photo is accepted, so that its deletion cannot reject a queued run."""
    photo = transaction.get_record(Photo, photo_id, include_deleted=True)
    if photo.job_id != job_id:
        message = f"photo_id={photo_id} has job_id={photo.job_id}; expected {job_id}"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)


def get_deletable_dyno_run(transaction: ShopTransaction, run_id: UUID) -> DynoRun:
    run = get_editable_line(transaction, DynoRun, run_id, include_deleted=True)
    require_author_or_role(transaction, run, Role.ADMIN)
    return run
