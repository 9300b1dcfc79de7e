import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.sync.record_factories import (
    build_activity,
    build_plan,
    build_plan_status,
    build_record_of_each_type,
    build_stage,
    build_tombstone,
    edit_record,
)

LOW_MUTATION_ID = "7fffffff-0000-4000-8000-000000000000"
HIGH_MUTATION_ID = "a0000000-0000-4000-8000-000000000000"


def test_later_edit_replaces_the_stored_version(device, second_device):
    plan = build_plan()
    edited_plan = edit_record(plan, title="Later")
    device.push_records(plan)

    second_device.push_records(edited_plan)

    assert device.pull_records() == [edited_plan]


def test_earlier_edit_is_stale_and_gets_the_winner(device, second_device):
    plan = build_plan()
    device.push_records(plan)

    results = second_device.push_records(edit_record(plan, offset_ms=-1, title="Earlier"))

    assert results == [{"status": "stale", "winner": plan}]
    assert device.pull_records() == [plan]


@pytest.mark.parametrize(
    "mutation_ids", [(LOW_MUTATION_ID, HIGH_MUTATION_ID), (HIGH_MUTATION_ID, LOW_MUTATION_ID)]
)
def test_greater_mutation_id_breaks_a_tie(device, mutation_ids):
    plan = build_plan()

    for mutation_id in mutation_ids:
        device.push_records({**plan, "mutationId": mutation_id})

    assert device.pull_records()[0]["mutationId"] == HIGH_MUTATION_ID


def test_replay_is_applied_and_changes_nothing(device):
    records = build_record_of_each_type()
    device.push_records(*records)
    cursor = device.pull_page()["cursor"]

    results = device.push_records(*records)

    assert results == [{"status": "applied"}] * 8
    assert device.pull_records(cursor) == []


@pytest.mark.parametrize(
    ("offsets_ms", "expected_statuses"),
    [((1, 2), ["stale", "applied"]), ((2, 1), ["applied", "stale"])],
)
def test_latest_duplicate_in_a_batch_wins(device, offsets_ms, expected_statuses):
    plan = build_plan()
    edits = [edit_record(plan, offset_ms, title=f"Edit {offset_ms}") for offset_ms in offsets_ms]

    results = device.push_records(*edits)

    assert [result["status"] for result in results] == expected_statuses
    assert [record["data"]["title"] for record in device.pull_records()] == ["Edit 2"]


def test_start_on_a_stale_device_keeps_the_booking_from_another(device, second_device):
    booking = {
        "status": "booked",
        "reference": "",
        "date": None,
        "nightCount": 1,
        "poiId": None,
        "stopName": "",
    }
    booked_plan = build_plan(stages=[build_stage(0, 28, booking=booking)])
    active_status = edit_record(build_plan_status(booked_plan), offset_ms=60_000)
    device.push_records(booked_plan)

    second_device.push_records(active_status)

    assert second_device.pull_records() == [booked_plan, active_status]


def test_batch_with_oversized_winners_is_refused_whole(device, monkeypatch):
    monkeypatch.setattr("hutline.sync.results.MAX_WINNER_BYTES", 100)
    plan = build_plan()
    device.push_records(plan)
    records = [build_tombstone(plan, offset_ms=-1), build_activity()]

    response = device.post_batch(records)

    assert response.status_code == 413
    assert device.pull_records() == [plan]


@settings(
    max_examples=15,
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(
    arrival_order=strategies.permutations([0, 1, 2, 3, 0, 3]),
    deleted_indexes=strategies.sets(strategies.integers(0, 3)),
    batch_size=strategies.integers(1, 4),
)
def test_arrival_order_does_not_affect_the_stored_version(
    device, arrival_order, deleted_indexes, batch_size
):
    cursor = device.pull_page()["cursor"]
    plan = build_plan()
    versions = [
        build_tombstone(plan, index)
        if index in deleted_indexes
        else edit_record(plan, index, title=f"Edit {index}")
        for index in range(4)
    ]
    records = [versions[index] for index in arrival_order]

    for start in range(0, len(records), batch_size):
        device.push_records(*records[start : start + batch_size])

    assert device.pull_records(cursor) == [versions[3]]
