import asyncio
from uuid import uuid4

import pytest

from tests.factories import create_device, get_bearer_headers, get_device_token
from tests.flows.api import list_titles
from tests.responses import get_error


@pytest.fixture
async def phone(session, employee):
    return await create_device(session, employee)


@pytest.fixture
async def tablet(session, employee):
    return await create_device(session, employee)


@pytest.fixture
def save_purpose(client, form):
    """Saves one draft, which does not exist at first."""
    path = f"/flows/{uuid4()}"
    form_id = str(form.id)

    async def save_purpose(device, purpose, **body):
        body |= {"formId": form_id, "values": {"purpose": purpose}}
        return await client.put(path, json=body, headers=get_bearer_headers(get_device_token(device)))

    return save_purpose


@pytest.fixture
async def revision(save_purpose, phone):
    """The revision at which both devices open the draft."""
    return (await save_purpose(phone, "Lunch", baseRevision=0)).json()["revision"]


async def test_save_of_the_current_revision_returns_the_next(save_purpose, tablet, revision):
    response = await save_purpose(tablet, "Taxi", baseRevision=revision)

    assert response.json()["revision"] == revision + 1


async def test_stale_save_is_refused(client, employee, save_purpose, phone, tablet, revision):
    await save_purpose(tablet, "Taxi", baseRevision=revision)

    response = await save_purpose(phone, "Hotel", baseRevision=revision)

    assert get_error(response) == (409, "draft_changed")
    assert await list_titles(client, employee) == ["Taxi"]


async def test_stale_save_of_equal_values_keeps_the_revision(save_purpose, phone, tablet, revision):
    await save_purpose(tablet, "Taxi", baseRevision=revision)

    response = await save_purpose(phone, "Taxi", baseRevision=revision)

    assert response.json()["revision"] == revision + 1


@pytest.mark.parametrize("purpose", ["Taxi", "Taxi and hotel"], ids=["same values", "newer values"])
async def test_save_after_a_lost_response_succeeds(save_purpose, tablet, revision, purpose):
    await save_purpose(tablet, "Taxi", baseRevision=revision)

    response = await save_purpose(tablet, purpose, baseRevision=revision)

    assert response.json()["values"] == {"purpose": purpose}


@pytest.mark.usefixtures("revision")
async def test_save_without_base_revision_replaces_any_revision(save_purpose, tablet):
    response = await save_purpose(tablet, "Taxi")

    assert response.json()["values"] == {"purpose": "Taxi"}


async def test_draft_that_the_server_lacks_is_created_from_any_revision(save_purpose, phone):
    response = await save_purpose(phone, "Taxi", baseRevision=7)

    assert response.json()["values"] == {"purpose": "Taxi"}


@pytest.mark.usefixtures("real_commits")
async def test_one_of_two_simultaneous_saves_wins(session, save_purpose, phone, tablet):
    await session.commit()

    responses = await asyncio.gather(
        save_purpose(phone, "Hotel", baseRevision=0), save_purpose(tablet, "Taxi", baseRevision=0)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
