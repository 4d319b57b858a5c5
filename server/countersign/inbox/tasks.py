from countersign.core.tasks import celery_app, run_with_session, schedule_task
from countersign.inbox.digest import send_digests

DIGEST_INTERVAL_SECONDS = 15 * 60


@celery_app.task
def send_inbox_digests() -> None:
    run_with_session(lambda session, _settings: send_digests(session))


schedule_task(send_inbox_digests, interval_seconds=DIGEST_INTERVAL_SECONDS)
