from uuid import UUID

from pydantic import MISSING

from hoistbook.jobs.guards import (
    get_editable_job,
    get_editable_line,
    require_author_or_role,
)
from hoistbook.members.models import Role
from hoistbook.members.permissions import require_role
from hoistbook.parts.models import PartLine
from hoistbook.parts.schemas import (
    CreatePartLine,
    DeletePartLine,
    PartLineFields,
    PartLineMutation,
    PartLinePatch,
    RestorePartLine,
    UpdatePartLine,
)
from hoistbook.sync.transaction import ShopTransaction


def apply_part_line_mutation(
    transaction: ShopTransaction, mutation: PartLineMutation
) -> None:
    line_id = mutation.record_id
    match mutation:
        case CreatePartLine():
            create_part_line(transaction, line_id, mutation.fields)
        case UpdatePartLine():
            update_part_line(transaction, line_id, mutation.fields)
        case DeletePartLine():
            transaction.delete_record(get_deletable_part_line(transaction, line_id))
        case RestorePartLine():
            transaction.restore_record(get_deletable_part_line(transaction, line_id))


def create_part_line(
    transaction: ShopTransaction, line_id: UUID, fields: PartLineFields
) -> None:
    get_editable_job(transaction, fields.job_id)
    actor = transaction.get_actor()
    if fields.unit_price is not None:
        require_role(actor.role, Role.FRONT_DESK)
    line = PartLine(id=line_id, added_by=actor.id, **fields.dump_fields())
    transaction.add_record(line)


def update_part_line(
    transaction: ShopTransaction, line_id: UUID, patch: PartLinePatch
) -> None:
    line = get_editable_line(transaction, PartLine, line_id)
    if patch.unit_price is not MISSING:
        require_role(transaction.get_actor().role, Role.FRONT_DESK)
    transaction.patch_record(line, patch.dump_fields())


def get_deletable_part_line(transaction: ShopTransaction, line_id: UUID) -> PartLine:
    line = get_editable_line(transaction, PartLine, line_id, include_deleted=True)
    require_author_or_role(transaction, line, Role.FRONT_DESK)
    return line
