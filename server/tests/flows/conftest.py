import pytest

from tests.factories import create_user
from tests.flows.factories import create_draft, create_pending_flow
from tests.forms.factories import create_published_form


@pytest.fixture
async def finance(session, organization):
    return await create_user(session, organization, name="Test Finance")


@pytest.fixture
async def colleague(session, organization, manager):
    return await create_user(session, organization, name="Test Colleague", manager=manager)


@pytest.fixture
async def form(session, manager, finance):
    return await create_published_form(session, manager, chain=["manager", finance])


@pytest.fixture
async def draft(session, employee, form):
    return await create_draft(session, employee, form)


@pytest.fixture
async def pending_flow(session, employee, form):
    """Pending with the manager, then finance."""
    return await create_pending_flow(session, employee, form)
