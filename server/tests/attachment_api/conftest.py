from uuid import uuid4

import pytest

from tests.attachment_api.api import upload_to_flow
from tests.flows.factories import create_draft


@pytest.fixture
def receipt_id():
    return str(uuid4())


@pytest.fixture
async def draft(session, employee):
    return await create_draft(session, employee)


@pytest.fixture
async def draft_with_receipt(client, session, employee, receipt_id):
    draft = await create_draft(session, employee, receipts=[receipt_id])
    (await upload_to_flow(client, employee, draft, id=receipt_id)).raise_for_status()
    return draft
