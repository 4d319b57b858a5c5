from datetime import timedelta

from countersign.core.clock import get_today
from countersign.delegations.models import Delegation
from tests.factories import save


async def create_delegation(session, *, delegator, delegate, **overrides):
    """Create a delegation that applies today, unless overrides set its dates."""
    today = get_today("UTC")
    defaults = {"start_date": today - timedelta(days=1), "end_date": today + timedelta(days=1)}
    delegation = Delegation(
        organization_id=delegator.organization_id,
        delegator_id=delegator.id,
        delegate_id=delegate.id,
        **{**defaults, **overrides},
    )
    return await save(session, delegation)
