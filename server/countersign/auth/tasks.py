import asyncio

from aiosmtplib import SMTPException
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.auth.models import AttemptCounter, Challenge
from countersign.core.clock import get_now
from countersign.core.mail import Mail, send_mail
from countersign.core.tasks import celery_app, get_worker_settings, run_with_session, schedule_task

CODE_MAIL_RETRY_SECONDS = 5


# A retry inherits the task's expiry, which is that of its challenge.
@celery_app.task(
    autoretry_for=(SMTPException,), max_retries=None, default_retry_delay=CODE_MAIL_RETRY_SECONDS
)
def send_code_mail(*, recipient: str, subject: str, body: str) -> None:
    asyncio.run(send_mail(get_worker_settings(), Mail(recipient=recipient, subject=subject, body=body)))


async def delete_expired_rows(session: AsyncSession) -> None:
    now = get_now()
    await session.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= now))
    await session.execute(delete(Challenge).where(Challenge.expires_at <= now))


@celery_app.task
def expire_challenges() -> None:
    run_with_session(lambda session, _settings: delete_expired_rows(session))


schedule_task(expire_challenges, interval_seconds=300)
