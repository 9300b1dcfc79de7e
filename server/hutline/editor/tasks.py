from uuid import UUID

from celery import shared_task

from hutline.editor.jobs import run_import_job


@shared_task
def import_uploaded_route(job_id: str) -> None:
    run_import_job(UUID(job_id))
