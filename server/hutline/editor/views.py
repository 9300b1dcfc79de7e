from uuid import UUID

from apiflask import APIBlueprint, abort
from celery.exceptions import OperationalError as BrokerError
from flask import request
from flask_jwt_extended import verify_jwt_in_request

from hutline.accounts.authentication import get_principal
from hutline.database import db
from hutline.editor.jobs import create_import_job, finish_import_job
from hutline.editor.models import ImportJobRow
from hutline.editor.schemas import ImportJob, ImportJobStatus, RouteUpload
from hutline.editor.tasks import import_uploaded_route

MAX_UPLOAD_BYTES = 50_000_000

blueprint = APIBlueprint("editor", __name__, url_prefix="/editor")


@blueprint.before_request
def authorize_editor() -> None:
    # A CORS preflight has no token, and Flask answers it without calling the view.
    if request.method == "OPTIONS":
        return
    verify_jwt_in_request()
    if not get_principal().is_editor:
        abort(403, "the account does not have the editor role")
    request.max_content_length = MAX_UPLOAD_BYTES


@blueprint.post("/imports")
@blueprint.input(RouteUpload, location="files", arg_name="upload")
@blueprint.output(ImportJob, status_code=202)
@blueprint.doc(operation_id="uploadRoute", security="BearerAuth", responses=[400, 403, 413, 503])
def upload_route(upload: RouteUpload) -> ImportJob:
    """Queue the import of one route directory."""
    job = create_import_job(get_principal().user_id, upload.files)
    try:
        import_uploaded_route.delay(str(job.id))
    except BrokerError:
        finish_import_job(job, ImportJobStatus.FAILED, ["the task queue is unreachable"])
        raise
    db.session.refresh(job)
    return ImportJob.model_validate(job, from_attributes=True)


@blueprint.get("/imports/<uuid:job_id>")
@blueprint.output(ImportJob)
@blueprint.doc(operation_id="getImportJob", security="BearerAuth", responses=[403])
def get_import_job(job_id: UUID) -> ImportJob:
    """Get an import's status and messages."""
    return ImportJob.model_validate(db.get_or_404(ImportJobRow, job_id), from_attributes=True)
