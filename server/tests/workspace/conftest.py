import pytest

from tests.factories import create_user
from tests.leave.fixtures import administrator, leave, leave_type
from tests.workspace.browser import WorkspaceBrowser

__all__ = ["administrator", "leave", "leave_type"]


@pytest.fixture
def signed_out_browser(client):
    return WorkspaceBrowser(client)


@pytest.fixture
def browser(client, administrator):
    return WorkspaceBrowser(client).use_session_of(administrator)


@pytest.fixture
async def successor(session, organization):
    return await create_user(session, organization, name="Test Successor")
