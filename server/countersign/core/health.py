from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from countersign.core.database import SessionDependency
from countersign.core.errors import ServiceUnavailableError
from countersign.core.schemas import ApiModel

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("")
async def check_liveness() -> Health:
    """The process answers. This touches no other service."""
    return Health()


@router.get("/ready")
async def check_readiness(request: Request, session: SessionDependency) -> Health:
    """PostgreSQL answers and events arrive. Redis and SMTP are not checked: approvals work without them."""
    await session.execute(select(1))
    if not request.app.state.event_hub.is_listening:
        raise ServiceUnavailableError("The event listener is not connected to PostgreSQL")
    return Health()
