"""A reply names no shop, so the pair of numbers that it travels between must."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hoistbook.sms.models import SenderAssignment
from hoistbook.sync.transaction import ShopTransaction


def assign_sender_number(
    transaction: ShopTransaction, *, customer_phone: str, sender_numbers: Sequence[str]
) -> str | None:
    """Return the shop's number for `customer_phone`, or None if none is free."""
    session, shop_id = transaction.session, transaction.shop_id
    assignments = session.scalars(
        select(SenderAssignment).filter_by(customer_phone=customer_phone)
    )
    shop_ids_by_number = {row.sender_number: row.shop_id for row in assignments}
    for number in sender_numbers:
        if shop_ids_by_number.get(number) == shop_id:
            return number

    for number in sender_numbers:
        if number in shop_ids_by_number:
            continue
        # Another shop's transaction may have inserted this pair since the read.
        inserted_number = session.scalar(
            insert(SenderAssignment)
            .values(
                customer_phone=customer_phone, sender_number=number, shop_id=shop_id
            )
            .on_conflict_do_nothing()
            .returning(SenderAssignment.sender_number)
        )
        if inserted_number:
            return inserted_number
    return None
