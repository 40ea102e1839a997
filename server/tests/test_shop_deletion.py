from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.logins import clone_login
from dev.seed import get_team, seed_shop
from hoistbook.database import Base
from hoistbook.jobs.models import Job
from hoistbook.photos.storage_keys import get_logo_key, get_photo_key, get_thumbnail_key
from hoistbook.shop_deletion.models import DeletedShop
from hoistbook.shop_deletion.tasks import purge_deleted_shops
from tests.support.auth import post_deletion
from tests.support.errors import get_error
from tests.support.shops import set_shop_fields
from tests.support.sync import pull_record
from tests.support.team import post_invite_code


def delete_shop(admin_client):
    shop = pull_record(admin_client, admin_client.shop_id)
    post_deletion(admin_client, shop.name).raise_for_status()


def list_shop_tables():
    return [table for table in Base.metadata.tables.values() if "shop_id" in table.c]


def has_shop_cascade(table):
    return any(key.ondelete == "CASCADE" for key in table.c.shop_id.foreign_keys)


@pytest.mark.parametrize("shop_name", [None, "Another shop"])
def test_only_member_must_confirm_shop_name(admin_client, shop_name):
    response = post_deletion(admin_client, shop_name)

    assert get_error(response) == (409, "shop_name_mismatch")


def test_only_member_deletes_shop(admin_client, job, context):
    set_shop_fields(admin_client, name="Jo\u2019s Garage")

    post_deletion(admin_client, "jo's garage").raise_for_status()
    purge_deleted_shops(context)

    with context.session_factory() as session:
        assert session.get(Job, (admin_client.shop_id, job.id)) is None


def test_every_shop_table_is_deleted_with_its_shop():
    names = {table.name for table in list_shop_tables() if not has_shop_cascade(table)}

    # Scans delete these rows explicitly.
    assert names == {"broker_grants", "deleted_shops", "sync_counters"}


def test_purge_leaves_no_row_of_demo_shop(context):
    team = {key: clone_login(login) for key, login in get_team("demo").items()}
    shop_id = seed_shop(context, kind="demo", team=team)
    with context.session_factory.begin() as session:
        session.add(DeletedShop(shop_id=shop_id))

    purge_deleted_shops(context)

    with context.session_factory() as session:
        for table in list_shop_tables():
            assert session.execute(select(table).filter_by(shop_id=shop_id)).all() == []


@pytest.mark.parametrize("get_key", [get_logo_key, get_photo_key, get_thumbnail_key])
def test_purge_deletes_stored_objects(admin_client, context, object_store, get_key):
    key = get_key(admin_client.shop_id, uuid4())
    object_store.put_object(key, b"image", content_type="image/png")
    delete_shop(admin_client)

    purge_deleted_shops(context)

    assert object_store.find_object(key) is None


def test_purge_keeps_objects_of_other_shop(
    admin_client, other_shop_client, context, object_store
):
    key = get_logo_key(other_shop_client.shop_id, uuid4())
    object_store.put_object(key, b"image", content_type="image/png")
    delete_shop(admin_client)

    purge_deleted_shops(context)

    assert object_store.find_object(key) is not None


def test_deleted_shop_cannot_be_joined(admin_client, user_client, invite_code):
    delete_shop(admin_client)

    response = post_invite_code(user_client, invite_code)

    assert get_error(response) == (404, "invalid_invite_code")
