from countersign.administration.imports.staging import delete_expired_imports
from countersign.administration.people.invitations import send_queued_invitations
from countersign.core.tasks import celery_app, run_with_session, schedule_task


@celery_app.task
def send_invitations() -> None:
    run_with_session(send_queued_invitations)


@celery_app.task
def delete_staged_imports() -> None:
    run_with_session(lambda session, _settings: delete_expired_imports(session))


schedule_task(send_invitations, interval_seconds=10)
schedule_task(delete_staged_imports, interval_seconds=3600)
