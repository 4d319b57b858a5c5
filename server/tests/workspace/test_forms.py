from typing import get_args

import pytest

from countersign.administration.forms.templates import TEMPLATES
from countersign.forms.fields import FormField
from countersign.workspace.field_types import FIELD_TYPES
from tests.factories import get_auth_headers
from tests.forms.factories import EXPENSE_VALUES, create_published_form
from tests.workspace.browser import get_field_error, get_input_value, get_input_values, get_path, get_text

COLUMNS = {"column_key": ["a", "b"], "column_label": ["Item", "Cost"], "column_type": ["text", "number"]}


class Editor:
    """The editor of one form. Posts carry the revision of the editor page as it is at that moment."""

    def __init__(self, browser, path):
        self.browser = browser
        self.path = path
        self.form_id = path.split("/")[2]

    async def post(self, path, **values):
        revision = get_input_value(await self.browser.get(self.path), "revision")
        return await self.browser.post(self.path + path, **{"revision": revision, **values})

    async def add_step(self, approver, **values):
        return await self.post("/steps/1", approver_kind="person", approver=approver.email, **values)

    async def get_published_form(self, user):
        return await self.browser.client.get(f"/forms/{self.form_id}", headers=get_auth_headers(user))


async def open_editor(browser, template):
    return Editor(
        browser, get_path(await browser.post("/forms/new", template=template)).removesuffix("/details")
    )


@pytest.fixture
async def editor(browser):
    return await open_editor(browser, "expense_claim")


async def list_published_keys(editor, user):
    return [field["key"] for field in (await editor.get_published_form(user)).json()["fields"]]


def test_editor_offers_every_field_type():
    field_classes = get_args(get_args(FormField)[0])

    assert set(FIELD_TYPES) == {get_args(item.model_fields["type"].annotation)[0] for item in field_classes}


@pytest.mark.parametrize("template", [name for name in TEMPLATES if name != "blank"])
async def test_template_publishes_unchanged(browser, employee, template):
    editor = await open_editor(browser, template)

    await editor.post("/publish")

    assert (await editor.get_published_form(employee)).json()["name"] == TEMPLATES[template].name


async def test_form_without_fields_is_not_published(browser):
    editor = await open_editor(browser, "blank")

    assert "at least one field" in get_text(await editor.post("/publish"))


async def test_name_of_an_active_form_is_not_published_again(editor, session, manager):
    await create_published_form(session, manager, name="EXPENSE claim")

    assert "already have a form called “Expense claim”" in get_text(await editor.post("/publish"))


async def test_name_of_a_retired_form_can_be_published_again(editor, browser, session, manager):
    form = await create_published_form(session, manager, name="Expense claim")
    await browser.post(f"/forms/{form.id}/retire")

    assert "Version 1 is published" in get_text(await editor.post("/publish"))


async def test_form_is_not_restored_under_the_name_of_an_active_form(editor, browser, session, manager):
    form = await create_published_form(session, manager, name="Expense claim")
    await browser.post(f"/forms/{form.id}/retire")
    await editor.post("/publish")

    response = await browser.post(f"/forms/{form.id}/restore")

    assert "already have a form called “Expense claim”" in get_text(response)


async def test_repeated_column_heading_is_marked(editor):
    columns = COLUMNS | {"column_label": ["Cost", "cost"]}

    assert get_field_error(await editor.post("/fields/costs?type=table", label="Costs", **columns), "columns")


async def test_form_without_steps_is_not_published(editor):
    await editor.post("/steps/0/arrange", action="remove")

    assert "at least one approval step" in get_text(await editor.post("/publish"))


@pytest.mark.parametrize("field_type", FIELD_TYPES)
async def test_field_of_each_type_reaches_the_app(editor, employee, field_type):
    await editor.post(f"/fields/added?type={field_type}", label="Added", choices="A\r\nB", **COLUMNS)

    await editor.post("/publish")

    assert (await editor.get_published_form(employee)).json()["fields"][-1]["type"] == field_type


async def test_choices_lose_blank_and_repeated_lines(editor, employee):
    await editor.post("/fields/team?type=dropdown", label="Team", choices=" Sales \r\n\r\nR&D\r\nSales")

    await editor.post("/publish")

    assert (await editor.get_published_form(employee)).json()["fields"][-1]["choices"] == ["Sales", "R&D"]


