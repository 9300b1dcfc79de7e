import flask_migrate
import pytest
from sqlalchemy import select

from hutline.accounts.models import UserRow
from tests.sync.record_factories import (
    build_activity,
    build_plan,
    build_tombstone,
    build_track_chunk,
    edit_record,
)
from tests.sync.test_convergence import generate_batches


def get_storage_bytes(connection):
    return connection.scalar(select(UserRow.storage_bytes))


def list_outcomes(results):
    return [result.get("reason", result["status"]) for result in results]


@pytest.fixture
def activity(app, device, connection, monkeypatch):
    """An activity whose track fills the account exactly."""
    activity = build_activity()
    device.push_records(activity, build_track_chunk(activity, point_count=100))
    monkeypatch.setitem(app.config, "ACCOUNT_STORAGE_BYTES", get_storage_bytes(connection))
    return activity


def test_record_that_does_not_fit_fails_alone(app, device, monkeypatch):
    monkeypatch.setitem(app.config, "ACCOUNT_STORAGE_BYTES", 20_000)
    activity, plan = build_activity(), build_plan()
    chunks = [build_track_chunk(activity, index, point_count=100) for index in range(2)]

    results = device.push_records(activity, *chunks, plan)

    assert list_outcomes(results) == ["applied", "applied", "storageFull", "applied"]
    assert device.pull_records() == [activity, plan, chunks[0]]


def test_full_account_accepts_a_replay_and_an_edit_of_the_same_size(device, activity):
    results = device.push_records(activity) + device.push_records(
        edit_record(activity, name="Day 2")
    )

    assert list_outcomes(results) == ["applied", "applied"]


def test_full_account_returns_the_winner_of_a_larger_stale_version(device, activity):
    results = device.push_records(edit_record(activity, offset_ms=-1, name="A longer name"))

    assert results == [{"status": "stale", "winner": activity}]


def test_deletion_frees_the_space_of_the_track(device, activity):
    device.push_records(build_tombstone(activity))

    assert list_outcomes(device.push_records(build_plan())) == ["applied"]


@pytest.mark.usefixtures("activity")
def test_full_account_accepts_new_tombstones_up_to_the_reserve(device, monkeypatch):
    monkeypatch.setattr("hutline.sync.storage_limit.TOMBSTONE_RESERVE_BYTES", 600)

    results = device.push_records(build_tombstone(build_plan()), build_tombstone(build_plan()))

    assert list_outcomes(results) == ["applied", "storageFull"]


def test_running_total_equals_the_total_that_the_migration_computes(app, device, connection):
    for batch in generate_batches(seed=1):
        device.push_records(*batch)
    running_total = get_storage_bytes(connection)

    with app.app_context():
        flask_migrate.downgrade(revision="0003_version_vectors")
        flask_migrate.upgrade()

    assert get_storage_bytes(connection) == running_total > 0
