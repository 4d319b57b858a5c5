from uuid import UUID

from fastapi import APIRouter

from countersign.auth.dependencies import CurrentUser
from countersign.core.clock import get_today
from countersign.core.database import SessionDependency
from countersign.delegations import lifecycle
from countersign.delegations.queries import build_delegation_summary, load_delegation_overview
from countersign.delegations.schemas import DelegationCreation, DelegationOverview, DelegationSummary

router = APIRouter(prefix="/delegations", tags=["delegations"])


@router.get("")
async def get_delegation_overview(session: SessionDependency, user: CurrentUser) -> DelegationOverview:
    return await load_delegation_overview(session, user)


@router.post("")
async def create_delegation(
    session: SessionDependency, user: CurrentUser, creation: DelegationCreation
) -> DelegationSummary:
    delegation = await lifecycle.create_delegation(session, user, creation)
    await session.commit()
    return build_delegation_summary(delegation, get_today(user.organization.time_zone))


@router.delete("/{delegation_id}", status_code=204)
async def end_delegation(session: SessionDependency, user: CurrentUser, delegation_id: UUID) -> None:
    await lifecycle.end_own_delegation(session, user, delegation_id)
    await session.commit()
