"""Hypothesis strategies that vary valid mutations, so that most reach their handler."""

from functools import cache
from uuid import UUID, uuid4

from hypothesis import strategies as st

from tests.support.sample_records import MUTATION_SCHEMA

EDGE_STRINGS = [
    *["", " ", "\x00", "a\x00b", "\ud800", "a\udfff", "\uffff", "\ufdfa", "\u202e"],
    *["%_\\", "';--", "\\u0000", "🔧", "a\r\nb"],
    # Each is valid for some field that has a pattern or a validator.
    *["+61400000000", "a@example.com", "#000000", "JPY", "JP", "Pacific/Kiritimati"],
    *["FREQ=MONTHLY;INTERVAL=99;COUNT=9999", "FREQ=WEEKLY;INTERVAL=1;UNTIL=99991231"],
]
EDGE_STRINGS_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "2027-02-30"],
    "date-time": [
        *["1970-01-01T00:00:00Z", "2999-12-31T23:59:59.999999Z"],
        *["2027-01-12T12:00:00+23:59", "2027-01-12T12:00:00-23:59"],
        *["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
    ],
    "decimal": [
        *["0", "-0", "0.001", "1e3", "2999.999", "99999.999", "999999999.999"],
        *["0e-99999", "0e999999", "1e999999999", "1e-999999999", "1." + "0" * 20_000],
        *["NaN", "sNaN", "Infinity", "1_0", "\u0663"],
    ],
}
EDGE_NUMBERS = [-1, 0, 2**31, 2**63, 10**400, 1e308, 5e-324]
# Replaced with an id from the example's own shop, so that strategies can be cached.
ANY_RECORD_ID = UUID(int=0)

strings = st.sampled_from(EDGE_STRINGS) | st.text(st.characters(), max_size=20)
json_values = st.recursive(
    st.none() | st.booleans() | st.sampled_from(EDGE_NUMBERS) | st.floats() | strings,
    lambda children: st.lists(children) | st.dictionaries(strings, children),
    max_leaves=3,
)
header_overrides = st.one_of(
    st.just({}),
    st.just({"recordId": ANY_RECORD_ID}),
    st.fixed_dictionaries(
        {"updatedAt": st.sampled_from(EDGE_STRINGS_BY_FORMAT["date-time"])}
    ),
)


def resolve_reference(reference: str) -> dict:
    return MUTATION_SCHEMA["$defs"][reference.removeprefix("#/$defs/")]


def get_field_schemas(mutation_type: str) -> dict[str, dict]:
    reference = MUTATION_SCHEMA["discriminator"]["mapping"][mutation_type]
    fields = resolve_reference(reference)["properties"].get("fields")
    return resolve_reference(fields["$ref"])["properties"] if fields else {}


def build_value_strategy(schema: dict) -> st.SearchStrategy:
    """Generate values of the JSON type that `schema` declares, mostly at its bounds."""
    match schema:
        case {"$ref": reference}:
            return build_value_strategy(resolve_reference(reference))
        case {"anyOf": options}:
            return st.one_of(build_value_strategy(item) for item in options)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": "uuid"}:
            return st.just(ANY_RECORD_ID)
        case {"format": format_name}:
            return st.sampled_from(EDGE_STRINGS_BY_FORMAT[format_name])
        case {"type": "string"}:
            return strings | st.just("🔧" * schema.get("maxLength", 10_000))
        case {"type": "integer"}:
            bounds = [schema.get("minimum", 1), schema.get("maximum", 2**63)]
            return st.sampled_from(bounds)
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "null"}:
            return st.none()
    raise ValueError(f"schema={schema} has no strategy")


@cache
def build_field_overrides(mutation_type: str) -> st.SearchStrategy[dict]:
    """Cached, because validating a strategy costs more than drawing from it."""
    entries = st.one_of(
        st.tuples(st.just(name), build_value_strategy(schema))
        for name, schema in get_field_schemas(mutation_type).items()
    )
    return st.lists(entries, max_size=2).map(dict)


def draw_record_ids(draw: st.DrawFn, values: dict, record_ids: list[UUID]) -> dict:
    return {
        name: draw(st.sampled_from(record_ids)) if value is ANY_RECORD_ID else value
        for name, value in values.items()
    }


def vary_mutation(draw: st.DrawFn, sample: dict, record_ids: list[UUID]) -> dict:
    """Replace up to two fields, or the target or time, with values of the same type."""
    mutation = sample | {"id": uuid4()}
    if get_field_schemas(sample["type"]):
        fields = sample["fields"] | draw(build_field_overrides(sample["type"]))
        mutation["fields"] = draw_record_ids(draw, fields, record_ids)
    if sample["type"].endswith((".create", ".start")):
        mutation["recordId"] = uuid4()
    return mutation | draw_record_ids(draw, draw(header_overrides), record_ids)


@st.composite
def vary_mutations(
    draw: st.DrawFn, samples: list[dict], record_ids: list[UUID]
) -> list[dict]:
    return [vary_mutation(draw, sample, record_ids) for sample in samples]


@cache
def build_key_strategy(known_keys: tuple[str, ...]) -> st.SearchStrategy[str]:
    return (st.sampled_from(known_keys) | strings).filter(lambda key: key != "id")


@st.composite
def corrupt_mutation(draw: st.DrawFn, sample: dict) -> dict:
    """Set one known or unknown key of the mutation or its fields to any JSON value."""
    mutation = target = sample | {"id": uuid4()}
    if "fields" in sample and draw(st.booleans()):
        target = mutation["fields"] = dict(sample["fields"])
    key = draw(build_key_strategy(tuple(target)))
    target[key] = draw(json_values)
    return mutation
