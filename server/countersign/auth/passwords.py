"""Changing, resetting and issuing passwords."""

from datetime import datetime, timedelta
from uuid import UUID

from passlib.pwd import genword
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from countersign.audit.recording import record_audit_entry
from countersign.auth.audit import record_account_action
from countersign.auth.challenges import CodeSender, consume_challenge, start_challenge, verify_code
from countersign.auth.errors import DeviceNotTrustedError, UnchangedPasswordError, WrongPasswordError
from countersign.auth.hashing import hash_secret
from countersign.auth.models import AttemptKind, Challenge, ChallengePurpose
from countersign.auth.password_policy import check_password_policy, has_required_characters
from countersign.auth.sessions import end_user_sessions, start_session
from countersign.auth.sign_in import lock_verified_user
from countersign.auth.throttling import clear_throttle, count_attempt, verify_with_throttle
from countersign.core.clock import get_now
from countersign.devices.models import Device
from countersign.devices.trust import find_trusted_device
from countersign.users.models import User

TEMPORARY_PASSWORD_LIFETIME = timedelta(days=7)
# People retype a temporary password on a phone, so it has one case and no look-alike characters.
TEMPORARY_PASSWORD_CHARACTERS = "abcdefghjkmnpqrstuvwxyz23456789"


async def store_password_hash(
    session: AsyncSession,
    user: User,
    password_hash: str,
    *,
    expires_at: datetime | None = None,
    kept_device: Device | None = None,
) -> None:
    await end_user_sessions(session, user, kept_device=kept_device)
    await clear_throttle(session, user.email)
    user.password_hash = password_hash
    user.temporary_password_expires_at = expires_at


async def change_password(
    session: AsyncSession, device: Device, *, current_password: str, new_password: str
) -> None:
    """The session of device continues, and the user's other sessions end."""
    user = device.user
    await check_password_policy(new_password)
    if new_password == current_password:
        raise UnchangedPasswordError(fields={"newPassword": UnchangedPasswordError.code})
    if not await verify_with_throttle(
        session,
        AttemptKind.PASSWORD,
        email=user.email,
        secret=current_password,
        secret_hash=user.password_hash,
    ):
        raise WrongPasswordError(fields={"currentPassword": WrongPasswordError.code})

    password_hash = await hash_secret(new_password)
    await lock_verified_user(session, user)
    await store_password_hash(session, user, password_hash, kept_device=device)
    record_account_action(session, user, "user.password_changed", device=device)


async def start_password_reset(
    session: AsyncSession, sender: CodeSender, *, email: str, device_secret: str | None
) -> Challenge:
    """Mail a reset code. Without the secret of a trusted device, every email gets the same refusal."""
    device = await find_trusted_device(session, email=email, device_secret=device_secret)
    if device is None:
        raise DeviceNotTrustedError
    await count_attempt(session, AttemptKind.PASSWORD_RESET, device.user.email)

    challenge = Challenge(purpose=ChallengePurpose.PASSWORD_RESET, user=device.user, device_id=device.id)
    await start_challenge(session, sender, challenge)
    return challenge


async def finish_password_reset(
    session: AsyncSession, *, challenge_id: UUID, code: str, new_password: str
) -> Device:
    """Set the password, and sign in on the device that asked for the code."""
    await check_password_policy(new_password)
    challenge = await verify_code(
        session, challenge_id=challenge_id, purpose=ChallengePurpose.PASSWORD_RESET, code=code
    )
    password_hash = await hash_secret(new_password)
    await consume_challenge(session, challenge)
    device = await session.get_one(Device, challenge.device_id, options=[joinedload(Device.user)])
    if not device.is_trusted:
        raise DeviceNotTrustedError

    await store_password_hash(session, challenge.user, password_hash)
    record_account_action(session, challenge.user, "user.password_reset", device=device)
    await start_session(session, device)
    return device


def generate_temporary_password() -> str:
    while True:
        password = "-".join(genword(length=4, chars=TEMPORARY_PASSWORD_CHARACTERS, returns=3))
        if has_required_characters(password):
            return password


async def issue_temporary_password(session: AsyncSession, user: User, *, actor_id: UUID | None) -> str:
    """Replace the password of user with one that expires and must be changed, and return it."""
    password = generate_temporary_password()
    expires_at = get_now() + TEMPORARY_PASSWORD_LIFETIME
    await store_password_hash(session, user, await hash_secret(password), expires_at=expires_at)
    record_audit_entry(
        session,
        organization_id=user.organization_id,
        actor_id=actor_id,
        action="user.temporary_password_issued",
        target_id=user.id,
        details={"name": user.name},
    )
    await session.flush()
    return password
