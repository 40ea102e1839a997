"""Rounds each part line, the summed labour and the tax once, so figures add up."""

from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

from hoistbook.jobs.schemas import Totals


def round_money(amount: Decimal, currency_digits: int) -> Decimal:
    return amount.quantize(Decimal(10) ** -currency_digits, ROUND_HALF_UP)


def calculate_line_amount(
    *, qty: Decimal, unit_price: Decimal, currency_digits: int
) -> Decimal:
    return round_money(qty * unit_price, currency_digits)


def calculate_totals(
    *,
    line_amounts: Iterable[Decimal],
    labour_minutes: int,
    labour_rate: Decimal,
    tax_rate: Decimal,
    currency_digits: int,
) -> Totals:
    parts = round_money(sum(line_amounts, Decimal(0)), currency_digits)
    labour = round_money(labour_rate * labour_minutes / 60, currency_digits)
    subtotal = parts + labour
    tax = round_money(subtotal * tax_rate, currency_digits)
    return Totals(
        parts=parts, labour=labour, subtotal=subtotal, tax=tax, total=subtotal + tax
    )
