from datetime import timedelta
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.auth.errors import (
    DeviceRevokedError,
    PasswordChangeRequiredError,
    SessionEndedError,
    UnauthenticatedError,
)
from countersign.auth.tokens import decode_token
from countersign.core.clock import get_now
from countersign.core.database import SessionDependency
from countersign.core.settings import Settings, SettingsDependency
from countersign.devices.models import Device
from countersign.users.models import User

LAST_SEEN_RESOLUTION = timedelta(minutes=5)

SELECT_DEVICE_WITH_USER = (
    select(Device)
    .options(joinedload(Device.user, innerjoin=True).joinedload(User.organization, innerjoin=True))
    .where(Device.id == bindparam("device_id"))
)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Device:
    """Return the token's device, with its user and organization loaded, or raise UnauthenticatedError."""
    claims = decode_token(settings, token)
    device = await session.scalar(SELECT_DEVICE_WITH_USER, {"device_id": claims.device_id})
    if device is None:
        raise SessionEndedError
    if device.revoked_at is not None:
        raise DeviceRevokedError
    if device.session_id != claims.session_id or not device.user.is_active:
        raise SessionEndedError

    if get_now() - device.last_seen_at > LAST_SEEN_RESOLUTION:
        # Read-only routes never commit, and the route has written nothing yet.
        device.last_seen_at = get_now()
        await session.commit()
    return device


async def get_current_device(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
    session: SessionDependency,
    settings: SettingsDependency,
) -> Device:
    if credentials is None:
        raise UnauthenticatedError
    return await authenticate_token(session, settings, credentials.credentials)


# Unlike CurrentUser, this admits a user who has yet to change a temporary password.
CurrentDevice = Annotated[Device, Depends(get_current_device)]


async def get_current_user(device: CurrentDevice) -> User:
    if device.user.must_change_password:
        raise PasswordChangeRequiredError
    return device.user


CurrentUser = Annotated[User, Depends(get_current_user)]
