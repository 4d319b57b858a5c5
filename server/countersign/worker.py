from celery import Celery

from countersign.core.settings import Settings
from countersign.core.tasks import celery_app, configure_celery

TASK_MODULES = (
    "countersign.administration.tasks",
    "countersign.attachment_api.tasks",
    "countersign.auth.tasks",
    "countersign.inbox.tasks",
    "countersign.notification_delivery.tasks",
)


def create_worker(settings: Settings) -> Celery:
    configure_celery(settings)
    celery_app.conf.imports = TASK_MODULES
    return celery_app
