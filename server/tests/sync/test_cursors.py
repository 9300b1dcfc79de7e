from tests.sync.record_factories import (
    build_activity,
    build_custom_route,
    build_plan,
    build_poi,
    build_saved_route,
    build_track_chunk,
    create_id,
    edit_record,
)


def test_pull_returns_only_changes_after_the_cursor(device):
    device.push_records(build_plan())
    cursor = device.pull_page()["cursor"]
    activity = build_activity(name="Older than the plan")
    activity = edit_record(activity, offset_ms=-60_000)

    device.push_records(activity)

    assert device.pull_records(cursor) == [activity]


def test_empty_poll_keeps_the_cursor(device):
    device.push_records(build_plan())
    cursor = device.pull_page()["cursor"]

    assert device.pull_page(cursor) == {
        "records": [],
        "restoredParents": [],
        "cursor": cursor,
        "hasMore": False,
    }


def test_page_holds_at_most_500_records(device):
    device.push_records(*(build_saved_route() for _ in range(500)))
    device.push_records(build_saved_route())

    assert [len(page["records"]) for page in device.pull_pages()] == [500, 1]


def test_page_is_bounded_by_bytes(device):
    activity = build_activity()
    device.push_records(activity, *(build_track_chunk(activity, index, 1000) for index in range(9)))

    assert [len(page["records"]) for page in device.pull_pages()] == [5, 4, 1]


def test_record_larger_than_a_page_is_sent_alone(device):
    pois = [build_poi(create_id(), bookingNote="x" * 1000) for _ in range(600)]
    device.push_records(build_plan(), build_custom_route(pois=pois), build_activity())

    assert [len(page["records"]) for page in device.pull_pages()] == [1, 1, 1]


def test_push_advances_the_cursor_of_an_up_to_date_device(device):
    cursor = device.pull_page()["cursor"]

    response = device.push_batch([build_plan()], since=cursor)

    assert response["cursor"] == device.pull_page()["cursor"]


def test_push_returns_no_cursor_when_another_device_has_written(device, second_device):
    cursor = device.pull_page()["cursor"]
    second_device.push_records(build_activity())

    assert device.push_batch([build_plan()], since=cursor)["cursor"] is None


def get_pull_error(device, cursor):
    response = device.client.get("/sync", query_string={"since": cursor})
    return response.status_code, response.json["code"]


def test_malformed_cursor_is_refused(device):
    assert get_pull_error(device, "2026-07-01T08:00:00Z") == (400, "invalidCursor")


def test_cursor_of_another_user_is_refused(device, other_user_device):
    cursor = other_user_device.pull_page()["cursor"]

    assert get_pull_error(device, cursor) == (400, "invalidCursor")


def test_cursor_ahead_of_the_server_is_refused(device):
    cursor = device.pull_page()["cursor"] + "7"

    assert get_pull_error(device, cursor) == (400, "invalidCursor")


def test_reset_cursors_command_invalidates_cursors_and_keeps_records(device, cli_runner):
    plan = build_plan()
    device.push_records(plan)
    cursor = device.pull_page()["cursor"]

    cli_runner.invoke(args=["sync", "reset-cursors"])

    assert get_pull_error(device, cursor) == (400, "invalidCursor")
    assert device.pull_records() == [plan]
