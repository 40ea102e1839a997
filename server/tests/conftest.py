"""Loads every module in tests/fixtures, so that a feature only adds its own file."""

from pkgutil import iter_modules

import pytest

from tests import fixtures

pytest.register_assert_rewrite("tests.support")
pytest_plugins = [
    f"tests.fixtures.{module.name}" for module in iter_modules(fixtures.__path__)
]
