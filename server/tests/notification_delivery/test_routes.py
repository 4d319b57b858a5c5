from countersign.realtime.events import EventType
from tests.factories import get_auth_headers
from tests.notification_delivery.factories import notify_user


async def list_notifications(client, user, **parameters):
    return (await client.get("/notifications", params=parameters, headers=get_auth_headers(user))).json()


async def get_unread_count(client, user):
    return (await client.get("/notifications/unread-count", headers=get_auth_headers(user))).json()["count"]


async def set_notifications_read(client, user, notification_ids=None):
    await client.post("/notifications/read", json={"ids": notification_ids}, headers=get_auth_headers(user))


async def test_list_pages_newest_first(client, session, manager):
    for flow_number in (1, 2, 3):
        await notify_user(session, manager, flow_number=flow_number)

    first_page = await list_notifications(client, manager, limit=2)
    last_page = await list_notifications(client, manager, limit=2, cursor=first_page["nextCursor"])

    assert [item["flowNumber"] for item in first_page["items"] + last_page["items"]] == [3, 2, 1]


async def test_item_names_its_actor(client, session, manager, employee):
    await notify_user(session, manager, actor_id=employee.id)

    [item] = (await list_notifications(client, manager))["items"]

    assert item["actor"] == {"id": str(employee.id), "name": employee.name}


async def test_list_omits_the_notifications_of_other_users(client, session, manager, employee):
    await notify_user(session, manager)

    assert (await list_notifications(client, employee))["items"] == []


async def test_list_takes_two_statements(client, session, manager, employee, statements):
    await notify_user(session, manager, actor_id=employee.id)
    await notify_user(session, manager, actor_id=manager.id)
    statements.clear()

    await list_notifications(client, manager)

    assert len(statements) == 2


async def test_marking_one_read_leaves_the_others_unread(client, session, manager):
    await notify_user(session, manager)
    await notify_user(session, manager)
    items = (await list_notifications(client, manager))["items"]

    await set_notifications_read(client, manager, [items[0]["id"]])

    assert await get_unread_count(client, manager) == 1


async def test_marking_all_read_affects_only_the_user(client, session, manager, employee):
    await notify_user(session, manager)
    await notify_user(session, employee)

    await set_notifications_read(client, manager)

    assert (await get_unread_count(client, manager), await get_unread_count(client, employee)) == (0, 1)


async def test_notification_of_another_user_cannot_be_marked_read(client, session, manager, employee):
    await notify_user(session, manager)
    [item] = (await list_notifications(client, manager))["items"]

    await set_notifications_read(client, employee, [item["id"]])

    assert await get_unread_count(client, manager) == 1


async def test_creating_and_reading_publish_events_to_the_user(client, session, manager, published_events):
    await notify_user(session, manager)
    await set_notifications_read(client, manager)

    assert [(event.type, event.recipient_ids) for event in published_events] == [
        (EventType.NOTIFICATION_CREATED, [manager.id]),
        (EventType.NOTIFICATION_READ, [manager.id]),
    ]