@pytest.mark.parametrize(
    ("field_type", "values", "field"),
    [
        ("text", {"label": " "}, "label"),
        ("dropdown", {"choices": "\n"}, "choices"),
        ("date", {"min": "2027-02-01", "max": "2027-01-01"}, "max"),
        ("table", COLUMNS | {"column_label": ["Item", ""]}, "columns"),
    ],
)
async def test_invalid_field_setting_is_marked(editor, field_type, values, field):
    response = await editor.post(f"/fields/added?type={field_type}", **{"label": "Added", **values})

    assert get_field_error(response, field)


@pytest.mark.parametrize(
    ("action", "expected_labels"),
    [("add", ["Item", "Cost", ""]), ("up:1", ["Cost", "Item"]), ("remove:0", ["Cost"])],
)
async def test_column_button_keeps_the_typed_columns(editor, action, expected_labels):
    response = await editor.post("/fields/added?type=table", column_action=action, **COLUMNS)

    assert get_input_values(response, "column_label") == expected_labels


async def test_fields_are_published_in_their_new_order(editor, employee):
    await editor.post("/fields/date/arrange", action="up")
    await editor.post("/fields/receipts/arrange", action="remove")

    await editor.post("/publish")

    assert await list_published_keys(editor, employee) == ["date", "purpose", "expenses"]


async def test_unpublished_change_is_kept_but_not_shown_in_the_app(editor, browser, employee):
    await editor.post("/publish")

    await editor.post("/fields/project?type=text", label="Project code")

    assert "Project code" in get_text(await browser.get(editor.path))
    assert "project" not in await list_published_keys(editor, employee)


async def test_publishing_a_change_makes_a_new_version(editor, employee):
    await editor.post("/publish")
    await editor.post("/details", name="Expenses", category="Money", icon="cash")

    await editor.post("/publish")

    form = (await editor.get_published_form(employee)).json()
    assert (form["name"], form["version"]) == ("Expenses", 2)


async def test_publishing_twice_makes_one_version(editor, employee):
    await editor.post("/publish")

    await editor.post("/publish")

    assert (await editor.get_published_form(employee)).json()["version"] == 1


async def test_discard_restores_the_published_version(editor):
    await editor.post("/publish")
    await editor.post("/fields/project?type=text", label="Project code")

    assert "Project code" not in get_text(await editor.post("/discard"))


async def test_retired_form_leaves_the_list_in_the_app(editor, client, employee):
    await editor.post("/publish")

    await editor.post("/retire")

    assert (await client.get("/forms", headers=get_auth_headers(employee))).json() == []


async def test_stale_page_cannot_remove_a_step(editor):
    response = await editor.post("/steps/0/arrange", action="remove", revision="outdated")

    assert "changed in the meantime" in get_text(response)


@pytest.mark.parametrize(("amount", "expected_status"), [("1500.00", "skipped"), ("1500.01", "waiting")])
async def test_step_applies_only_above_its_threshold(
    editor, client, administrator, employee, amount, expected_status
):
    await editor.add_step(administrator, amount="expenses.amount", threshold="1,500")
    await editor.post("/publish")
    values = EXPENSE_VALUES | {"expenses": [{"item": "Laptop", "amount": amount}]}
    path, headers = f"/flows/{editor.form_id}", get_auth_headers(employee)
    await client.put(path, json={"formId": editor.form_id, "values": values}, headers=headers)

    response = await client.post(f"{path}/submit", headers=headers)

    assert response.json()["steps"][1]["status"] == expected_status


@pytest.mark.parametrize("threshold", ["", "12,50", "1.500", "-5", "NaN", "1e9", "9" * 16])
async def test_unclear_threshold_is_refused(editor, manager, threshold):
    response = await editor.add_step(manager, amount="expenses.amount", threshold=threshold)

    assert get_field_error(response, "threshold")


async def test_optional_number_cannot_be_a_condition(editor, manager):
    await editor.post("/fields/tip?type=number", label="Tip")

    assert get_field_error(await editor.add_step(manager, amount="tip", threshold="5"), "amount")


async def test_field_that_a_step_depends_on_cannot_be_removed(editor, manager):
    await editor.add_step(manager, amount="expenses.amount", threshold="500")

    assert "Step 2 depends on" in get_text(await editor.post("/fields/expenses/arrange", action="remove"))


async def test_earliest_date_may_be_in_the_previous_century(editor, employee):
    await editor.post("/fields/born?type=date", label="Date of birth", min="1940-01-01")
    await editor.post("/publish")

    assert (await editor.get_published_form(employee)).json()["fields"][-1]["min"] == "1940-01-01"
