import re

import pytest
from aiosmtplib import SMTPException

from countersign.administration.people.invitations import send_queued_invitations
from countersign.auth.hashing import verify_secret
from countersign.users.models import Language
from dev.ports import find_free_port
from tests.factories import create_user
from tests.workspace.browser import get_text


@pytest.fixture
async def invitee(session, organization, administrator):
    administrator.password_hash = "hash of a password that the administrator chose"
    return await create_user(session, organization, name="An Vu", is_signed_in=False)


@pytest.fixture
def run_worker(session_factory, settings):
    async def run():
        async with session_factory() as session:
            await send_queued_invitations(session, settings)

    return run


async def test_request_hashes_no_password(browser, session, invitee):
    response = await browser.post("/people/invitations")

    await session.refresh(invitee)
    assert "1 invitation is on its way" in get_text(response)
    assert invitee.password_hash is None


async def test_worker_mails_a_temporary_password(browser, session, invitee, mail_server, run_worker):
    await browser.post("/people/invitations")

    await run_worker()

    (message,) = mail_server.messages
    await session.refresh(invitee)
    assert await verify_secret(re.search(r"password: (\S+)", message.get_content())[1], invitee.password_hash)
    assert invitee.must_change_password


async def test_invitation_is_in_the_language_of_the_invitee(
    browser, session, invitee, mail_server, run_worker
):
    invitee.language = Language.VIETNAMESE
    await session.flush()
    await browser.post("/people/invitations")

    await run_worker()

    assert mail_server.messages[0]["Subject"] == "Alder mời bạn sử dụng Countersign"


async def test_inviting_everyone_again_mails_nobody_twice(browser, invitee, mail_server, run_worker):
    for _ in range(2):
        await browser.post("/people/invitations")
        await run_worker()

    assert len(mail_server.messages) == 1


async def test_person_with_their_own_password_cannot_be_invited(browser, invitee, administrator):
    assert "already has a password" in get_text(await browser.post(f"/people/{administrator.id}/invitation"))


async def test_issued_password_cancels_a_queued_invitation(browser, invitee, mail_server, run_worker):
    await browser.post("/people/invitations")
    await browser.post(f"/people/{invitee.id}/temporary-password")

    await run_worker()

    assert mail_server.messages == []


async def test_refused_address_is_shown_and_blocks_nobody(browser, session, invitee, mail_server, run_worker):
    other_invitee = await create_user(session, invitee.organization, is_signed_in=False)
    mail_server.refusals[invitee.email] = "550 No such user"
    await browser.post("/people/invitations")

    await run_worker()

    assert [message["To"] for message in mail_server.messages] == [other_invitee.email]
    assert "Invitation refused" in get_text(await browser.get(f"/people/{invitee.id}"))


async def test_inviting_everyone_retries_a_refused_invitation(browser, invitee, mail_server, run_worker):
    mail_server.refusals[invitee.email] = "450 Rate limit reached"
    await browser.post("/people/invitations")
    await run_worker()
    mail_server.refusals.clear()

    await browser.post("/people/invitations")
    await run_worker()

    assert len(mail_server.messages) == 1


async def test_invitation_is_sent_after_an_smtp_outage(browser, settings, invitee, mail_server, run_worker):
    await browser.post("/people/invitations")
    working_port, settings.smtp_port = settings.smtp_port, find_free_port()
    with pytest.raises(SMTPException):
        await run_worker()
    settings.smtp_port = working_port

    await run_worker()

    assert len(mail_server.messages) == 1
