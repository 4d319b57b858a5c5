"""Requests to the flow routes, and reads of what they record."""

from sqlalchemy import select

from countersign.audit.models import AuditEntry
from countersign.notifications.models import Notification
from tests.factories import get_auth_headers


async def get_flow(client, user, flow):
    return await client.get(f"/flows/{flow.id}", headers=get_auth_headers(user))


async def get_detail(client, user, flow):
    return (await get_flow(client, user, flow)).raise_for_status().json()


async def put_draft(client, user, flow_id, form_id, values, **body):
    body |= {"formId": str(form_id), "values": values}
    return await client.put(f"/flows/{flow_id}", json=body, headers=get_auth_headers(user))


async def post_action(client, user, flow, action, body=None):
    return await client.post(f"/flows/{flow.id}/{action}", json=body, headers=get_auth_headers(user))


async def act_on_step(client, user, step, action="approve", comment=None):
    url = f"/flows/{step.flow_id}/steps/{step.id}/act"
    return await client.post(url, json={"action": action, "comment": comment}, headers=get_auth_headers(user))


async def reassign_step(client, user, step, approver, comment="You know this supplier"):
    url = f"/flows/{step.flow_id}/steps/{step.id}/reassign"
    body = {"approverId": str(approver.id), "comment": comment}
    return await client.post(url, json=body, headers=get_auth_headers(user))


async def get_list(client, user, **query):
    return await client.get("/flows", params=query, headers=get_auth_headers(user))


async def list_titles(client, user, **query):
    page = (await get_list(client, user, **query)).raise_for_status().json()
    return [item["title"] for item in page["items"]]


def list_approver_names(steps):
    return [step["approver"] and step["approver"]["name"] for step in steps]


async def list_notification_kinds(session, user):
    statement = select(Notification.kind).where(Notification.user_id == user.id)
    return sorted(await session.scalars(statement))


async def list_audit_actions(session, target):
    return sorted(await session.scalars(select(AuditEntry.action).where(AuditEntry.target_id == target.id)))
