"""An administrator's change reaches the open apps of their organization."""

import pytest

from countersign.realtime.events import EventType
from tests.factories import create_organization, create_user
from tests.forms.factories import create_published_form


def list_recipient_sets(published_events):
    return [
        set(event.recipient_ids) for event in published_events if event.type is EventType.ORGANIZATION_CHANGED
    ]


@pytest.mark.parametrize(
    ("path", "values"),
    [
        ("/organization", {"name": "Birch", "time_zone": "UTC"}),
        ("/leave/types/new", {"name": "Study", "default_entitlement": "5", "max_carry_over": "0"}),
        ("/leave/holidays", {"date": "2027-06-09", "name": "Founders' Day"}),
    ],
)
async def test_change_is_published(browser, published_events, administrator, manager, path, values):
    await browser.post(path, **values)

    assert list_recipient_sets(published_events) == [{administrator.id, manager.id}]


async def test_new_form_is_published(session, published_events, administrator):
    await create_published_form(session, administrator)

    assert list_recipient_sets(published_events) == [{administrator.id}]


async def test_retirement_is_published(browser, session, published_events, administrator):
    form = await create_published_form(session, administrator)
    published_events.clear()

    await browser.post(f"/forms/{form.id}/retire")

    assert list_recipient_sets(published_events) == [{administrator.id}]


async def test_another_organization_receives_nothing(browser, session, published_events, administrator):
    await create_user(session, await create_organization(session))

    await browser.post("/organization", name="Birch", time_zone="UTC")

    assert list_recipient_sets(published_events) == [{administrator.id}]
