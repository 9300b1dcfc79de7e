"""Valid records in their wire format. Keyword arguments override fields of `data`."""

from datetime import datetime, timedelta
from itertools import pairwise
from uuid import uuid4

from hutline.schemas import format_timestamp

CREATED_AT = "2026-07-01T08:00:00.000Z"


def create_id():
    return str(uuid4())


def build_record(record_type, data, record_id=None):
    return {
        "type": record_type,
        "id": record_id or create_id(),
        "updatedAt": CREATED_AT,
        "mutationId": create_id(),
        "deleted": False,
        "data": data,
    }


def edit_record(record, offset_ms=1, **fields):
    updated_at = datetime.fromisoformat(record["updatedAt"]) + timedelta(milliseconds=offset_ms)
    return {
        **record,
        "updatedAt": format_timestamp(updated_at),
        "mutationId": create_id(),
        "data": {**record["data"], **fields},
    }


def build_tombstone(record, offset_ms=1):
    return {**edit_record(record, offset_ms), "deleted": True, "data": None}


def build_stage(start_km, end_km, **fields):
    return {
        "id": create_id(),
        "startKm": start_km,
        "endKm": end_km,
        "overnightPoiId": None,
        "note": "",
        "restDayCount": 0,
        "customStopName": None,
        "booking": None,
        **fields,
    }


def build_plan(boundary_kms=(0, 14, 28), **fields):
    data = {
        "routeId": create_id(),
        "title": "Tour du Mont Blanc",
        "startDate": "2026-10-30",
        "maxDailyKm": 20,
        "createdAt": CREATED_AT,
        "isEdited": True,
        "direction": "forward",
        "startPoiId": None,
        "sectionStartKm": 0,
        "sectionDistanceKm": boundary_kms[-1],
        "routeDistanceKm": 164.4,
        "stages": [build_stage(*kms) for kms in pairwise(boundary_kms)],
    }
    version_vector = [{"writerId": create_id(), "updatedAt": CREATED_AT}]
    return build_record("plan", data | fields) | {"versionVector": version_vector}


def build_plan_status(plan, status="active"):
    return build_record("planStatus", {"status": status}, plan["id"])


def build_checklist_item(plan, **fields):
    data = {"planId": plan["id"], "text": "Head torch", "done": False, "order": 0}
    return build_record("checklistItem", data | fields)


def build_activity(**fields):
    data = {
        "planId": None,
        "name": "Day 1",
        "startedAt": CREATED_AT,
        "endedAt": "2026-07-01T15:30:12.345Z",
        "distanceKm": 14.237,
        "movingSec": 19_800,
        "ascentM": 920,
        "pointCount": 2,
    }
    return build_record("activity", data | fields)


def build_poi(route_id, **fields):
    return {
        "id": create_id(),
        "routeId": route_id,
        "type": "hut",
        "name": "Refuge du Lac",
        "lat": 45.9,
        "lon": 6.8,
        "altM": None,
        "routeKm": 12.5,
        "distanceFromLineM": 40,
        "seasonOpen": [6, 7, 8],
        "bookingNote": None,
        **fields,
    }


def build_custom_route(**fields):
    route_id = create_id()
    data = {
        "name": "Lakes traverse",
        "baseRouteId": None,
        "createdAt": CREATED_AT,
        "distanceKm": 25,
        "ascentM": 1200,
        "descentM": 1100,
        "isLoop": False,
        "pointCount": 2,
        "profileM": [1000, 2200, 1100],
        "pois": [build_poi(route_id)],
        "stageEndKms": [12.5, 25],
    }
    return build_record("customRoute", data | fields, route_id)


def build_track_point(index):
    return {
        "t": 1_782_892_800_000 + index * 15_000,
        "lat": 45.9 + index / 90_001,
        "lon": 6.8 + index / 70_001,
        "altM": None if index % 7 == 0 else 1000 + index / 70,
        "accM": 5.5,
        "segmentIndex": index // 25_000,
    }


def build_track_chunk(parent, chunk_index=0, point_count=2):
    start_index = chunk_index * 1000
    data = {
        "parentType": parent["type"],
        "parentId": parent["id"],
        "chunkIndex": chunk_index,
        "points": [build_track_point(start_index + offset) for offset in range(point_count)],
    }
    return build_record("trackChunk", data, f"{parent['id']}:{chunk_index}")


def build_preferences(**fields):
    data = {
        "minDays": 5,
        "maxDays": 8,
        "months": [7],
        "landscapes": ["mountains"],
        "difficulty": ["easy", "moderate"],
        "maxRemoteness": 3,
        "fitness": "medium",
        "units": "metric",
    }
    return build_record("preferences", data | fields, "preferences")


def build_saved_route():
    route_id = create_id()
    return build_record("savedRoute", {"routeId": route_id}, route_id)


def build_record_of_each_type():
    """Return parents first, which is the order that a pull returns them in."""
    plan, activity = build_plan(), build_activity()
    return [
        plan,
        activity,
        build_custom_route(),
        build_preferences(),
        build_saved_route(),
        build_plan_status(plan),
        build_checklist_item(plan),
        build_track_chunk(activity),
    ]
