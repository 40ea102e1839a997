"""Applies a device's queued mutations in order, each exactly once."""

from collections.abc import Sequence
from uuid import UUID

from hoistbook.activity.mutations import build_mutation_activity, find_job_version
from hoistbook.errors import ApiError, ErrorBody
from hoistbook.shops.write_access import is_member_read_only, require_exempt_mutation
from hoistbook.sync.bulk_statements import Row
from hoistbook.sync.mutations import Mutation, apply_mutation
from hoistbook.sync.push_preload import preload_push
from hoistbook.sync.schemas import InvalidMutation, MutationResult, PushedMutation
from hoistbook.sync.transaction import ShopTransaction


def apply_mutations(
    transaction: ShopTransaction, mutations: Sequence[PushedMutation]
) -> list[MutationResult]:
    """Return one result per mutation. A resent mutation gets its stored result."""
    valid_mutations = [
        mutation for mutation in mutations if not isinstance(mutation, InvalidMutation)
    ]
    results_by_id = apply_valid_mutations(transaction, valid_mutations)
    return [
        MutationResult(
            mutation_id=mutation.id,
            sync_version=transaction.sync_version,
            error=mutation.error,
        )
        if isinstance(mutation, InvalidMutation)
        else results_by_id[mutation.id]
        for mutation in mutations
    ]


def apply_valid_mutations(
    transaction: ShopTransaction, mutations: Sequence[Mutation]
) -> dict[UUID, MutationResult]:
    state = preload_push(transaction, mutations)
    # A member removed while waiting for the lock fails the whole request.
    actor = transaction.get_actor()
    is_read_only = is_member_read_only(
        transaction.session,
        shop_id=transaction.shop_id,
        plan=state.plan,
        member_id=actor.id,
    )
    stored_receipts = state.receipts_by_mutation_id
    new_receipts = transaction.new_receipts
    for mutation in mutations:
        if mutation.id not in stored_receipts and mutation.id not in new_receipts:
            new_receipts[mutation.id] = attempt_mutation(
                transaction, mutation, is_read_only=is_read_only
            )
    return {
        mutation_id: convert_receipt_to_result(receipt)
        for mutation_id, receipt in (stored_receipts | new_receipts).items()
    }


def attempt_mutation(
    transaction: ShopTransaction, mutation: Mutation, *, is_read_only: bool
) -> Row:
    """Return the receipt as a row, which is much cheaper than an ORM instance."""
    # Clamping stops a device with a fast clock from winning every later conflict.
    transaction.changed_at = min(mutation.updated_at, transaction.now)
    receipt: Row = {
        "shop_id": transaction.shop_id,
        "id": mutation.id,
        "sync_version": transaction.sync_version,
    }
    previous_job_version = find_job_version(transaction, mutation.record_id)
    try:
        if is_read_only:
            require_exempt_mutation(transaction, mutation)
        apply_mutation(transaction, mutation)
    except ApiError as error:
        receipt.update(error_code=error.body.code, error_message=error.body.message)
    # An edit that loses to a later one is accepted, but is not activity.
    if find_job_version(transaction, mutation.record_id) != previous_job_version:
        receipt.update(build_mutation_activity(transaction, mutation))
    return receipt


def convert_receipt_to_result(receipt: Row) -> MutationResult:
    error = None
    if error_code := receipt.get("error_code"):
        error = ErrorBody(code=error_code, message=receipt["error_message"])
    return MutationResult(
        mutation_id=receipt["id"], sync_version=receipt["sync_version"], error=error
    )
