"""The rules of `shop.update` that depend on issued invoices."""

from sqlalchemy import Numeric, cast, exists, func, select

from hoistbook.errors import ApiError, ErrorCode
from hoistbook.invoices.models import Invoice
from hoistbook.shops.schemas import ShopPatch
from hoistbook.sync.transaction import ShopTransaction


def apply_invoice_rules(transaction: ShopTransaction, patch: ShopPatch) -> None:
    """Validate `patch`, then raise the next number. Call it after all other checks."""
    shop = transaction.get_shop()
    if isinstance(patch.currency, str) and patch.currency != shop.currency:
        require_no_invoices(transaction)
    prefix, next_no = shop.invoice_prefix, shop.next_invoice_no
    if isinstance(patch.invoice_prefix, str):
        prefix = patch.invoice_prefix
    if isinstance(patch.next_invoice_no, int):
        next_no = patch.next_invoice_no
    if next_no < shop.next_invoice_no:
        message = f"next_invoice_no={next_no}; expected >= {shop.next_invoice_no}"
        raise ApiError(ErrorCode.INVOICE_NUMBER_TOO_LOW, message)
    if prefix != shop.invoice_prefix:
        require_unused_numbers(transaction, prefix=prefix, next_no=next_no)
    # Last-write-wins must not keep `prefix` and drop the number it was checked with.
    if next_no > shop.next_invoice_no:
        shop.next_invoice_no = next_no
        transaction.mark_changed(shop)


def require_no_invoices(transaction: ShopTransaction) -> None:
    query = select(exists().where(Invoice.shop_id == transaction.shop_id))
    if transaction.session.scalar(query):
        message = "currency cannot change after the shop's first invoice"
        raise ApiError(ErrorCode.CURRENCY_LOCKED, message)


def require_unused_numbers(
    transaction: ShopTransaction, *, prefix: str, next_no: int
) -> None:
    """Check every future number: prefix "A1" with 5 and "A" with 15 are both "A15"."""
    suffix = func.substr(Invoice.invoice_no, len(prefix) + 1)
    numeric_suffix = cast(func.substring(suffix, "^[1-9][0-9]*$"), Numeric)
    invoice_no = transaction.session.scalar(
        select(Invoice.invoice_no)
        .where(
            Invoice.shop_id == transaction.shop_id,
            Invoice.invoice_no.startswith(prefix, autoescape=True),
            numeric_suffix >= next_no,
        )
        .limit(1)
    )
    if invoice_no:
        message = f"prefix={prefix!r} from next_no={next_no} would repeat {invoice_no}"
        raise ApiError(ErrorCode.INVOICE_NUMBER_USED, message)
