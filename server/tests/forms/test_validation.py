import json
from pathlib import Path

import pytest
from pydantic import TypeAdapter

from countersign.forms.fields import FormField
from countersign.forms.numbers import compute_total
from countersign.forms.validation import validate_values

CASES = json.loads(Path(__file__).with_name("field_cases.json").read_text(encoding="utf-8"))
FIELDS = TypeAdapter(dict[str, FormField]).validate_python(CASES["fields"])


def get_case_name(case):
    return case["name"]


@pytest.mark.parametrize("case", CASES["values"], ids=get_case_name)
def test_value_has_the_expected_errors(case):
    assert validate_values([FIELDS[case["field"]]], {"field": case["value"]}) == case["errors"]


@pytest.mark.parametrize("case", CASES["lengths"], ids=get_case_name)
def test_length_has_the_expected_errors(case):
    assert validate_values([FIELDS[case["field"]]], {"field": case["unit"] * case["count"]}) == case["errors"]


@pytest.mark.parametrize("case", CASES["totals"], ids=get_case_name)
def test_cells_have_the_expected_total(case):
    assert str(compute_total(case["cells"])) == case["total"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("text", 1),
        ("number", 12),
        ("date", ["2027-03-04"]),
        ("dropdown", ["Sales"]),
        ("multiselect", "Sales"),
        ("multiselect", ["Sales", "Sales"]),
        ("checkbox", "true"),
        ("rating", True),
        ("rating", "3"),
        ("requiredFile", [{"id": "1"}]),
        ("requiredSignature", ["id"]),
        ("table", ["row"]),
    ],
)
def test_value_of_another_type_is_refused(field_name, value):
    assert validate_values([FIELDS[field_name]], {"field": value}) == {"field": "invalid_type"}


@pytest.mark.parametrize("text", ["12,50", "١٢", "12\n", " 12", "+12", "1_000"])
def test_number_must_be_canonical(text):
    assert validate_values([FIELDS["number"]], {"field": text}) == {"field": "invalid_number"}


def test_unknown_field_key_is_refused():
    assert validate_values([FIELDS["text"]], {"status": "completed"}) == {"status": "unknown_field"}


def test_unknown_column_key_is_refused():
    errors = validate_values([FIELDS["table"]], {"field": [{"total": "1"}]})

    assert errors == {"field.0.total": "unknown_field"}
