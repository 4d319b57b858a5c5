"""Each valid request of the access matrix, with one of its values replaced by an extreme one."""

import json
from base64 import urlsafe_b64encode
from dataclasses import replace
from math import inf, nan
from urllib.parse import parse_qsl, urlencode
from uuid import UUID

import pytest

from tests.access.api_rules import API_RULES, PUBLIC_RULES
from tests.access.workspace_rules import PUBLIC_WORKSPACE_RULES, WORKSPACE_RULES
from tests.input.schema import assert_no_server_error, assert_valid_response

TEXTS = [
    "",
    " ",
    "a\0b",
    "NaN",
    "1e999999",
    "9" * 30,
    "-1",
    "²",
    "0001-01-01",
    "9999-12-31",
    "{0}%'\r\n",
    "é" * 3_000,
]
DEEP_LIST = json.loads("[" * 301 + "]" * 301)
JSON_VALUES = [*TEXTS, "\ud800", None, nan, inf, 10**400, DEEP_LIST, {"\0": "\ud800"}]
CURSORS = [
    urlsafe_b64encode(f'["{sort_key}", "{UUID(int=0)}"]'.encode()).decode()
    for sort_key in (
        r"\u0000",
        r"\ud800",
        "9999-12-31",
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
    )
]


def replace_each_value(value, replacements):
    """Yield each copy of a JSON value in which one nested value is one of replacements."""
    if isinstance(value, dict):
        for key, item in value.items():
            for new_item in (*replacements, *replace_each_value(item, replacements)):
                yield {**value, key: new_item}
    if isinstance(value, list):
        for new_item in (*replacements, *replace_each_value(value[0], replacements)):
            yield [new_item, *value[1:]]


def list_body_variants(rule):
    is_form = rule.is_workspace_page or rule.file
    bodies = replace_each_value(rule.body, TEXTS if is_form else JSON_VALUES)
    return [replace(rule, body=body) for body in bodies]


def list_query_variants(rule):
    route, _, query = rule.route.partition("?")
    parameters = dict(parse_qsl(query, keep_blank_values=True))
    replacements = TEXTS + CURSORS if "cursor" in parameters else TEXTS
    return [
        replace(rule, route=f"{route}?{urlencode(new_parameters, safe='$')}")
        for new_parameters in replace_each_value(parameters, replacements)
    ]


def list_variants(rule):
    return list_body_variants(rule) + list_query_variants(rule)


def select_rules_with_input(rules):
    return [rule for rule in rules if (rule.body or "?" in rule.url) and not rule.is_delegated]


@pytest.mark.parametrize(
    "rule", select_rules_with_input([*API_RULES, *(rule for rule, _ in PUBLIC_RULES)]), ids=str
)
async def test_api_answers_an_extreme_value_within_its_schema(dataset_client, rule):
    for variant in list_variants(rule):
        await assert_valid_response(await dataset_client.send(variant))


@pytest.mark.parametrize(
    "rule", select_rules_with_input([*WORKSPACE_RULES, *PUBLIC_WORKSPACE_RULES]), ids=str
)
async def test_workspace_answers_an_extreme_value_without_a_server_error(dataset_client, rule):
    for variant in list_variants(rule):
        assert_no_server_error(await dataset_client.send(variant))
