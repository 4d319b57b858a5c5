"""Limits at and past their bound, through the routes. Files, bodies and pages have tests of their own."""

from dataclasses import replace
from uuid import uuid4

import pytest

from tests.access.api_rules import API_RULES, OWNER, PERIOD
from tests.access.dataset import Role
from tests.access.requests import Rule
from tests.factories import get_auth_headers
from tests.forms.factories import EXPENSE_FIELDS, create_published_form

FIELDS = [
    *(
        {"key": name, "label": name, "type": name, "required": False}
        for name in ("text", "longtext", "number")
    ),
    {**EXPENSE_FIELDS[2], "required": False},
]
# The key, the value at the bound, the value past it, and its error code.
VALUE_LIMITS = [
    ("text", "é" * 500, "é" * 501, "too_long"),
    ("longtext", "é" * 10_000, "é" * 10_001, "too_long"),
    ("number", "9" * 15, "9" * 16, "too_many_digits"),
    ("number", "0." + "9" * 6, "0." + "9" * 7, "too_many_decimals"),
    ("expenses", [{"amount": "9" * 15}] * 500, [{"amount": "1"}] * 501, "too_many_rows"),
]
VALUE_LIMIT_IDS = [f"{key} {code}" for key, _, _, code in VALUE_LIMITS]
COMMENT_RULES = [
    (rule, key) for rule in API_RULES for key in ("comment", "reason") if (rule.body or {}).get(key)
]
NEW_LEAVE = {**PERIOD, "id": "$new_id", "start": "2027-07-05", "end": "2027-07-05"}
COMMENT_RULES.append((Rule("POST /leave/requests", OWNER, NEW_LEAVE), "reason"))


@pytest.fixture
async def submit_values(dataset_client, dataset):
    owner = dataset.users[Role.OWNER]
    async with dataset_client.session_factory.begin() as session:
        form = await create_published_form(session, owner, fields=FIELDS)

    async def submit(values):
        path, headers = f"/flows/{uuid4()}", get_auth_headers(owner)
        await dataset_client.client.put(
            path, json={"formId": str(form.id), "values": values}, headers=headers
        )
        return await dataset_client.client.post(f"{path}/submit", headers=headers)

    return submit


@pytest.mark.parametrize("limit", VALUE_LIMITS, ids=VALUE_LIMIT_IDS)
async def test_value_at_its_limit_is_stored(submit_values, limit):
    key, value, _, _ = limit

    assert (await submit_values({key: value})).json()["values"] == {key: value}


@pytest.mark.parametrize("limit", VALUE_LIMITS, ids=VALUE_LIMIT_IDS)
async def test_value_past_its_limit_is_refused(submit_values, limit):
    key, _, value, expected_code = limit

    assert (await submit_values({key: value})).json()["fields"] == {key: expected_code}


@pytest.mark.parametrize(("rule", "key"), COMMENT_RULES, ids=str)
@pytest.mark.parametrize(("length", "expected_status"), [(2_000, 200), (2_001, 422)])
async def test_comment_has_at_most_2000_characters(dataset_client, rule, key, length, expected_status):
    response = await dataset_client.send(replace(rule, body={**rule.body, key: "é" * length}))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("end", "expected_code"), [("2028-01-01", None), ("2028-01-02", "date_range_too_long")]
)
async def test_leave_spans_at_most_366_days(dataset_client, end, expected_code):
    rule = Rule("POST /leave/preview", OWNER, {**PERIOD, "start": "2027-01-01", "end": end})

    assert (await dataset_client.send(rule)).json().get("code") == expected_code


def build_holiday_csv(*, row_count, size_bytes=0):
    """Lines of spaces pad the file to size_bytes without adding a row."""
    content = b"Date,Name\n" + b"2027-05-01,Day\n" * row_count
    padding_line = b" " * 999 + b"\n"
    return (content + padding_line * (size_bytes // len(padding_line) + 1))[: max(size_bytes, len(content))]


@pytest.mark.parametrize(
    ("row_count", "size_bytes", "expected_status"),
    [(50_000, 0, 303), (50_001, 0, 422), (1, 20 * 2**20, 303), (1, 20 * 2**20 + 1, 422)],
)
async def test_import_has_at_most_50000_rows_and_20_megabytes(
    dataset_client, row_count, size_bytes, expected_status
):
    file = ("holidays.csv", build_holiday_csv(row_count=row_count, size_bytes=size_bytes))
    rule = Rule("POST /admin/imports/holidays", (Role.ADMINISTRATOR,), {"year": "2027"}, file=file)

    assert (await dataset_client.send(rule)).status_code == expected_status
