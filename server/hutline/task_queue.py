from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask


def init_celery(app: Flask, redis_url: str | None) -> None:
    """Queue tasks in Redis or, without it, run them in the calling process."""

    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=redis_url or "memory://",
        task_always_eager=redis_url is None,
        task_ignore_result=True,
        # Every task is safe to repeat, so the task of a stopped worker is delivered again.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        beat_schedule={
            "purge-expired-credentials": {
                "task": "hutline.accounts.tasks.purge_expired_credentials",
                "schedule": timedelta(hours=1),
            }
        },
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
