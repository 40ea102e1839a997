import pytest
from sqlalchemy import update

from dev.adapters.fake_parts_catalogue import PARTS
from dev.seed.catalogue import seed_catalogue
from hoistbook.catalogue.models import CatalogueKey
from hoistbook.shops.models import Plan
from tests.support.errors import get_error
from tests.support.shops import set_shop_fields
from tests.support.sync import pull_record

BASE_URL = "https://parts.invalid"
API_KEY = "inv-valid-key"


@pytest.fixture(autouse=True)
def pro_plan(admin_client):
    set_shop_fields(admin_client, plan=Plan.PRO)


@pytest.fixture
def connection(admin_client):
    connect_catalogue(admin_client).raise_for_status()


def connect_catalogue(client, *, base_url=BASE_URL, api_key=API_KEY):
    return client.put("/catalogue", json={"baseUrl": base_url, "apiKey": api_key})


def search_catalogue(client, query="timing"):
    return client.get("/catalogue/parts", params={"query": query})


def pull_catalogue_url(client):
    return pull_record(client, client.shop_id).catalogue_url


def find_stored_key(client):
    with client.app.state.context.session_factory() as session:
        return session.get(CatalogueKey, client.shop_id)


def test_connecting_reports_part_count(admin_client):
    assert connect_catalogue(admin_client).json() == {"partCount": len(PARTS)}


def test_address_reaches_every_member(mechanic_client, connection):
    assert pull_catalogue_url(mechanic_client) == BASE_URL


def test_key_is_not_synced(admin_client, connection):
    assert API_KEY not in admin_client.get("/sync/pull").text


def test_key_is_stored_encrypted(admin_client, connection):
    assert API_KEY.encode() not in find_stored_key(admin_client).ciphertext


@pytest.mark.parametrize(
    ("base_url", "expected_url"),
    [
        (" HTTPS://Parts.invalid/ ", BASE_URL),
        (f"{BASE_URL}/api/", BASE_URL),
        (f"{BASE_URL}/web/part/3?tab=stock#top", BASE_URL),
        (f"{BASE_URL}:8443/inventree/", f"{BASE_URL}:8443/inventree"),
    ],
)
def test_address_is_normalised(admin_client, base_url, expected_url):
    connect_catalogue(admin_client, base_url=base_url)

    assert pull_catalogue_url(admin_client) == expected_url


@pytest.mark.parametrize(
    "fields",
    [
        {"base_url": "http://parts.invalid"},
        {"base_url": "https://"},
        {"base_url": "https://user:password@parts.invalid"},
        {"base_url": f"{BASE_URL}:99999"},
        {"base_url": f"{BASE_URL}:port"},
        {"api_key": ""},
        {"api_key": "two\nlines"},
        {"api_key": "clé"},
    ],
)
def test_malformed_connection_is_refused(admin_client, fields):
    response = connect_catalogue(admin_client, **fields)

    assert get_error(response) == (422, "invalid_request")


def test_wrong_key_does_not_replace_saved_key(admin_client, connection):
    response = connect_catalogue(admin_client, api_key="wrong")

    assert get_error(response) == (424, "catalogue_key_invalid")
    assert admin_client.get("/catalogue/status").status_code == 200


def test_connecting_again_replaces_address(admin_client, connection):
    connect_catalogue(admin_client, base_url="https://new.invalid")

    assert pull_catalogue_url(admin_client) == "https://new.invalid"


@pytest.mark.parametrize(
    ("method", "path"),
    [("PUT", "/catalogue"), ("GET", "/catalogue/status"), ("DELETE", "/catalogue")],
)
def test_only_admin_manages_catalogue(front_desk_client, connection, method, path):
    body = {"baseUrl": BASE_URL, "apiKey": API_KEY}

    response = front_desk_client.request(method, path, json=body)

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize("path", ["/catalogue/status", "/catalogue/parts?query=timing"])
def test_downgrade_disables_saved_connection(admin_client, connection, path):
    set_shop_fields(admin_client, plan=Plan.FREE)

    assert get_error(admin_client.get(path)) == (402, "pro_plan_required")


@pytest.mark.parametrize("plan", Plan)
def test_removal_deletes_address_and_key(admin_client, connection, plan):
    set_shop_fields(admin_client, plan=plan)

    admin_client.delete("/catalogue")

    assert pull_catalogue_url(admin_client) is None
    assert find_stored_key(admin_client) is None


def test_mechanic_finds_part_with_stock(mechanic_client, connection):
    [part] = search_catalogue(mechanic_client).json()["parts"]

    assert (part["name"], part["stockQty"]) == ("Timing belt kit", "1")


def test_search_returns_at_most_five_parts(admin_client, connection):
    body = search_catalogue(admin_client, "brake").json()

    assert (len(body["parts"]), body["totalCount"]) == (5, 6)


def test_another_shop_cannot_use_connection(other_shop_client, connection):
    set_shop_fields(other_shop_client, plan=Plan.PRO)

    response = search_catalogue(other_shop_client)

    assert get_error(response) == (409, "catalogue_not_connected")


def test_undecryptable_key_is_reported_as_invalid(
    admin_client, connection, session_factory
):
    with session_factory.begin() as session:
        statement = update(CatalogueKey).filter_by(shop_id=admin_client.shop_id)
        session.execute(statement.values(ciphertext=b"corrupt"))

    assert get_error(search_catalogue(admin_client)) == (424, "catalogue_key_invalid")


def test_seeded_connection_is_searchable(admin_client, context):
    set_shop_fields(admin_client, plan=Plan.PRO)

    seed_catalogue(context, shop_id=admin_client.shop_id)

    assert search_catalogue(admin_client).status_code == 200
