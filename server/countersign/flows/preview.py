from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.errors import NoApproverError
from countersign.flows.routing import build_steps, list_named_approver_ids, load_candidates
from countersign.flows.schemas import RoutePreview
from countersign.flows.timeline import load_step_describer
from countersign.forms.fields import FormValues
from countersign.forms.queries import get_form_with_version
from countersign.users.models import User


async def build_route_preview(
    session: AsyncSession, user: User, form_id: UUID, values: FormValues
) -> RoutePreview:
    """Return the steps that a submit of `values` would create now. `values` may be partial or invalid."""
    _, version = await get_form_with_version(session, user, form_id)
    candidates = await load_candidates(session, user, list_named_approver_ids(version.chain))
    try:
        steps = build_steps(version.chain, values, candidates, initiator_id=user.id)
    except NoApproverError:
        return RoutePreview(steps=[], has_approver=False)
    describer = await load_step_describer(session, user, steps, initiator_id=user.id)
    return RoutePreview(steps=[describer.build_route_step(step) for step in steps], has_approver=True)
