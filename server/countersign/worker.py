from celery.signals import setup_logging

from countersign.core.settings import Settings
from countersign.core.tasks import celery_app, configure_celery

TASK_MODULES = (
    "countersign.administration.tasks",
    "countersign.attachment_api.tasks",
    "countersign.auth.tasks",
    "countersign.inbox.tasks",
    "countersign.notification_delivery.tasks",
)


@setup_logging.connect
def keep_logging_configuration(**_options: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


def run_worker(settings: Settings, *, concurrency: int, has_beat: bool) -> None:
    configure_celery(settings)
    celery_app.conf.imports = TASK_MODULES
    arguments = ["--quiet", "worker", f"--concurrency={concurrency}"]
    if has_beat:
        # Every task runs at a fixed interval, so the schedule stays in memory and needs no file.
        arguments += ["--beat", "--scheduler=celery.beat:Scheduler"]
    celery_app.worker_main([*arguments, "--without-gossip", "--without-mingle", "--without-heartbeat"])
