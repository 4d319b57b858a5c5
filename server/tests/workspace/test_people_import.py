import pytest
from sqlalchemy import func, select

from countersign.users.models import Language, Role, User
from countersign.users.queries import find_user_by_email
from tests.factories import create_organization, create_user
from tests.workspace.browser import get_field_error, get_path, get_text, list_audit_entries

HEADER = "Name,Email,Manager\n"
TEAM_CSV = HEADER + "An Vu,an@alder.example,BO@alder.example\nBo Li,bo@alder.example,\n"


async def count_users(session):
    return await session.scalar(select(func.count()).select_from(User))


async def test_preview_changes_nothing(browser, session):
    response = await browser.upload("people", TEAM_CSV)

    assert "Import 2 people" in get_text(response)
    assert await count_users(session) == 1


@pytest.mark.parametrize("reference", ["BO@alder.example", "bo li"])
async def test_manager_may_come_in_a_later_row(browser, session, reference):
    await browser.import_file("people", TEAM_CSV.replace("BO@alder.example", reference))

    report, manager = [await find_user_by_email(session, f"{name}@alder.example") for name in ("an", "bo")]
    assert report.manager_id == manager.id


async def test_first_and_last_name_are_joined(browser, session):
    await browser.import_file("people", "Surname;First name;E-mail\nVu;An;an@alder.example")

    assert (await find_user_by_email(session, "an@alder.example")).name == "An Vu"


async def test_imported_people_have_no_password(browser, session):
    await browser.import_file("people", TEAM_CSV)

    assert (await find_user_by_email(session, "an@alder.example")).password_hash is None


async def test_repeated_import_changes_nothing(browser, session):
    await browser.import_file("people", TEAM_CSV)

    response = await browser.import_file("people", TEAM_CSV)

    assert "Imported: 0 changes" in get_text(response)
    assert len(await list_audit_entries(session, "people.imported")) == 1


async def test_absent_column_leaves_the_attribute(browser, session, employee, manager):
    await browser.import_file("people", f"Name,Email\nNew Name,{employee.email}")

    await session.refresh(employee)
    assert (employee.name, employee.manager_id) == ("New Name", manager.id)


async def test_export_imports_again_with_no_change(browser, session, organization, employee):
    former_manager = await create_user(session, organization, name='=Ng, "Zoë"', is_active=False)
    await create_user(
        session, organization, name="'@Hà", manager=former_manager, language=Language.VIETNAMESE
    )
    await create_user(session, organization, name="Two  Spaces", role=Role.MANAGER)
    export = await browser.get("/people/export")

    assert "Nothing to change" in get_text(await browser.upload("people", export.content))


@pytest.mark.parametrize(
    ("rows", "expected_problem"),
    [
        ("Cy,cy@,", "Row 4 “cy@” is not an email address"),
        (",cy@alder.example,", "Row 4 The name is missing"),
        ("Cy,AN@alder.example,", "Row 4 an@alder.example is also in row 2"),
        ("Cy,cy@alder.example,Dee", "Row 4 The manager “Dee” is neither"),
        ("Bo Li,bo2@alder.example,\nCy,cy@alder.example,Bo Li", "Row 5 Several people are called"),
        (
            "Cy,cy@alder.example,Dee\nDee,dee@alder.example,Cy",
            "Row 4 Cy would end up reporting to themselves",
        ),
    ],
)
async def test_problem_names_its_row_and_cause(browser, rows, expected_problem):
    assert expected_problem in get_text(await browser.upload("people", TEAM_CSV + rows))


async def test_one_bad_row_stops_the_whole_import(browser, session):
    await browser.import_file("people", TEAM_CSV + "Cy,cy@,")

    assert await count_users(session) == 1


async def test_cycle_through_existing_people_is_a_problem(browser, employee, manager):
    response = await browser.upload("people", f"Email,Manager\n{manager.email},{employee.email}")

    assert "reporting to themselves" in get_text(response)


async def test_confirmation_checks_the_current_data(browser, session):
    preview = await browser.upload("people", TEAM_CSV)
    await create_user(session, await create_organization(session), email="bo@alder.example")

    assert "another organization already uses" in get_text(await browser.confirm(preview))


async def test_last_administrator_cannot_be_demoted(browser, administrator):
    response = await browser.upload("people", f"Email,Administrator\n{administrator.email},No")

    assert "last administrator" in get_text(response)


async def test_import_cannot_deactivate(browser, employee):
    assert "cannot deactivate" in get_text(
        await browser.upload("people", f"Email,Active\n{employee.email},No")
    )


async def test_preview_of_another_organization_answers_404(browser, session):
    preview = await browser.upload("people", TEAM_CSV)
    browser.use_session_of(await create_user(session, await create_organization(session), role=Role.ADMIN))

    assert (await browser.get(get_path(preview))).status_code == 404


async def test_old_excel_format_asks_for_xlsx(browser):
    response = await browser.upload("people", b"\xd0\xcf\x11\xe0", file_name="staff.xls")

    assert "Save it as .xlsx or CSV" in get_field_error(response, "file")


async def test_5000_people_are_imported_in_batches(browser, session, statements):
    rows = (f"Person {index},p{index}@alder.example,p{index + 1}@alder.example\n" for index in range(4999))
    preview = await browser.upload("people", f"{HEADER}{''.join(rows)}Last,p4999@alder.example,")
    statements.clear()

    await browser.confirm(preview)

    assert len(statements) < 40
    assert await count_users(session) == 5001
