"""Two organizations, a user in each role, and one object of each kind and status."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from uuid import uuid4

from countersign.administration.forms.drafts import edit_draft, get_editable_form
from countersign.administration.imports.plans import ImportKind
from countersign.administration.imports.staging import UploadOptions, stage_import
from countersign.core.dates import MAX_YEAR
from countersign.users import models
from tests.attachment_api.api import upload_to_flow, upload_to_leave
from tests.delegations.factories import create_delegation
from tests.factories import create_device, create_organization, create_user
from tests.flows.api import post_action
from tests.flows.factories import create_completed_flow, create_draft
from tests.forms.factories import create_published_form
from tests.leave.api import LeaveApi
from tests.leave.factories import create_balance, create_holiday, create_leave_type

PEOPLE_CSV = b"Name,Email\nNew Person,new.person@example.com\n"


class Role(StrEnum):
    # Started the flows and the leave requests.
    OWNER = auto()
    # The assignee of each flow's only step.
    APPROVER = auto()
    # The delegate of APPROVER and MANAGER, after start_delegations.
    DELEGATE = auto()
    # Manages OWNER and COLLEAGUE.
    MANAGER = auto()
    COLLEAGUE = auto()
    ADMINISTRATOR = auto()
    # An administrator of the second organization.
    OTHER_ORGANIZATION = auto()
    SIGNED_OUT = auto()
    # These three have no user of their own: they restrict a user whom a route otherwise admits.
    REVOKED_DEVICE = auto()
    DISABLED_ACCOUNT = auto()
    TEMPORARY_PASSWORD = auto()


@dataclass
class Dataset:
    users: dict
    # The values of the $placeholders in a rule.
    values: dict


async def create_users(session, password_hash):
    organization = await create_organization(session)
    other_organization = await create_organization(session, name="Birch")
    manager = await create_user(session, organization, password_hash=password_hash)
    attributes_by_role = {
        Role.OWNER: {"organization": organization, "manager": manager},
        Role.APPROVER: {"organization": organization},
        Role.DELEGATE: {"organization": organization},
        Role.COLLEAGUE: {"organization": organization, "manager": manager},
        Role.ADMINISTRATOR: {"organization": organization, "role": models.Role.ADMIN},
        Role.OTHER_ORGANIZATION: {"organization": other_organization, "role": models.Role.ADMIN},
    }
    return {Role.MANAGER: manager} | {
        role: await create_user(session, password_hash=password_hash, **attributes)
        for role, attributes in attributes_by_role.items()
    }


async def create_draft_with_receipt(session, client, owner, form):
    """Return the draft and the id of its attachment."""
    attachment_id = uuid4()
    draft = await create_draft(session, owner, form, receipts=[str(attachment_id)])
    await session.commit()
    (await upload_to_flow(client, owner, draft, id=attachment_id)).raise_for_status()
    return draft, attachment_id


async def create_flows(session, client, users):
    owner, approver = users[Role.OWNER], users[Role.APPROVER]
    form = await create_published_form(session, owner, chain=[approver])
    completed_flow = await create_completed_flow(session, owner, approver, form)
    draft, draft_attachment_id = await create_draft_with_receipt(session, client, owner, form)
    flow, flow_attachment_id = await create_draft_with_receipt(session, client, owner, form)
    [step] = (await post_action(client, owner, flow, "submit")).json()["steps"]
    return {
        "form": form.id,
        "completed_flow": completed_flow.id,
        "draft": draft.id,
        "draft_attachment": draft_attachment_id,
        "flow": flow.id,
        "flow_attachment": flow_attachment_id,
        "step": step["id"],
        "assigned_at": step["assignedAt"],
    }


async def create_leave(session, client, users):
    owner, manager = users[Role.OWNER], users[Role.MANAGER]
    leave = LeaveApi(client, await create_leave_type(session, owner.organization))
    await create_balance(session, owner, leave.leave_type)
    await create_holiday(session, owner.organization, "2027-05-03")
    await session.commit()
    request_id = str(uuid4())
    attachment_id = (await upload_to_leave(client, owner, request_id)).json()["id"]
    withdrawal_id = await leave.create_approved(owner, manager, "2027-06-21", "2027-06-21")
    (await leave.request_withdrawal(owner, withdrawal_id)).raise_for_status()
    return {
        "leave_type": leave.leave_type.id,
        "leave": await leave.create_pending(owner, id=request_id),
        "leave_attachment": attachment_id,
        "approved_leave": await leave.create_approved(owner, manager, "2027-06-14", "2027-06-14"),
        "withdrawal": withdrawal_id,
    }


async def create_workspace_drafts(session, administrator, form_id):
    async with edit_draft(session, administrator, form_id) as definition:
        definition.description = "Edited"
    import_id = await stage_import(
        session,
        administrator,
        ImportKind.PEOPLE,
        file_name="people.csv",
        content=PEOPLE_CSV,
        options=UploadOptions(year=2027),
    )
    form = await get_editable_form(session, administrator, form_id)
    return {"staged_import": import_id, "revision": form.definition.compute_revision()}


async def create_dataset(session, client, password_hash):
    users = await create_users(session, password_hash)
    owner = users[Role.OWNER]
    person = await create_user(session, owner.organization, password_hash=password_hash)
    last_date = date(MAX_YEAR, 12, 31)
    delegation = await create_delegation(
        session, delegator=owner, delegate=person, start_date=last_date, end_date=last_date
    )
    values = {
        "new_id": uuid4(),
        "owner": owner.id,
        "device": (await create_device(session, owner)).id,
        "delegation": delegation.id,
        "person": person.id,
        "person_email": person.email,
        "new_person": (await create_user(session, owner.organization, is_signed_in=False)).id,
        **await create_flows(session, client, users),
        **await create_leave(session, client, users),
    }
    values |= await create_workspace_drafts(session, users[Role.ADMINISTRATOR], values["form"])
    await session.commit()
    return Dataset(users, {name: str(value) for name, value in values.items()})
