"""A pull that follows one push is answered from memory, with the same result."""

from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import event, update
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from hoistbook.shops.models import Plan
from hoistbook.sync.change_page import ChangePage
from hoistbook.sync.cursor import decode_cursor, encode_cursor
from hoistbook.sync.models import SyncCounter
from hoistbook.sync.page_cache import MAX_PAGE_COUNT, PageCache, PageKey
from hoistbook.sync.page_prefetch import MAX_CACHED_RECORD_COUNT
from tests.support.builders.customers import build_create_customer
from tests.support.builders.parts import build_create_part_line
from tests.support.shops import set_shop_fields
from tests.support.sms import build_create_sms_message
from tests.support.sync import commit_mutations, pull_page


@pytest.fixture
def failing_prefetch(engine, event_publisher):
    """Fail the first statement after each event that a push publishes."""
    events = event_publisher.capture_events()

    def fail_after_event(*_):
        if events:
            events.clear()
            raise PoolTimeoutError

    event.listen(engine, "before_cursor_execute", fail_after_event)
    yield
    event.remove(engine, "before_cursor_execute", fail_after_event)


def push_customers(client, customer_count):
    commit_mutations(client, [build_create_customer() for _ in range(customer_count)])


def test_pull_after_push_executes_one_statement(admin_client, executed_statements):
    cursor = pull_page(admin_client).cursor
    push_customers(admin_client, 1)
    executed_statements.clear()

    pull_page(admin_client, since=cursor)

    assert len(executed_statements) == 1


def test_cached_page_equals_page_from_database(app, admin_client, job):
    cursor = pull_page(admin_client).cursor
    commit_mutations(admin_client, [build_create_part_line(job_id=job.id)])
    cached_page = pull_page(admin_client, since=cursor)

    app.state.context = replace(app.state.context, page_cache=PageCache())

    assert pull_page(admin_client, since=cursor) == cached_page


def test_pull_includes_earlier_push(admin_client):
    cursor = pull_page(admin_client).cursor
    push_customers(admin_client, 1)
    push_customers(admin_client, 1)

    assert len(pull_page(admin_client, since=cursor).changes.customers) == 2


def test_pull_includes_later_write_that_is_not_a_push(admin_client):
    cursor = pull_page(admin_client).cursor
    push_customers(admin_client, 1)
    set_shop_fields(admin_client, plan=Plan.PRO)

    [shop] = pull_page(admin_client, since=cursor).changes.shops

    assert shop.plan == Plan.PRO


def test_pull_includes_all_of_push_too_large_to_cache(admin_client):
    cursor = pull_page(admin_client).cursor
    expected_count = MAX_CACHED_RECORD_COUNT + 2
    push_customers(admin_client, expected_count)

    page = pull_page(admin_client, since=cursor)

    assert len(page.changes.customers) == expected_count


def test_cached_page_hides_sms_messages_from_mechanic(sms_client, mechanic_client):
    cursor = pull_page(mechanic_client).cursor
    commit_mutations(sms_client, [build_create_sms_message()])

    assert pull_page(mechanic_client, since=cursor).changes.sms_messages == []


def test_shops_at_same_sync_version_get_own_pages(admin_client, other_shop_client):
    cursor = pull_page(admin_client).cursor
    push_customers(admin_client, 1)
    push_customers(other_shop_client, 1)

    [customer] = pull_page(admin_client, since=cursor).changes.customers

    assert customer.shop_id == admin_client.shop_id


def test_cached_page_respects_limit(admin_client):
    cursor = pull_page(admin_client).cursor
    push_customers(admin_client, 3)

    page = pull_page(admin_client, since=cursor, limit=2)

    assert (len(page.changes.customers), page.remaining_count) == (2, 1)


def test_cursor_inside_previous_push_gets_rest_of_it(admin_client):
    cursor = pull_page(admin_client).cursor
    push_customers(admin_client, 2)
    cursor = pull_page(admin_client, since=cursor, limit=1).cursor
    push_customers(admin_client, 1)

    assert len(pull_page(admin_client, since=cursor).changes.customers) == 2


def test_stored_cursor_that_names_last_record_gets_next_push(admin_client):
    push_customers(admin_client, 1)
    page = pull_page(admin_client)
    cursor = replace(decode_cursor(page.cursor), record_id=page.changes.customers[0].id)
    mutation = build_create_customer()
    commit_mutations(admin_client, [mutation])

    [customer] = pull_page(admin_client, since=encode_cursor(cursor)).changes.customers

    assert customer.id == mutation["recordId"]


def test_page_of_previous_epoch_is_not_used_for_reused_version(admin_client, engine):
    sync_version = pull_page(admin_client).sync_version
    push_customers(admin_client, 1)
    with engine.begin() as connection:
        counter = update(SyncCounter).filter_by(shop_id=admin_client.shop_id)
        connection.execute(counter.values(epoch=uuid4(), sync_version=sync_version))
    cursor = pull_page(admin_client).cursor
    set_shop_fields(admin_client, plan=Plan.PRO)

    assert len(pull_page(admin_client, since=cursor).changes.shops) == 1


def test_push_is_accepted_and_pulled_after_failed_prefetch(
    admin_client, failing_prefetch
):
    cursor = pull_page(admin_client).cursor

    push_customers(admin_client, 1)

    assert len(pull_page(admin_client, since=cursor).changes.customers) == 1


def test_full_cache_evicts_oldest_page():
    cache = PageCache()
    keys = [PageKey(uuid4(), uuid4(), 1) for _ in range(MAX_PAGE_COUNT + 1)]

    for key in keys:
        cache.add_page(key, ChangePage(1, tables=[]))

    assert [key for key in keys if cache.find_page(key) is None] == keys[:1]
