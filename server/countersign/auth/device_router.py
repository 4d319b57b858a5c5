from uuid import UUID

from fastapi import APIRouter

from countersign.auth import sessions
from countersign.auth.dependencies import CurrentDevice, CurrentUser
from countersign.auth.schemas import DeviceSummary, PushTokenRequest
from countersign.core.database import SessionDependency

router = APIRouter(prefix="/devices", tags=["devices"])


@router.get("")
async def list_devices(
    user: CurrentUser, current_device: CurrentDevice, session: SessionDependency
) -> list[DeviceSummary]:
    """The current device comes first."""
    devices = await sessions.list_devices(session, user)
    return [
        DeviceSummary(
            id=device.id,
            label=device.label,
            platform=device.platform,
            is_trusted=device.is_trusted,
            is_current=device is current_device,
            last_seen_at=device.last_seen_at,
        )
        for device in sorted(devices, key=lambda device: device is not current_device)
    ]


@router.delete("/{device_id}", status_code=204)
async def revoke_device(device_id: UUID, user: CurrentUser, session: SessionDependency) -> None:
    await sessions.revoke_device(session, owner=user, device_id=device_id, actor=user)
    await session.commit()


@router.put("/current/push-token", status_code=204)
async def set_push_token(body: PushTokenRequest, device: CurrentDevice, session: SessionDependency) -> None:
    device.push_token = body.token
    await session.commit()


@router.delete("/current/push-token", status_code=204)
async def delete_push_token(device: CurrentDevice, session: SessionDependency) -> None:
    device.push_token = None
    await session.commit()
