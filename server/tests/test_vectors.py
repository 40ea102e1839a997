"""The rules that the app also implements, pinned by the shared vector files."""

import json
from datetime import datetime
from pathlib import Path

import pytest

from hoistbook.labour.minutes import calculate_labour_minutes
from hoistbook.vehicles.registration import normalise_registration

VECTOR_DIRECTORY = Path(__file__).parents[2] / "test" / "vectors"


def load_vectors(name: str) -> list:
    vectors = json.loads((VECTOR_DIRECTORY / f"{name}.json").read_bytes())
    return [pytest.param(vector, id=vector["name"]) for vector in vectors]


@pytest.mark.parametrize("vector", load_vectors("registration"))
def test_normalise_registration(vector):
    assert normalise_registration(vector["input"]) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("labour-minutes"))
def test_calculate_labour_minutes(vector):
    started_at = datetime.fromisoformat(vector["input"]["startedAt"])
    ended_at = datetime.fromisoformat(vector["input"]["endedAt"])

    assert calculate_labour_minutes(started_at, ended_at) == vector["expected"]
