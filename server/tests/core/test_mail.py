import ssl
import subprocess

import pytest
from aiosmtpd.controller import Controller
from aiosmtplib import SMTPException

from countersign.core.mail import Mail, send_mail
from dev.ports import find_free_port
from dev.smtp_sink import MailHandler

MAIL = Mail(recipient="maya@example.com", subject="Code", body="Code")
CREATE_CERTIFICATE = (
    "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    " -keyout key.pem -out certificate.pem"
)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificate")
    subprocess.run(CREATE_CERTIFICATE.split(), cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture(params=["starttls", "tls"])
def tls_mailbox(request, settings, certificate_directory):
    """The messages of a loopback SMTP server with a self-signed certificate."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_directory / "certificate.pem", certificate_directory / "key.pem")
    settings.smtp_security, settings.smtp_port = request.param, find_free_port()
    options = {
        "starttls": {"tls_context": context, "require_starttls": True},
        "tls": {"ssl_context": context},
    }
    messages = []
    controller = Controller(
        MailHandler(messages.append), hostname="127.0.0.1", port=settings.smtp_port, **options[request.param]
    )
    controller.start()
    yield messages
    controller.stop()


async def test_mail_is_sent_over_tls(settings, tls_mailbox, certificate_directory, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "certificate.pem"))

    await send_mail(settings, MAIL)

    assert [message["To"] for message in tls_mailbox] == [MAIL.recipient]


async def test_untrusted_certificate_gets_no_mail(settings, tls_mailbox):
    with pytest.raises(SMTPException, match="certificate verify failed"):
        await send_mail(settings, MAIL)

    assert not tls_mailbox


async def test_server_without_starttls_gets_no_mail(settings, mail_server):
    settings.smtp_security = "starttls"

    with pytest.raises(SMTPException):
        await send_mail(settings, MAIL)

    assert not mail_server.messages
