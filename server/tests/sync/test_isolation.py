import pytest

from tests.sync.record_factories import (
    build_activity,
    build_checklist_item,
    build_record_of_each_type,
    build_stage,
    build_tombstone,
    edit_record,
)


@pytest.fixture
def records(device):
    records = build_record_of_each_type()
    device.push_records(*records)
    return records


def test_other_user_pulls_only_their_own_records(records, other_user_device):
    activity = build_activity()
    other_user_device.push_records(activity)

    assert other_user_device.pull_records() == [activity]


def test_other_user_cannot_overwrite_records_with_the_same_ids(device, records, other_user_device):
    changes = {"title": "Other", "name": "Other", "text": "Other", "stages": [build_stage(0, 28)]}

    results = other_user_device.push_records(
        *(edit_record(record, **changes) for record in records)
    )

    assert results == [{"status": "applied"}] * 8
    assert device.pull_records() == records


def test_other_user_cannot_delete_records_with_the_same_ids(device, records, other_user_device):
    other_user_device.push_records(*(build_tombstone(record) for record in records))

    assert device.pull_records() == records


def test_other_user_cannot_read_records_as_conflict_winners(records, other_user_device):
    results = other_user_device.push_records(*(edit_record(record, -1) for record in records))

    assert results == [{"status": "applied"}] * 8


def test_other_user_cannot_attach_a_child(records, other_user_device):
    [result] = other_user_device.push_records(build_checklist_item(records[0]))

    assert result["reason"] == "parentMissing"
