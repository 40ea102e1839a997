"""Hypothesis strategies that vary valid mutations, so that most reach their handler."""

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

strings = st.sampled_from(EDGE_STRINGS) | st.text(st.characters(), max_size=20)
json_values = st.recursive(
    st.none() | st.booleans() | st.sampled_from(EDGE_NUMBERS) | st.floats() | strings,
    lambda children: st.lists(children) | st.dictionaries(strings, children),
    max_leaves=3,
)


def resolve_reference(reference: str) -> dict:
    return MUTATION_SCHEMA["$defs"][reference.removeprefix("#/$defs/")]


def get_field_schemas(mutation_type: str) -> dict[str, dict]:
    reference = MUTATION_SCHEMA["discriminator"]["mapping"][mutation_type]
    fields = resolve_reference(reference)["properties"].get("fields")
    return resolve_reference(fields["$ref"])["properties"] if fields else {}


def build_value_strategy(schema: dict, record_ids: list[UUID]) -> st.SearchStrategy:
    """Generate values of the JSON type that `schema` declares, mostly at its bounds."""
    match schema:
        case {"$ref": reference}:
            return build_value_strategy(resolve_reference(reference), record_ids)
        case {"anyOf": options}:
            return st.one_of(build_value_strategy(item, record_ids) for item in options)
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": "uuid"}:
            return st.sampled_from(record_ids)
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


@st.composite
def vary_mutation(draw: st.DrawFn, sample: dict, record_ids: list[UUID]) -> dict:
    """Replace up to two fields, or the target or time, with values of the same type."""
    mutation = sample | {"id": uuid4()}
    if schemas := get_field_schemas(sample["type"]):
        names = draw(st.lists(st.sampled_from(list(schemas)), max_size=2))
        mutation["fields"] = sample["fields"] | {
            name: draw(build_value_strategy(schemas[name], record_ids))
            for name in names
        }
    if sample["type"].endswith((".create", ".start")):
        mutation["recordId"] = uuid4()
    timestamps = st.sampled_from(EDGE_STRINGS_BY_FORMAT["date-time"])
    return mutation | draw(
        st.just({})
        | st.fixed_dictionaries({"recordId": st.sampled_from(record_ids)})
        | st.fixed_dictionaries({"updatedAt": timestamps})
    )


@st.composite
def corrupt_mutation(draw: st.DrawFn, sample: dict) -> dict:
    """Set one known or unknown key of the mutation or its fields to any JSON value."""
    mutation = target = sample | {"id": uuid4()}
    if "fields" in sample and draw(st.booleans()):
        target = mutation["fields"] = dict(sample["fields"])
    keys = st.sampled_from(list(target)) | strings
    key = draw(keys.filter(lambda key: key != "id"))
    target[key] = draw(json_values)
    return mutation
