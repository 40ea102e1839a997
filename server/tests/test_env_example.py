import re

import pytest

import hoistbook.main  # noqa: F401 (defines every production settings class)
from hoistbook.settings import EnvironmentSettings
from tests.support.database import SERVER_DIRECTORY


def collect_variable_names(settings_class=EnvironmentSettings):
    names = {name.upper() for name in settings_class.model_fields}
    for subclass in settings_class.__subclasses__():
        if subclass.__module__.startswith("hoistbook."):
            names |= collect_variable_names(subclass)
    return names


@pytest.mark.parametrize(
    ("path", "name_pattern"),
    [(".env.example", r"^(\w+)="), ("../docs/deployment.md", r"^\| `([A-Z0-9_]+)` ")],
)
def test_file_names_every_production_setting_once(path, name_pattern):
    text = (SERVER_DIRECTORY / path).read_text()

    names = re.findall(name_pattern, text, re.MULTILINE)

    assert sorted(names) == sorted(collect_variable_names())
