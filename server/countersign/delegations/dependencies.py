from typing import Annotated

from fastapi import Depends

from countersign.auth.dependencies import CurrentUser
from countersign.core.database import SessionDependency
from countersign.delegations.resolution import ApproverResolver, load_approver_resolver


async def get_approver_resolver(session: SessionDependency, user: CurrentUser) -> ApproverResolver:
    return await load_approver_resolver(session, user.organization)


ResolverDependency = Annotated[ApproverResolver, Depends(get_approver_resolver)]
