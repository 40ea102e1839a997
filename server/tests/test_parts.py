from decimal import Decimal

import pytest

from tests.support.builders.mutations import build_mutation
from tests.support.builders.parts import build_create_part_line
from tests.support.clock import START_TIME
from tests.support.sync import commit_mutation, get_error_codes, push_mutations


def test_mechanic_adds_fractional_quantity(mechanic_client, job):
    mutation = build_create_part_line(job_id=job.id, qty="4.5")

    assert commit_mutation(mechanic_client, mutation).qty == Decimal("4.5")


def test_part_line_names_its_author(mechanic_client, part_line):
    assert part_line.added_by == mechanic_client.member_id


def test_mechanic_cannot_add_priced_part(mechanic_client, job):
    mutation = build_create_part_line(job_id=job.id, unit_price="0")

    assert get_error_codes(push_mutations(mechanic_client, [mutation])) == ["forbidden"]


@pytest.mark.parametrize("unit_price", ["10", None])
def test_mechanic_cannot_change_price(mechanic_client, part_line, unit_price):
    mutation = build_mutation("partLine.update", part_line.id, unit_price=unit_price)

    assert get_error_codes(push_mutations(mechanic_client, [mutation])) == ["forbidden"]


@pytest.mark.parametrize("price", ["0", "89.95"])
def test_front_desk_prices_part(front_desk_client, part_line, price):
    mutation = build_mutation("partLine.update", part_line.id, unit_price=price)

    assert commit_mutation(front_desk_client, mutation).unit_price == Decimal(price)


@pytest.mark.parametrize(
    "fields",
    [
        {"qty": "0"},
        {"qty": "NaN"},
        {"qty": "1.0001"},
        {"unit_price": "-1"},
        {"unit_price": "1e9"},
        {"unit_price": "0e-20000"},
    ],
    ids=str,
)
def test_part_line_rejects_invalid_number(admin_client, job, fields):
    response = push_mutations(
        admin_client, [build_create_part_line(job_id=job.id, **fields)]
    )

    assert get_error_codes(response) == ["invalid_request"]


def test_author_restores_deleted_part_line(mechanic_client, part_line):
    commit_mutation(mechanic_client, build_mutation("partLine.delete", part_line.id))
    mutation = build_mutation("partLine.restore", part_line.id)

    assert commit_mutation(mechanic_client, mutation).deleted_at is None


def test_front_desk_deletes_any_part_line(front_desk_client, part_line):
    mutation = build_mutation("partLine.delete", part_line.id)

    assert commit_mutation(front_desk_client, mutation).deleted_at == START_TIME


@pytest.mark.parametrize("mutation_type", ["partLine.delete", "partLine.restore"])
def test_other_mechanic_cannot_delete_or_restore_part_line(
    other_mechanic_client, part_line, mutation_type
):
    response = push_mutations(
        other_mechanic_client, [build_mutation(mutation_type, part_line.id)]
    )

    assert get_error_codes(response) == ["forbidden"]
