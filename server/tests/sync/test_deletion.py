import pytest

from tests.databases import list_non_empty_tables
from tests.sync.record_factories import (
    build_activity,
    build_checklist_item,
    build_custom_route,
    build_plan,
    build_plan_status,
    build_record_of_each_type,
    build_tombstone,
    build_track_chunk,
    edit_record,
)


def test_tombstone_keeps_no_content(device, connection):
    records = build_record_of_each_type()
    tombstones = [build_tombstone(record) for record in records]
    device.push_records(*records)

    device.push_records(*tombstones)

    assert device.pull_records() == tombstones
    assert list_non_empty_tables(connection) == ["device_sessions", "sync_records", "users"]


def test_stale_device_does_not_restore_a_deleted_record(device, second_device):
    plan = build_plan()
    tombstone = build_tombstone(plan)
    device.push_records(tombstone)

    results = second_device.push_records(plan)

    assert results == [{"status": "stale", "winner": tombstone}]


def test_deleting_a_plan_drops_only_its_own_children(device):
    plan, other_plan = build_plan(), build_plan()
    other_item = build_checklist_item(other_plan)
    tombstone = build_tombstone(plan)
    device.push_records(
        plan, other_plan, build_plan_status(plan), build_checklist_item(plan), other_item
    )

    device.push_records(tombstone)

    assert device.pull_records() == [other_plan, other_item, tombstone]


@pytest.mark.parametrize("build_parent", [build_activity, build_custom_route])
def test_deleting_a_track_parent_drops_its_chunks(device, build_parent):
    parent = build_parent()
    tombstone = build_tombstone(parent)
    device.push_records(parent, build_track_chunk(parent, 0), build_track_chunk(parent, 1))

    device.push_records(tombstone)

    assert device.pull_records() == [tombstone]


def test_activity_outlives_its_plan(device):
    plan = build_plan()
    activity = build_activity(planId=plan["id"])
    device.push_records(plan, activity)

    device.push_records(build_tombstone(plan))

    assert device.pull_records()[0] == activity


def test_late_child_is_stale_against_the_parent_tombstone(device):
    plan = build_plan()
    tombstone = build_tombstone(plan)
    device.push_records(tombstone)

    results = device.push_records(edit_record(build_checklist_item(plan), offset_ms=60_000))

    assert results == [{"status": "stale", "winner": tombstone}]
    assert device.pull_records() == [tombstone]


def test_child_is_stale_when_its_batch_deletes_the_parent(device):
    plan = build_plan()
    tombstone = build_tombstone(plan)
    device.push_records(plan)

    results = device.push_records(build_checklist_item(plan), tombstone)

    assert results == [{"status": "stale", "winner": tombstone}, {"status": "applied"}]


def test_later_edit_restores_a_parent_and_accepts_its_children_again(device):
    plan = build_plan()
    item = build_checklist_item(plan)
    restored_plan = edit_record(plan, offset_ms=2)
    device.push_records(plan, item)
    device.push_records(build_tombstone(plan))

    device.push_records(restored_plan, item)

    assert device.pull_records() == [restored_plan, item]


def test_deleted_child_stays_deleted_after_its_parent_is_restored(device):
    plan = build_plan()
    item = build_checklist_item(plan)
    item_tombstone = build_tombstone(item)
    device.push_records(plan, item)
    device.push_records(item_tombstone, build_tombstone(plan))

    results = device.push_records(edit_record(plan, offset_ms=2), item)

    assert results[1] == {"status": "stale", "winner": item_tombstone}


class TestRestoredParents:
    @pytest.fixture
    def deleted_plan(self, device):
        plan = build_plan()
        device.push_records(build_tombstone(plan))
        return plan

    def test_are_reported_once_when_a_later_edit_moves_the_row(self, device, deleted_plan):
        device.push_records(edit_record(deleted_plan, 2), build_activity())
        device.push_records(edit_record(deleted_plan, 3))

        pages = device.pull_pages(limit=1)

        expected_parent = {"type": "plan", "id": deleted_plan["id"]}
        assert [page["restoredParents"] for page in pages] == [[expected_parent], []]

    def test_exclude_a_parent_that_is_deleted_again(self, device, deleted_plan):
        device.push_records(edit_record(deleted_plan, 2))
        device.push_records(build_tombstone(deleted_plan, 3))

        assert device.pull_page()["restoredParents"] == []

    def test_make_the_restoring_device_pull(self, device, deleted_plan):
        cursor = device.pull_page()["cursor"]

        response = device.push_batch([edit_record(deleted_plan, 2)], since=cursor)

        assert response["cursor"] is None


def test_outdated_child_tombstone_is_applied_when_its_batch_deletes_the_parent(device):
    plan = build_plan()
    item = build_checklist_item(plan)
    device.push_records(plan, edit_record(item, offset_ms=2, done=True))

    results = device.push_records(build_tombstone(item), build_tombstone(plan))

    assert results == [{"status": "applied"}] * 2
