from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

import aiosmtplib

from countersign.core.clock import get_now
from countersign.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


def build_message(mail: Mail, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    # A subject may quote a name that a user typed, and a header cannot hold a line break.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.body)
    return message


async def send_mail(settings: Settings, mail: Mail) -> None:
    """Raise aiosmtplib.SMTPException if the SMTP server is unreachable or refuses the mail."""
    await aiosmtplib.send(
        build_message(mail, sender=settings.smtp_sender),
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )
