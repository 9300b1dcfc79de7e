import pytest

from hutline.notices import notify_catalog_changed, socketio
from tests.devices import post_login
from tests.sync.record_factories import build_plan


def connect_socket(app, device):
    return socketio.test_client(app, auth={"token": device.token})


def list_events(socket):
    return [message["name"] for message in socket.get_received()]


@pytest.mark.parametrize("auth", [None, {}, {"token": 7}, {"token": "not-a-token"}])
def test_connection_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_connection_with_a_revoked_token_is_refused(app, device):
    device.client.post("/auth/logout")

    assert not connect_socket(app, device).is_connected()


def test_push_notifies_only_the_other_devices_of_the_user(
    app, device, second_device, other_user_device
):
    sockets = [connect_socket(app, each) for each in (device, second_device, other_user_device)]

    device.push_records(build_plan())

    assert [list_events(socket) for socket in sockets] == [[], ["recordsChanged"], []]


def test_push_from_the_only_device_notifies_nobody(app, device, other_user_device):
    sockets = [connect_socket(app, each) for each in (device, other_user_device)]

    device.push_records(build_plan())

    assert [list_events(socket) for socket in sockets] == [[], []]


def test_push_publishes_once_and_holds_no_database_connection(client, device, engine, monkeypatch):
    post_login(client)
    post_login(client)
    connection_counts = []

    def record_connection_count(_event, **_options):
        connection_counts.append(engine.pool.checkedout())

    monkeypatch.setattr(socketio, "emit", record_connection_count)

    device.push_records(build_plan())

    assert connection_counts == [0]


def test_replay_sends_no_notice(app, device, second_device):
    plan = build_plan()
    device.push_records(plan)
    socket = connect_socket(app, second_device)

    device.push_records(plan)

    assert list_events(socket) == []


def test_open_socket_gets_no_notice_after_logout(app, device, second_device):
    socket = connect_socket(app, second_device)
    second_device.client.post("/auth/logout")

    device.push_records(build_plan())

    assert list_events(socket) == []


def test_catalog_change_notifies_every_device(app, device, other_user_device):
    sockets = [connect_socket(app, each) for each in (device, other_user_device)]

    notify_catalog_changed()

    assert [list_events(socket) for socket in sockets] == [["catalogChanged"]] * 2
