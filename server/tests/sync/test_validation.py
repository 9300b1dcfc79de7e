import pytest

from tests.sync.record_factories import (
    build_activity,
    build_checklist_item,
    build_plan,
    build_preferences,
    build_record_of_each_type,
    build_saved_route,
    build_stage,
    build_track_chunk,
    create_id,
    edit_record,
)

PLAN = build_plan()
ACTIVITY = build_activity()
STAGE_ID = create_id()

INVALID_RECORDS_BY_DETAIL = {
    "stages[0].startKm must be 0.0, got 2.0": build_plan(boundary_kms=(2, 28)),
    "stages[1].startKm must be 14.0, got 15.0": build_plan(
        stages=[build_stage(0, 14), build_stage(15, 28)]
    ),
    "stages[1].startKm must be 14.0, got 13.0": build_plan(
        stages=[build_stage(0, 14), build_stage(13, 28)]
    ),
    "stages[1] must be at least 1 km, got 0.5": build_plan(boundary_kms=(0, 27.5, 28)),
    "endKm must be 30.0, got 28.0": build_plan(sectionDistanceKm=30),
    "stage ids must be unique": build_plan(
        stages=[build_stage(0, 14, id=STAGE_ID), build_stage(14, 28, id=STAGE_ID)]
    ),
    "data.stages: List should have at least 1": build_plan(stages=[]),
    "data.stages: List should have at most 400": build_plan(boundary_kms=range(402)),
    "data.title: String should have at most 120": build_plan(title="x" * 121),
    "data.title: text must not contain U+0000": build_plan(title="a\0b"),
    "data.title: Input should be a valid string": build_plan(title="Half an emoji \ud83c"),
    "data.startDate: Input should be a valid date": build_plan(startDate="2026-02-30"),
    "data.text: String should have at least 1": build_checklist_item(PLAN, text=""),
    "data.text: String should have at most 80": build_checklist_item(PLAN, text="x" * 81),
    "data.order: Input should be less than": build_checklist_item(PLAN, order=2**31),
    "data.distanceKm: Input should be a finite": build_activity(distanceKm=float("nan")),
    "data.endedAt: year must be within": build_activity(endedAt="1900-01-01T00:00:00+01:00"),
    "data.startedAt: year must be within": build_activity(startedAt="0001-01-01T00:00:00+14:00"),
    "data.points: List should have at most 1000": build_track_chunk(ACTIVITY, point_count=1001),
    ":1, got ": edit_record(build_track_chunk(ACTIVITY), chunkIndex=1),
    "record: id must be": edit_record(build_saved_route(), routeId=create_id()),
    "id: String should match pattern": {**build_preferences(), "id": "other"},
    "data must be null exactly when": {**PLAN, "deleted": True},
    "exactly when deleted is true": {**PLAN, "data": None},
    "must be a whole millisecond": {**PLAN, "updatedAt": "2026-07-01T08:00:00.0005Z"},
    "updatedAt: Input should have timezone": {**PLAN, "updatedAt": "2026-07-01T08:00:00"},
    "does not match any of the expected tags": {**PLAN, "type": "photo"},
    "record: Input should be a valid dictionary": None,
}


@pytest.mark.parametrize("expected_detail", INVALID_RECORDS_BY_DETAIL)
def test_invalid_record_fails_alone(device, expected_detail):
    valid_record = build_saved_route()

    results = device.push_records(INVALID_RECORDS_BY_DETAIL[expected_detail], valid_record)

    assert [result["status"] for result in results] == ["rejected", "applied"]
    assert results[0]["reason"] == "invalid"
    assert expected_detail in results[0]["detail"]
    assert device.pull_records() == [valid_record]


@pytest.mark.parametrize(
    "value",
    ["\ud83c", "\0", "", 10**400, -(2**63), 1e308, True, [], {}],
    ids=lambda value: ascii(value)[:8],
)
def test_no_field_value_aborts_a_batch(device, value):
    records = []
    for record_index, template in enumerate(build_record_of_each_type()):
        records += [{**template, name: value} for name in template]
        for name in template["data"]:
            siblings = build_record_of_each_type()
            records += [*siblings[:2], edit_record(siblings[record_index], **{name: value})]

    results = device.push_records(*records, PLAN)

    assert results[-1] == {"status": "applied"}
    assert PLAN in device.pull_records()


def test_stage_boundaries_may_be_off_by_one_metre(device):
    plan = build_plan(stages=[build_stage(0, 0.999), build_stage(1, 28.001)])

    assert device.push_records(plan) == [{"status": "applied"}]


def test_child_of_an_unknown_parent_is_rejected(device):
    [result] = device.push_records(build_checklist_item(PLAN))

    assert (result["status"], result["reason"]) == ("rejected", "parentMissing")


def test_child_may_precede_its_parent_in_a_batch(device):
    assert device.push_records(build_checklist_item(PLAN), PLAN) == [{"status": "applied"}] * 2


def test_batch_over_500_records_is_refused(device):
    records = [build_saved_route() for _ in range(501)]

    response = device.client.post("/sync", json={"records": records, "since": None})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["records"])


def test_body_over_8_mb_is_refused(device):
    response = device.client.post("/sync", data=b" " * 8_000_001, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (413, "payloadTooLarge")
