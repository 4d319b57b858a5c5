"""Changes to the dataset that a rule or a role needs before its request."""

from contextlib import asynccontextmanager

from sqlalchemy import update

from countersign.core.clock import get_now
from countersign.devices.models import Device
from countersign.users.models import User
from tests.access.dataset import Role
from tests.delegations.factories import create_delegation
from tests.factories import get_default_device_id


async def start_delegations(session, users):
    for role in (Role.APPROVER, Role.MANAGER):
        await create_delegation(session, delegator=users[role], delegate=users[Role.DELEGATE])


async def restrict_user(session, user, role):
    """Put user in the state that role names. Other roles change nothing."""
    update_user = update(User).where(User.id == user.id)
    update_device = update(Device).where(Device.id == get_default_device_id(user))
    if role is Role.REVOKED_DEVICE:
        await session.execute(update_device.values(revoked_at=get_now()))
    elif role is Role.DISABLED_ACCOUNT:
        await session.execute(update_user.values(is_active=False))
    elif role is Role.TEMPORARY_PASSWORD:
        await session.execute(update_user.values(temporary_password_expires_at=get_now()))


@asynccontextmanager
async def roll_back_changes(connection):
    savepoint = await connection.begin_nested()
    try:
        yield
    finally:
        await savepoint.rollback()
