import pytest
from pydantic import ValidationError

from tests.forms.factories import EXPENSE_FIELDS, build_definition


def build_field(field_type, key="field", **options):
    return {"key": key, "label": "Field", "type": field_type, "required": True, **options}


def build_columns(count):
    return [{"key": f"column{index}", "label": "Column", "type": "text"} for index in range(count)]


def build_conditional_chain(**condition):
    return [{"approver": "manager", "condition": {"threshold": "100", **condition}}]


def test_definition_may_reach_every_limit():
    text_fields = [build_field("text", f"field{index}") for index in range(199)]

    definition = build_definition(
        fields=[*text_fields, build_field("table", columns=build_columns(20))], chain=["manager"] * 20
    )

    assert (len(definition.fields), len(definition.chain)) == (200, 20)


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"fields": [build_field("text", f"field{index}") for index in range(201)]}, "at most 200"),
        ({"chain": ["manager"] * 21}, "at most 20"),
        ({"chain": []}, "at least 1"),
        ({"fields": [build_field("table", columns=build_columns(21))]}, "at most 20"),
        ({"fields": [build_field("text"), build_field("email")]}, "more than once"),
        ({"fields": [build_field("table", columns=build_columns(1) * 2)]}, "more than once"),
        ({"fields": [build_field("dropdown", choices=["Sales", "Sales"])]}, "more than once"),
        ({"fields": [build_field("text", "items.0")]}, "pattern"),
        ({"fields": [build_field("text", "constructor")]}, "is reserved"),
        ({"fields": [build_field("date", min="2027-03-02", max="2027-03-01")]}, "is after max"),
    ],
)
def test_invalid_definition_is_refused(overrides, message):
    with pytest.raises(ValidationError, match=message):
        build_definition(**overrides)


@pytest.mark.parametrize(
    "condition",
    [
        {"fieldKey": "purpose"},
        {"fieldKey": "optionalAmount"},
        {"fieldKey": "expenses"},
        {"fieldKey": "expenses", "columnKey": "item"},
    ],
)
def test_condition_needs_a_required_amount(condition):
    fields = [*EXPENSE_FIELDS, build_field("number", "optionalAmount", required=False)]

    with pytest.raises(ValidationError, match="condition of step 1"):
        build_definition(fields=fields, chain=build_conditional_chain(**condition))


@pytest.mark.parametrize("threshold", ["NaN", "1e999999", "0.1234567"])
def test_threshold_obeys_the_number_limits(threshold):
    chain = build_conditional_chain(fieldKey="expenses", columnKey="amount", threshold=threshold)

    with pytest.raises(ValidationError, match="threshold"):
        build_definition(chain=chain)
