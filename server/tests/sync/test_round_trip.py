import pytest

from tests.sync.record_factories import (
    build_activity,
    build_checklist_item,
    build_custom_route,
    build_plan,
    build_record_of_each_type,
    build_stage,
    build_track_chunk,
    create_id,
    edit_record,
)


def test_every_record_type_reaches_a_second_device_unchanged(device, second_device):
    records = build_record_of_each_type()

    results = device.push_records(*records)

    assert results == [{"status": "applied"}] * 8
    assert second_device.pull_records() == records


def test_stage_keeps_its_booking_note_and_rest_days(device):
    booking = {
        "status": "booked",
        "reference": "A-17",
        "date": "2026-10-30",
        "nightCount": 3,
        "poiId": create_id(),
        "stopName": "Rifugio Elena",
    }
    stage = build_stage(
        0,
        28,
        booking=booking,
        note="Dinner at 19:00",
        restDayCount=2,
        customStopName="Bivouac",
        overnightPoiId=create_id(),
    )
    plan = build_plan(stages=[stage])

    device.push_records(plan)

    assert device.pull_records() == [plan]


@pytest.mark.parametrize(
    "text",
    ['l\'Aiguille "Verte"; -- 100%', "C:\\u0000\\n", "山小屋 🏔️", " a\r\nb ", "null", "{1,2}"],
)
def test_text_is_stored_verbatim(device, text):
    plan = build_plan(title=text, stages=[build_stage(0, 28, note=text)])
    records = [plan, build_custom_route(name=text), build_checklist_item(plan, text=text)]

    device.push_records(*records)

    assert device.pull_records() == records


def test_edit_replaces_all_stages(device):
    plan = build_plan(boundary_kms=(0, 10, 20, 28))
    device.push_records(plan)
    last_stage_id = plan["data"]["stages"][2]["id"]
    edited_plan = edit_record(plan, stages=[build_stage(0, 28, id=last_stage_id)])

    device.push_records(edited_plan)

    assert device.pull_records() == [edited_plan]


def test_activity_of_60000_points_restores_whole(device, second_device):
    activity = build_activity(pointCount=60_000)
    chunks = [build_track_chunk(activity, index, point_count=1000) for index in range(60)]
    device.push_records(activity)
    for index in range(0, 60, 2):
        device.push_records(*chunks[index : index + 2])

    assert second_device.pull_records() == [activity, *chunks]


def test_merged_checklist_may_exceed_100_items(device):
    plan = build_plan()
    items = [build_checklist_item(plan, order=order) for order in range(120)]

    device.push_records(plan, *items)

    assert len(device.pull_records()) == 121
