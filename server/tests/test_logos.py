import pytest

from hoistbook.shops.models import Plan
from tests.support.builders.mutations import build_mutation
from tests.support.builders.photos import build_image
from tests.support.errors import get_error
from tests.support.photos import download_image, get_storage_key, post_logo
from tests.support.shops import set_shop_fields
from tests.support.sync import get_error_codes, push_mutations

TRANSLUCENT_BLUE = (0, 0, 255, 64)
LOGO = build_image("PNG", mode="RGBA", color=TRANSLUCENT_BLUE)


@pytest.fixture
def logo_key(admin_client):
    set_shop_fields(admin_client, plan=Plan.PRO)
    return get_storage_key(post_logo(admin_client, LOGO))


def push_logo_key(client, logo_key):
    mutation = build_mutation("shop.update", client.shop_id, logo_key=logo_key)
    return push_mutations(client, [mutation])


def test_logo_keeps_transparency(mechanic_client, logo_key):
    logo = download_image(mechanic_client, logo_key)

    assert logo.getpixel((0, 0)) == TRANSLUCENT_BLUE


def test_resent_logo_has_same_key(admin_client, logo_key):
    assert get_storage_key(post_logo(admin_client, LOGO)) == logo_key


def test_new_logo_leaves_earlier_key_unchanged(admin_client, logo_key):
    post_logo(admin_client, build_image(color="red")).raise_for_status()

    assert download_image(admin_client, logo_key).getpixel((0, 0)) == TRANSLUCENT_BLUE


def test_logo_upload_requires_admin(front_desk_client):
    set_shop_fields(front_desk_client, plan=Plan.PRO)

    assert get_error(post_logo(front_desk_client, LOGO)) == (403, "forbidden")


def test_logo_upload_requires_pro_plan(admin_client):
    assert get_error(post_logo(admin_client, LOGO)) == (402, "pro_plan_required")


def test_shop_accepts_its_uploaded_logo(admin_client, logo_key):
    assert get_error_codes(push_logo_key(admin_client, logo_key)) == [None]


def test_shop_refuses_another_shops_logo(other_shop_client, logo_key):
    set_shop_fields(other_shop_client, plan=Plan.PRO)

    assert get_error_codes(push_logo_key(other_shop_client, logo_key)) == ["not_found"]


def test_shop_refuses_photo_as_logo(admin_client, uploaded_photo):
    response = push_logo_key(admin_client, uploaded_photo.storage_key)

    assert get_error_codes(response) == ["not_found"]
