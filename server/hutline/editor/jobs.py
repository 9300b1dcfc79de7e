"""Stores an editor's upload and runs the catalogue importer on it."""

from collections.abc import Sequence
from pathlib import Path, PurePath, PureWindowsPath
from tempfile import TemporaryDirectory
from uuid import UUID

from apiflask import abort
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from hutline.catalog.errors import RouteFileError
from hutline.catalog.importer import ImportReport, import_route_directory
from hutline.database import db
from hutline.editor.models import ImportFileRow, ImportJobRow
from hutline.editor.schemas import ImportJobStatus

MAX_FILE_NAME_LENGTH = 200


def create_import_job(user_id: UUID, uploads: Sequence[FileStorage]) -> ImportJobRow:
    files: dict[str, ImportFileRow] = {}
    for index, upload in enumerate(uploads):
        # PureWindowsPath splits on both kinds of slash.
        path = PureWindowsPath(upload.filename or "")
        # The importer ignores hidden files, but sanitising would strip their leading dot.
        if path.name.startswith("."):
            continue
        name = sanitize_file_name(path, index)
        if name in files:
            abort(422, f"two files have the ASCII name {name}; rename one")
        files[name] = ImportFileRow(name=name, content=upload.read())
    job = ImportJobRow(user_id=user_id, status=ImportJobStatus.QUEUED, files=list(files.values()))
    db.session.add(job)
    db.session.commit()
    return job


def sanitize_file_name(path: PurePath, index: int) -> str:
    # secure_filename keeps only ASCII, so it would reduce a name in another script to "gpx".
    stem = secure_filename(path.stem) or f"file-{index:03}"
    return secure_filename(stem + path.suffix)[-MAX_FILE_NAME_LENGTH:]


def run_import_job(job_id: UUID) -> None:
    job = db.session.get(ImportJobRow, job_id)
    if job is None or job.status != ImportJobStatus.QUEUED:
        return
    try:
        report = import_files(job.files)
    except RouteFileError as error:
        finish_import_job(job, ImportJobStatus.FAILED, [str(error)])
    except Exception:
        db.session.rollback()
        finish_import_job(job, ImportJobStatus.FAILED, ["internal error; see the worker's log"])
        raise
    else:
        job.route_id = report.route_id
        finish_import_job(job, ImportJobStatus(report.status), report.messages)


def import_files(files: Sequence[ImportFileRow]) -> ImportReport:
    with TemporaryDirectory(prefix="hutline-import-") as directory:
        for file in files:
            Path(directory, file.name).write_bytes(file.content)
        return import_route_directory(Path(directory))


def finish_import_job(job: ImportJobRow, status: ImportJobStatus, messages: list[str]) -> None:
    job.status = status
    job.messages = messages
    job.files = []
    db.session.commit()
