import pytest

from countersign.users.models import Role
from tests.factories import create_organization, create_user, get_auth_headers


async def get_profile(client, user):
    return (await client.get("/me", headers=get_auth_headers(user))).json()


async def list_colleagues(client, user, **parameters):
    return (await client.get("/users", params=parameters, headers=get_auth_headers(user))).json()


def get_names(page):
    return [colleague["name"] for colleague in page["items"]]


async def test_profile_names_the_manager_and_the_organization(client, employee, manager):
    profile = await get_profile(client, employee)

    assert profile["manager"] == {"id": str(manager.id), "name": manager.name}
    assert profile["organization"] == {"name": "Alder", "timeZone": "UTC", "weekendDays": [6, 7]}


async def test_user_with_an_active_report_is_a_manager(client, employee, manager):
    assert (await get_profile(client, manager))["isManager"] is True


async def test_role_and_inactive_reports_make_no_manager(client, session, organization):
    user = await create_user(session, organization, role=Role.MANAGER)
    await create_user(session, organization, manager=user, is_active=False)

    assert (await get_profile(client, user))["isManager"] is False


@pytest.mark.parametrize("changes", [{"language": "vi"}, {"mailNotificationsEnabled": False}])
async def test_update_changes_only_the_given_property(client, employee, changes):
    previous_profile = await get_profile(client, employee)

    await client.patch("/me", json=changes, headers=get_auth_headers(employee))

    assert await get_profile(client, employee) == {**previous_profile, **changes}


async def test_update_refuses_the_role(client, employee):
    response = await client.patch("/me", json={"role": "admin"}, headers=get_auth_headers(employee))

    assert response.json()["fields"] == {"role": "extra_forbidden"}


async def test_colleagues_are_the_other_active_users_of_the_organization(
    client, session, organization, employee
):
    await create_user(session, organization, is_active=False)
    await create_user(session, await create_organization(session))

    assert get_names(await list_colleagues(client, employee)) == ["Test Manager"]


async def test_colleagues_are_sorted_without_case_and_accents(client, session, organization, manager):
    for name in ("Zoe Hart", "Đặng Thu Hà", "ana silva"):
        await create_user(session, organization, name=name)

    assert get_names(await list_colleagues(client, manager)) == ["ana silva", "Đặng Thu Hà", "Zoe Hart"]


async def test_colleague_search_ignores_case_and_accents(client, session, organization, employee):
    await create_user(session, organization, name="Đặng Thu Hà")

    assert get_names(await list_colleagues(client, employee, searchText="THU HA")) == ["Đặng Thu Hà"]


async def test_colleague_search_matches_the_email(client, session, organization, employee):
    await create_user(session, organization, name="Ana Silva", email="payroll@example.com")

    assert get_names(await list_colleagues(client, employee, searchText="payroll@")) == ["Ana Silva"]


async def test_colleague_pages_continue_across_equal_names(client, session, organization, manager):
    colleagues = [await create_user(session, organization, name="Ana Silva") for _ in range(3)]

    first_page = await list_colleagues(client, manager, limit=2)
    last_page = await list_colleagues(client, manager, limit=2, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert listed_ids == sorted(str(colleague.id) for colleague in colleagues)
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("path", ["/me", "/users"])
async def test_route_takes_two_statements(client, employee, statements, path):
    await client.get(path, headers=get_auth_headers(employee))

    assert len(statements) == 2
