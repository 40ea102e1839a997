"""No push body causes a 500 or blocks a device's queue."""

import json
import os
from collections import Counter

import pytest
from hypothesis import HealthCheck, Phase, given, seed
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.support.builders.customers import build_create_customer
from tests.support.mutation_strategies import (
    corrupt_mutation,
    json_values,
    vary_mutations,
)
from tests.support.sample_records import (
    MUTATION_TYPES,
    build_sample_mutations,
    populate_shop,
)
from tests.support.shops import create_shop
from tests.support.sync import get_error_codes, pull_record

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "30"))
VARIANT_COUNT = 3

fuzz_settings = hypothesis_settings(
    max_examples=EXAMPLE_COUNT,
    database=None,
    deadline=None,
    # Each example creates a shop, which makes shrinking take minutes.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


def post_push(client, content):
    headers = {"Content-Type": "application/json"}
    return client.post("/sync/push", content=content, headers=headers)


def create_sample_shop(app, apple_issuer):
    client = create_shop(app, apple_issuer)
    record_ids = [*populate_shop(client), client.shop_id, client.member_id]
    samples = build_sample_mutations(shop_id=client.shop_id, member_id=client.member_id)
    return client, list(samples.values()), record_ids


def push_and_verify_queue(client, mutations):
    """Assert that each mutation has a result, and that the next one can be pulled."""
    next_mutation = build_create_customer()
    # Unlike httpx's encoder, this one writes lone surrogates and NaN.
    content = json.dumps({"mutations": [*mutations, next_mutation]}, default=str)

    response = post_push(client, content)

    *results, _ = response.json()["results"]
    assert len(results) == len(mutations)
    assert get_error_codes(response)[-1] is None
    assert pull_record(client, next_mutation["recordId"])
    return results


def test_boundary_values_reach_every_handler(app, apple_issuer):
    accepted_counts = Counter()

    @seed(SEED)
    @fuzz_settings
    @given(data=st.data())
    def push_every_type(data):
        client, samples, record_ids = create_sample_shop(app, apple_issuer)
        repeated_samples = [sample for sample in samples for _ in range(VARIANT_COUNT)]
        mutations = data.draw(vary_mutations(repeated_samples, record_ids))
        results = push_and_verify_queue(client, mutations)
        for mutation, result in zip(mutations, results, strict=True):
            accepted_counts[mutation["type"]] += result["error"] is None

    push_every_type()

    # The first example leaves every sample unchanged, so it proves nothing alone.
    for mutation_type in MUTATION_TYPES:
        assert accepted_counts[mutation_type] > VARIANT_COUNT, mutation_type


@seed(SEED)
@fuzz_settings
@given(data=st.data())
def test_mutations_in_any_order_do_not_block_queue(app, apple_issuer, data):
    client, samples, record_ids = create_sample_shop(app, apple_issuer)
    shuffled_samples = data.draw(st.permutations(samples * 2))
    mutations = data.draw(vary_mutations(shuffled_samples, record_ids))

    push_and_verify_queue(client, mutations)


@seed(SEED)
@fuzz_settings
@given(data=st.data())
def test_corrupt_mutation_gets_result_with_its_id(app, apple_issuer, data):
    client, samples, _ = create_sample_shop(app, apple_issuer)
    mutations = [data.draw(corrupt_mutation(sample)) for sample in samples]

    results = push_and_verify_queue(client, mutations)

    expected_ids = [str(mutation["id"]) for mutation in mutations]
    assert [result["mutationId"] for result in results] == expected_ids


@seed(SEED)
@fuzz_settings
@given(values=st.lists(json_values | st.fixed_dictionaries({"id": json_values})))
def test_arbitrary_list_items_do_not_block_queue(admin_client, values):
    push_and_verify_queue(admin_client, values)


@seed(SEED)
@fuzz_settings
@given(content=st.binary() | json_values.map(json.dumps))
def test_arbitrary_body_is_invalid_request(admin_client, content):
    assert post_push(admin_client, content).json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    "value", ["[" * 100_000 + "]" * 100_000, "9" * 100_000], ids=["nesting", "digits"]
)
def test_body_beyond_parser_limits_is_invalid_request(admin_client, value):
    response = post_push(admin_client, f'{{"mutations": [{value}]}}')

    assert response.json()["code"] == "invalid_request"
