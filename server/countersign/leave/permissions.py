"""Who decides and who sees a leave request. Both follow the requester's current manager."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, Uuid, and_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from countersign.core.errors import NotFoundError
from countersign.delegations.resolution import ApproverResolver, build_scope_condition, load_approver_resolver
from countersign.leave.models import LeaveRequest
from countersign.leave.queries import find_leave_request
from countersign.users.models import Organization, User
from countersign.users.schemas import UserSummary

Manager = aliased(User)
IS_ACTIVE_MANAGER = and_(Manager.id == User.manager_id, Manager.is_active)
# get_assignee in SQL, for a statement that has an outer join to Manager on IS_ACTIVE_MANAGER.
ASSIGNEE_ID = func.coalesce(Manager.id, func.nullif(bindparam("fallback_approver_id", type_=Uuid), User.id))

SELECT_WAITING_REQUESTS = (
    select(LeaveRequest.id, LeaveRequest.waiting_since)
    .join(User, User.id == LeaveRequest.user_id)
    .where(
        LeaveRequest.organization_id == bindparam("organization_id"), LeaveRequest.waiting_since.is_not(None)
    )
)
SELECT_WAITING_ASSIGNEES = (
    SELECT_WAITING_REQUESTS.with_only_columns(LeaveRequest.id, User.id, ASSIGNEE_ID)
    .outerjoin(Manager, IS_ACTIVE_MANAGER)
    .where(User.is_active)
)


def get_assignee(requester: User, resolver: ApproverResolver) -> UserSummary | None:
    """Return the decider before delegation. requester.manager must be loaded."""
    if requester.manager and requester.manager.is_active:
        return UserSummary.model_validate(requester.manager)
    if resolver.fallback_approver_id and resolver.fallback_approver_id != requester.id:
        return resolver.get_user(resolver.fallback_approver_id)
    return None


def get_decider(requester: User, resolver: ApproverResolver) -> UserSummary | None:
    """Return the one user who decides the requester's leave today."""
    assignee = get_assignee(requester, resolver)
    return assignee and resolver.get_approver(assignee=assignee, initiator_id=requester.id)


def get_decider_id(requester: User, resolver: ApproverResolver) -> UUID | None:
    decider = get_decider(requester, resolver)
    return decider.id if decider else None


def get_waiting_parameters(user: User, resolver: ApproverResolver) -> dict[str, object]:
    """Return the parameters of user's ApproverScope, and the others that build_waiting_query needs."""
    scope = resolver.get_scope(user.id)
    parameters = scope.get_parameters() | {"organization_id": user.organization_id}
    if scope.has_assignee(resolver.fallback_approver_id):
        parameters["fallback_approver_id"] = resolver.fallback_approver_id
    return parameters


def build_waiting_query(parameter_names: Collection[str]) -> Select[UUID, datetime | None]:
    """Select id and waiting_since of the waiting requests for which get_decider returns the scope's user."""
    query = SELECT_WAITING_REQUESTS
    # Every assignee in a scope is active, so without the fallback approver the indexed column is exact.
    assignee_id: SQLColumnExpression[UUID | None] = User.manager_id
    if "fallback_approver_id" in parameter_names:
        query = query.outerjoin(Manager, IS_ACTIVE_MANAGER)
        assignee_id = ASSIGNEE_ID
    return query.where(
        build_scope_condition(parameter_names, assignee_column=assignee_id, initiator_column=User.id)
    )


async def load_waiting_decider_ids(
    session: AsyncSession, organization: Organization
) -> dict[UUID, UUID | None]:
    """Return, by request id, what get_decider_id returns for each waiting request of an active user."""
    resolver = await load_approver_resolver(session, organization)
    parameters = {"organization_id": organization.id, "fallback_approver_id": resolver.fallback_approver_id}
    return {
        request_id: assignee_id and resolver.get_approver_id(assignee_id=assignee_id, initiator_id=user_id)
        for request_id, user_id, assignee_id in await session.execute(SELECT_WAITING_ASSIGNEES, parameters)
    }


def get_viewer_ids(request: LeaveRequest, resolver: ApproverResolver) -> set[UUID]:
    """Return the users who may see the request and its attachment, and who receive its events."""
    user_ids = [
        request.user_id,
        request.requester.manager_id,
        request.decider_id,
        request.on_behalf_of_id,
        request.withdrawal_decider_id,
        get_decider_id(request.requester, resolver) if request.waiting_since else None,
    ]
    return {user_id for user_id in user_ids if user_id}


async def get_visible_leave_request(
    session: AsyncSession, user: User, request_id: UUID, resolver: ApproverResolver
) -> LeaveRequest:
    request = await find_leave_request(session, request_id)
    if request is None or user.id not in get_viewer_ids(request, resolver):
        raise NotFoundError
    return request


async def can_view_leave_request(session: AsyncSession, user: User, request_id: UUID) -> bool:
    request = await find_leave_request(session, request_id)
    resolver = await load_approver_resolver(session, user.organization)
    return request is not None and user.id in get_viewer_ids(request, resolver)


async def is_leave_request_submitted(session: AsyncSession, request_id: UUID) -> bool:
    return await session.scalar(select(LeaveRequest.id).where(LeaveRequest.id == request_id)) is not None
