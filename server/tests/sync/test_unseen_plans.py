"""A device replaces a plan only after pulling it, so that it can offer that version as a copy."""

import pytest

from tests.sync.record_factories import build_activity, build_plan, build_tombstone, edit_record


@pytest.mark.parametrize("build_version", [edit_record, build_tombstone])
def test_batch_that_replaces_an_unseen_plan_is_refused_whole(device, second_device, build_version):
    cursor = device.pull_page()["cursor"]
    plan = build_plan()
    second_device.push_records(plan)

    response = device.post_batch([build_version(plan), build_activity()], cursor)

    assert (response.status_code, response.json.get("code")) == (409, "pullRequired")
    assert device.pull_records() == [plan]


def test_pulled_plan_is_replaced_despite_other_unseen_changes(device, second_device):
    plan, activity = build_plan(), build_activity()
    second_device.push_records(plan)
    cursor = device.pull_page()["cursor"]
    second_device.push_records(build_plan(), activity)

    response = device.post_batch([edit_record(plan), edit_record(activity)], cursor)

    assert response.json["results"] == [{"status": "applied"}] * 2


def test_replay_needs_no_pull(device):
    cursor = device.pull_page()["cursor"]
    plan = build_plan()
    device.post_batch([plan], cursor)

    assert device.post_batch([plan], cursor).json["results"] == [{"status": "applied"}]


def test_cursor_from_before_a_restore_cannot_push(device, cli_runner):
    plan = build_plan()
    device.push_records(plan)
    cursor = device.pull_page()["cursor"]
    cli_runner.invoke(args=["sync", "reset-cursors"])

    response = device.post_batch([edit_record(plan)], cursor)

    assert (response.status_code, response.json.get("code")) == (400, "invalidCursor")
