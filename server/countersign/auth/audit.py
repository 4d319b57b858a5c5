from sqlalchemy.ext.asyncio import AsyncSession

from countersign.audit.recording import record_audit_entry, record_user_action
from countersign.devices.models import Device
from countersign.users.models import User


def record_account_action(session: AsyncSession, user: User, action: str, *, device: Device) -> None:
    """Record what user did to their own account on device."""
    details = {"device": device.label, "isTrusted": device.is_trusted}
    record_user_action(session, user, action, user.id, details)


def record_rejected_attempt(session: AsyncSession, user: User, action: str) -> None:
    """Record a wrong password or code. It has no actor, because anyone may have typed it."""
    record_audit_entry(
        session, organization_id=user.organization_id, actor_id=None, action=action, target_id=user.id
    )
