from countersign.core.tasks import celery_app, run_with_session, schedule_task
from countersign.notification_delivery.outbox import send_due_mail


@celery_app.task
def send_notification_mail() -> None:
    run_with_session(send_due_mail)


schedule_task(send_notification_mail, interval_seconds=20)
