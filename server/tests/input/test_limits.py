"""Limits at and past their bound, through the routes. Files, bodies and pages have tests of their own."""

from dataclasses import dataclass, replace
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
NEW_LEAVE = {**PERIOD, "id": "$new_id", "start": "2027-07-05", "end": "2027-07-05"}
# Each request with a comment or a reason, and the key of that text.
COMMENT_RULES = [
    *((rule, key) for rule in API_RULES for key in ("comment", "reason") if rule.body and rule.body.get(key)),
    (Rule("POST /leave/requests", OWNER, NEW_LEAVE), "reason"),
]
MEGABYTE = 1024 * 1024


@dataclass(frozen=True)
class ValueLimit:
    key: str
    accepted_value: object
    refused_value: object
    error_code: str

    def __str__(self):
        return f"{self.key} {self.error_code}"


VALUE_LIMITS = [
    ValueLimit("text", "é" * 500, "é" * 501, "too_long"),
    ValueLimit("longtext", "é" * 10_000, "é" * 10_001, "too_long"),
    ValueLimit("number", "9" * 15, "9" * 16, "too_many_digits"),
    ValueLimit("number", "0." + "9" * 6, "0." + "9" * 7, "too_many_decimals"),
    ValueLimit("expenses", [{"amount": "9" * 15}] * 500, [{"amount": "1"}] * 501, "too_many_rows"),
]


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


@pytest.mark.parametrize("limit", VALUE_LIMITS, ids=str)
async def test_value_at_its_limit_is_stored(submit_values, limit):
    response = await submit_values({limit.key: limit.accepted_value})

    assert response.json()["values"] == {limit.key: limit.accepted_value}


@pytest.mark.parametrize("limit", VALUE_LIMITS, ids=str)
async def test_value_past_its_limit_is_refused(submit_values, limit):
    response = await submit_values({limit.key: limit.refused_value})

    assert response.json()["fields"] == {limit.key: limit.error_code}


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


def build_holiday_csv(row_count):
    return b"Date,Name\n" + b"2027-05-01,Day\n" * row_count


def pad_csv(content, size_bytes):
    """Append lines of spaces, which add no row."""
    padding_line = b" " * 999 + b"\n"
    line_count, remainder = divmod(size_bytes - len(content), len(padding_line))
    return content + padding_line * line_count + b" " * remainder


def build_import_rule(content):
    file = ("holidays.csv", content)
    return Rule("POST /admin/imports/holidays", (Role.ADMINISTRATOR,), {"year": "2027"}, file=file)


@pytest.mark.parametrize(("row_count", "expected_status"), [(50_000, 303), (50_001, 422)])
async def test_import_has_at_most_50000_rows(dataset_client, row_count, expected_status):
    response = await dataset_client.send(build_import_rule(build_holiday_csv(row_count)))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(20 * MEGABYTE, 303), (20 * MEGABYTE + 1, 422)])
async def test_import_has_at_most_20_megabytes(dataset_client, size_bytes, expected_status):
    response = await dataset_client.send(build_import_rule(pad_csv(build_holiday_csv(1), size_bytes)))

    assert response.status_code == expected_status
