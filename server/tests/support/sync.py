"""Pushes and pulls as a device does."""

from uuid import UUID

from fastapi.testclient import TestClient
from httpx2 import Response
from pydantic_core import to_jsonable_python

from hoistbook.sync.base_schemas import SyncedRecord
from hoistbook.sync.schemas import PullResponse


def push_mutations(client: TestClient, mutations: list) -> Response:
    return client.post("/sync/push", json={"mutations": to_jsonable_python(mutations)})


def get_error_codes(response: Response) -> list[str | None]:
    """Return each pushed mutation's error code, or None if it was accepted."""
    errors = [result["error"] for result in response.json()["results"]]
    return [error["code"] if error else None for error in errors]


def commit_mutations(client: TestClient, mutations: list[dict]) -> None:
    """Push `mutations`, and fail the test unless all are accepted."""
    response = push_mutations(client, mutations)
    assert get_error_codes(response) == [None] * len(mutations), response.text


def commit_mutation(client: TestClient, mutation: dict) -> SyncedRecord:
    """Commit `mutation`, and return its record as a pull delivers it."""
    commit_mutations(client, [mutation])
    return pull_record(client, mutation["recordId"])


def pull_page(client: TestClient, **query) -> PullResponse:
    response = client.get("/sync/pull", params=query).raise_for_status()
    return PullResponse.model_validate(response.json())


def get_records_by_id(page: PullResponse) -> dict[UUID, SyncedRecord]:
    return {record.id: record for _, records in page.changes for record in records}


def pull_record(client: TestClient, record_id: UUID) -> SyncedRecord:
    return get_records_by_id(pull_page(client))[record_id]
