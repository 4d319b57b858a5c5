"""Run the Celery worker with beat."""

from countersign.core.logging import configure_logging
from countersign.worker import run_worker
from dev.settings import DevSettings

if __name__ == "__main__":
    configure_logging(level="WARNING", is_json=False)
    run_worker(DevSettings(), concurrency=2, has_beat=True)
