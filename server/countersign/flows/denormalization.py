"""Refreshes the user data that flows copy for their indexes. Call these after the change of a user."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, func, literal, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.flows.models import Flow, FlowStatus, FlowStep
from countersign.flows.permissions import INITIATOR_MANAGER_ID
from countersign.users.models import User

ASSIGNEE_NAMES = (
    select(func.aggregate_strings(User.name, " "))
    .join(FlowStep, FlowStep.assignee_id == User.id)
    .where(FlowStep.flow_id == Flow.id, FlowStep.assignee_id != Flow.initiator_id)
    .correlate(Flow)
    .scalar_subquery()
)
INITIATOR_NAME = select(User.name).where(User.id == Flow.initiator_id).correlate(Flow).scalar_subquery()
UPDATE_SUBMITTED_FLOWS = (
    update(Flow).where(Flow.status != FlowStatus.DRAFT).execution_options(synchronize_session=False)
)
UPDATE_PARTICIPANT_NAMES = UPDATE_SUBMITTED_FLOWS.values(
    participant_names=func.concat_ws(" ", INITIATOR_NAME, ASSIGNEE_NAMES)
)
UPDATE_NAMES_OF_ONE_FLOW = UPDATE_PARTICIPANT_NAMES.where(Flow.id == bindparam("flow_id"))


def match_any(user_ids: Collection[UUID]) -> ColumnElement[bool]:
    # One array parameter: an import can pass more ids than a statement can have parameters.
    return any_(literal(list(user_ids), ARRAY(Uuid)))


async def refresh_initiator_managers(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """Move the flows of `user_ids` to the team list of their current manager."""
    await session.execute(
        UPDATE_SUBMITTED_FLOWS.where(
            Flow.initiator_id == match_any(user_ids),
            Flow.initiator_manager_id.is_distinct_from(INITIATOR_MANAGER_ID),
        ).values(initiator_manager_id=INITIATOR_MANAGER_ID)
    )


async def refresh_search_text(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    """Make search find the flows of `user_ids` by their current names."""
    flow_ids = union(
        select(Flow.id).where(Flow.initiator_id == match_any(user_ids)).correlate(None),
        select(FlowStep.flow_id).where(FlowStep.assignee_id == match_any(user_ids)),
    )
    await session.execute(UPDATE_PARTICIPANT_NAMES.where(Flow.id.in_(flow_ids)))


async def refresh_participant_names(session: AsyncSession, flow: Flow) -> None:
    await session.execute(UPDATE_NAMES_OF_ONE_FLOW, {"flow_id": flow.id})
