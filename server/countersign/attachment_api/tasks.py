from countersign.attachments.cleanup import delete_expired_uploads, delete_unreferenced_files
from countersign.core.tasks import celery_app, run_with_session, schedule_task

CLEANUP_INTERVAL_SECONDS = 60 * 60


@celery_app.task
def delete_unreferenced_uploads() -> None:
    # Two transactions: a file may go only after the deletion of its row has committed.
    run_with_session(lambda session, _settings: delete_expired_uploads(session))
    run_with_session(
        lambda session, settings: delete_unreferenced_files(session, settings.attachment_directory)
    )


schedule_task(delete_unreferenced_uploads, interval_seconds=CLEANUP_INTERVAL_SECONDS)
