import hashlib
import secrets

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from countersign.devices.models import Device
from countersign.users.models import User
from countersign.users.queries import normalize_email

DEVICE_SECRET_BYTE_COUNT = 32


def hash_device_secret(device_secret: str) -> str:
    # The secret has 256 random bits, so it needs neither a salt nor a slow hash.
    return hashlib.sha256(device_secret.encode()).hexdigest()


def trust_device(device: Device) -> str:
    """Return the new deviceSecret. Only its hash is stored."""
    device_secret = secrets.token_urlsafe(DEVICE_SECRET_BYTE_COUNT)
    device.secret_hash = hash_device_secret(device_secret)
    return device_secret


async def find_trusted_device(
    session: AsyncSession, *, email: str, device_secret: str | None
) -> Device | None:
    if device_secret is None:
        return None
    return await session.scalar(
        select(Device)
        .join(Device.user)
        .options(contains_eager(Device.user))
        .where(
            Device.secret_hash == hash_device_secret(device_secret),
            User.email == normalize_email(email),
            User.is_active,
        )
    )
