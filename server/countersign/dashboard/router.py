from fastapi import APIRouter

from countersign.auth.dependencies import CurrentUser
from countersign.core.database import SessionDependency
from countersign.dashboard.queries import load_dashboard
from countersign.dashboard.schemas import Dashboard
from countersign.delegations.dependencies import ResolverDependency

router = APIRouter(tags=["dashboard"])


@router.get("/dashboard")
async def get_dashboard(
    session: SessionDependency, user: CurrentUser, resolver: ResolverDependency
) -> Dashboard:
    return await load_dashboard(session, user, resolver)
