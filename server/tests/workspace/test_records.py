import pytest

from countersign.forms.publishing import publish_form_version
from tests.factories import create_organization, create_user, get_auth_headers
from tests.flows.factories import create_completed_flow, create_pending_flow, decide_pending_step
from tests.forms.factories import EXPENSE_FIELDS, build_definition, create_published_form
from tests.workspace.browser import get_field_error, get_input_value, get_text, read_csv


async def reassign_flow(browser, flow, approver, **values):
    path = f"/records/flows/{flow.id}/reassign"
    assigned_at = get_input_value(await browser.get(path), "assigned_at")
    defaults = {"approver": approver.email, "comment": "Away", "assigned_at": assigned_at}
    return await browser.post(path, **defaults | values)


async def test_pending_flows_are_listed_oldest_first(browser, session, employee):
    first, second = [await create_pending_flow(session, employee) for _ in range(2)]

    text = get_text(await browser.get("/records"))

    assert text.index(f"#{first.number}") < text.index(f"#{second.number}")


async def test_pending_list_shows_no_form_values(browser, session, employee):
    await create_pending_flow(session, employee, purpose="Medical visit")

    assert "Medical visit" not in get_text(await browser.get("/records"))


async def test_reassigned_flow_reaches_the_new_approver(browser, client, session, organization, employee):
    flow = await create_pending_flow(session, employee)
    approver = await create_user(session, organization)

    await reassign_flow(browser, flow, approver)

    assert (await client.get(f"/flows/{flow.id}", headers=get_auth_headers(approver))).json()["canDecide"]


async def test_empty_reassignment_marks_both_fields(browser, session, employee):
    flow = await create_pending_flow(session, employee)

    response = await browser.post(
        f"/records/flows/{flow.id}/reassign", assigned_at=flow.assigned_at.isoformat()
    )

    assert get_field_error(response, "approver") == get_field_error(response, "comment") == "Fill this in."


async def test_administrator_cannot_move_their_own_request_to_themselves(
    browser, session, administrator, manager
):
    administrator.manager_id = manager.id
    flow = await create_pending_flow(session, administrator)

    response = await reassign_flow(browser, flow, administrator)

    assert get_field_error(response, "approver") == "Nobody can approve their own request."


async def test_stale_page_does_not_reassign_a_later_step(browser, session, administrator, employee, manager):
    finance = await create_user(session, employee.organization, name="Priya Nair")
    form = await create_published_form(session, manager, chain=["manager", finance])
    flow = await create_pending_flow(session, employee, form)
    first_assigned_at = flow.assigned_at.isoformat()
    await decide_pending_step(session, flow, manager)

    response = await reassign_flow(browser, flow, administrator, assigned_at=first_assigned_at)

    assert "has just moved on to Priya Nair" in get_text(response)


async def test_audit_log_shows_names_in_place_of_ids(browser, administrator, employee):
    await browser.post(
        f"/people/{employee.id}", name=employee.name, email=employee.email, manager=administrator.email
    )

    assert "Manager: Test Manager → Test Administrator" in get_text(await browser.get("/records/audit"))


async def test_audit_log_has_no_entry_of_another_organization(browser, session):
    await create_published_form(session, await create_user(session, await create_organization(session)))

    assert "No entries" in get_text(await browser.get("/records/audit", until=""))


async def test_filtered_audit_log_names_its_subject(browser, session, manager):
    form = await create_published_form(session, manager)

    assert f"Only entries about {form.name}." in get_text(await browser.get("/records/audit", target=form.id))


async def test_audit_log_can_start_at_a_date(browser, session, manager):
    await create_published_form(session, manager)

    assert "No entries" in get_text(await browser.get("/records/audit", until="2020-01-01"))


async def test_payroll_export_counts_the_days_inside_the_period(browser, leave, employee, manager):
    await leave.create_approved(employee, manager, "2027-06-28", "2027-07-02")

    (row,) = read_csv(await browser.post("/records/exports", start="2027-07-01", end="2027-07-31"))

    assert (float(row["Days in period"]), float(row["Days in total"])) == (2, 5)


async def test_period_that_ends_before_it_starts_is_marked(browser):
    assert get_field_error(
        await browser.post("/records/exports", start="2027-07-02", end="2027-07-01"), "end"
    )


async def test_flow_export_has_only_completed_flows_with_their_totals(browser, session, employee, manager):
    form = await create_published_form(session, manager)
    await create_completed_flow(session, employee, manager, form)
    await create_pending_flow(session, employee, form)

    (row,) = read_csv(await browser.get("/records/exports/flows", form_id=form.id))

    assert (row["Expenses"], row["Expenses: total of Amount"]) == ("Lunch | 12.50\nTaxi | 7.25", "19.75")


async def test_retired_form_is_marked_among_the_exports(browser, session, manager):
    form = await create_published_form(session, manager)
    await browser.post(f"/forms/{form.id}/retire")

    assert "Expense claim (retired)" in get_text(await browser.get("/records/exports"))


async def test_flow_export_escapes_formulas(browser, session, employee, manager):
    flow = await create_completed_flow(session, employee, manager, purpose="=1+1")

    (row,) = read_csv(await browser.get("/records/exports/flows", form_id=flow.form_id))

    assert row["Purpose"] == "'=1+1"


async def test_flow_export_keeps_a_field_that_a_later_version_removed(browser, session, employee, manager):
    flow = await create_completed_flow(session, employee, manager)
    await publish_form_version(session, manager, flow.form_id, build_definition(fields=EXPENSE_FIELDS[1:]))

    (row,) = read_csv(await browser.get("/records/exports/flows", form_id=flow.form_id))

    assert row["Purpose"] == "Client workshop"


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [("/", 6), ("/people", 4), ("/forms", 3), ("/leave/balances", 4), ("/records", 4), ("/records/audit", 3)],
)
async def test_list_page_runs_a_fixed_number_of_statements(
    browser, session, organization, manager, leave_type, statements, path, expected_count
):
    for _ in range(3):
        await create_pending_flow(session, await create_user(session, organization, manager=manager))
    statements.clear()

    await browser.get(path)

    assert len(statements) == expected_count
