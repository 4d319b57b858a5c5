"""Factories for organizations, users and devices. They flush and never commit."""

from uuid import uuid4, uuid5

from countersign.auth.tokens import encode_token
from countersign.devices.models import Device, DevicePlatform
from countersign.users.models import Organization, User
from dev.settings import DevSettings

TOKEN_SETTINGS = DevSettings()


async def save(session, row):
    session.add(row)
    await session.flush()
    return row


async def create_organization(session, **overrides):
    return await save(session, Organization(**{"name": "Alder", "time_zone": "UTC", **overrides}))


async def create_device(session, user, **overrides):
    defaults = {"label": "iPhone 16", "platform": DevicePlatform.IOS, "session_id": uuid4()}
    return await save(session, Device(user_id=user.id, **{**defaults, **overrides}))


async def create_user(session, organization, *, manager=None, is_signed_in=True, **overrides):
    """Create a user and, if is_signed_in, the device that get_auth_headers(user) authenticates as."""
    defaults = {"name": "Test User", "email": f"{uuid4().hex}@example.com"}
    if manager:
        defaults["manager_id"] = manager.id
    user = await save(session, User(organization=organization, **{**defaults, **overrides}))
    if is_signed_in:
        await create_device(session, user, id=get_default_device_id(user), session_id=user.id)
    return user


def get_default_device_id(user):
    return uuid5(user.id, "device")


def get_token(user):
    return encode_token(TOKEN_SETTINGS, device_id=get_default_device_id(user), session_id=user.id)


def get_device_token(device):
    return encode_token(TOKEN_SETTINGS, device_id=device.id, session_id=device.session_id)


def get_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def get_auth_headers(user):
    return get_bearer_headers(get_token(user))
