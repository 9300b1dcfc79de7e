"""Maps records' data to tables and back.

Plans, checklist items and activities have tables whose columns are named like their fields.
The other types are stored whole, in `sync_records.document`.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from hutline.sync.headers import RecordHeader
from hutline.sync.models import ActivityRow, ChecklistItemRow, PlanRow, PlanStageRow, SyncRecordRow
from hutline.sync.plan_schemas import PlanData
from hutline.sync.record_schemas import RecordKey, SyncRecord, record_adapter
from hutline.sync.sql import matches_any, upsert_rows

# Plans come first because checklist items reference them.
MODEL_BY_RECORD_TYPE: dict[str, type[PlanRow | ChecklistItemRow | ActivityRow]] = {
    "plan": PlanRow,
    "checklistItem": ChecklistItemRow,
    "activity": ActivityRow,
}

Fields = dict[str, Any]


def write_content(session: Session, user_id: UUID, records: Sequence[SyncRecord]) -> None:
    """Write the data of the live records that have a table, and delete that of tombstones."""
    for record_type, model in MODEL_BY_RECORD_TYPE.items():
        typed_records = [record for record in records if record.type == record_type]
        if deleted_ids := [record.id for record in typed_records if record.deleted]:
            session.execute(
                delete(model).where(model.user_id == user_id, matches_any(model.id, deleted_ids))
            )
        rows = [
            {"user_id": user_id, "id": record.id, **record.data.model_dump(exclude={"stages"})}
            for record in typed_records
            if record.data
        ]
        upsert_rows(session, model, rows)

    if plans := {
        record.id: record.data for record in records if record.type == "plan" and record.data
    }:
        replace_stages(session, user_id, plans)


def replace_stages(session: Session, user_id: UUID, plans: Mapping[str, PlanData]) -> None:
    session.execute(
        delete(PlanStageRow).where(
            PlanStageRow.user_id == user_id, matches_any(PlanStageRow.plan_id, plans)
        )
    )
    rows = [
        {"user_id": user_id, "plan_id": plan_id, "order": order, **stage.model_dump()}
        for plan_id, plan in plans.items()
        for order, stage in enumerate(plan.stages)
    ]
    upsert_rows(session, PlanStageRow, rows)


def read_records(
    session: Session, user_id: UUID, headers: Sequence[RecordHeader]
) -> list[SyncRecord]:
    """Return the whole record of each header, in the same order."""
    live_ids_by_type = defaultdict(list)
    for header in headers:
        if not header.deleted:
            live_ids_by_type[header.type].append(header.id)
    data_by_key = {
        RecordKey(record_type, record_id): data
        for record_type, record_ids in live_ids_by_type.items()
        for record_id, data in read_data(session, user_id, record_type, record_ids).items()
    }
    return [
        record_adapter.validate_python({**header._asdict(), "data": data_by_key.get(header.key)})
        for header in headers
    ]


def read_data(
    session: Session, user_id: UUID, record_type: str, record_ids: Sequence[str]
) -> dict[str, Fields]:
    model = MODEL_BY_RECORD_TYPE.get(record_type)
    if model is None:
        return read_documents(session, user_id, record_type, record_ids)
    query = select(model.__table__).where(
        model.user_id == user_id, matches_any(model.id, record_ids)
    )
    data_by_id = {str(row.id): row._asdict() for row in session.execute(query).all()}
    if model is PlanRow:
        attach_stages(session, user_id, data_by_id)
    return data_by_id


def read_documents(
    session: Session, user_id: UUID, record_type: str, record_ids: Sequence[str]
) -> dict[str, Fields]:
    query = select(SyncRecordRow.id, SyncRecordRow.document).where(
        SyncRecordRow.user_id == user_id,
        SyncRecordRow.type == record_type,
        matches_any(SyncRecordRow.id, record_ids),
    )
    return {row.id: from_json(row.document) for row in session.execute(query).all()}


def attach_stages(session: Session, user_id: UUID, plans: Mapping[str, Fields]) -> None:
    query = (
        select(PlanStageRow.__table__)
        .where(PlanStageRow.user_id == user_id, matches_any(PlanStageRow.plan_id, plans))
        .order_by(PlanStageRow.order)
    )
    for row in session.execute(query).all():
        plans[str(row.plan_id)].setdefault("stages", []).append(row._asdict())
