import json
from uuid import UUID

from sqlalchemy import select

from dev.logins import DEMO_TEAM, clone_login
from dev.seed import seed_shop
from hoistbook.sync.pull_queries import ChangeFilter, load_page
from hoistbook.sync.record_json import join_records_json
from hoistbook.sync.records import MODELS_BY_TABLE_NAME, ChangedRecords


def parse_sorted_records(changes_json):
    return {
        table_name: sorted(records, key=lambda record: record["id"])
        for table_name, records in json.loads(changes_json).items()
    }


def serialise_with_schemas(session, shop_id):
    records_by_table_name = {
        table_name: session.scalars(select(model).filter_by(shop_id=shop_id)).all()
        for table_name, model in MODELS_BY_TABLE_NAME.items()
    }
    return ChangedRecords.model_validate(records_by_table_name).model_dump_json()


def serialise_with_postgresql(session, shop_id):
    change_filter = ChangeFilter(shop_id, 0, UUID(int=0), hidden_table_names=[])
    page = load_page(session.connection(), change_filter, limit=10_000)
    return join_records_json(page.tables)


def test_postgresql_serialises_records_as_their_schemas_do(app, session_factory):
    team = {key: clone_login(login) for key, login in DEMO_TEAM.items()}
    shop_id = seed_shop(app.state.context, kind="demo", team=team)

    with session_factory() as session:
        actual_json = serialise_with_postgresql(session, shop_id)
        expected_json = serialise_with_schemas(session, shop_id)

    assert parse_sorted_records(actual_json) == parse_sorted_records(expected_json)
