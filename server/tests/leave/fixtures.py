"""Fixtures that the conftest.py files of the leave, inbox and dashboard tests import."""

import pytest

from countersign.users.models import Role
from tests.factories import create_user
from tests.leave.api import LeaveApi
from tests.leave.factories import create_balance, create_leave_type


@pytest.fixture
async def leave_type(session, organization):
    return await create_leave_type(session, organization)


@pytest.fixture
async def colleague(session, organization, manager, leave_type):
    colleague = await create_user(session, organization, name="Đặng Thu Hà", manager=manager)
    await create_balance(session, colleague, leave_type)
    return colleague


@pytest.fixture
async def administrator(session, organization):
    return await create_user(session, organization, name="Test Administrator", role=Role.ADMIN)


@pytest.fixture
async def leave(client, session, employee, leave_type):
    """The leave routes. employee has 25 days in 2027."""
    await create_balance(session, employee, leave_type)
    return LeaveApi(client, leave_type)
