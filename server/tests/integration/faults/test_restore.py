"""The restore procedure in docs/sync.md."""

import subprocess
import sys

import pytest
from pydantic_core import to_jsonable_python

from tests.support.builders.customers import build_create_customer
from tests.support.database import SERVER_DIRECTORY
from tests.support.sync import commit_mutation, pull_page


@pytest.fixture
def restore_backup(postgres, api, client, customer):
    """Backs up a shop that has `customer`, and returns a function that restores it."""
    postgres.create_backup()

    def run_procedure():
        api.kill()
        postgres.restore_backup()
        subprocess.run(
            [sys.executable, "-m", "hoistbook.start_sync_epoch"],
            cwd=SERVER_DIRECTORY,
            env={"DATABASE_URL": postgres.database_url},
            check=True,
        )
        api.start()

    return run_procedure


def test_old_cursor_is_refused_after_its_version_is_reused(client, restore_backup):
    commit_mutation(client, build_create_customer())
    old_cursor = pull_page(client).cursor
    restore_backup()
    commit_mutation(client, build_create_customer())

    response = client.get("/sync/pull", params={"since": old_cursor})

    assert response.json()["code"] == "sync_reset_required"


def test_push_with_old_cursor_is_refused(client, restore_backup):
    old_cursor = pull_page(client).cursor
    body = to_jsonable_python({"mutations": [build_create_customer()]})
    restore_backup()

    response = client.post("/sync/push", params={"since": old_cursor}, json=body)

    assert response.json()["code"] == "sync_reset_required"


def test_full_pull_returns_the_backup(client, customer, restore_backup):
    commit_mutation(client, build_create_customer())

    restore_backup()

    assert pull_page(client).changes.customers == [customer]


def test_resent_mutation_is_applied_if_the_backup_lacks_it(client, restore_backup):
    mutation = build_create_customer(name="Added after the backup")
    commit_mutation(client, mutation)

    restore_backup()

    assert commit_mutation(client, mutation).name == "Added after the backup"
