"""Storage, delivery, confirmation and withdrawal of notifications."""

import pytest
from sqlmodel import select

from sawa.models.notifications import Notification
from sawa.schemas.contacts import ContactRequestedNotification
from sawa.services.notifications.delivery import (
    delete_finished_notifications,
    notify_users,
    withdraw_notifications,
)
from tests.factories.users import build_auth_headers, create_device_session
from tests.fakes import START_TIME
from tests.sockets import drain_notifications, open_socket


def send_notification(session, recipient, actor):
    content = ContactRequestedNotification(user_id=actor.id, name=actor.display_name)
    notify_users(
        session, [recipient.id], content, actor_id=actor.id, subject_id=actor.id, now=START_TIME
    )
    return session.exec(select(Notification.id)).one()


def confirm_notification(client, user, notification_id):
    client.post(
        "/notifications/confirm",
        json={"notificationIds": [str(notification_id)]},
        headers=build_auth_headers(user),
    ).raise_for_status()


@pytest.fixture
def notification_id(session, user, outsider):
    return send_notification(session, user, outsider)


def test_connected_device_receives_notification_immediately(client, session, user, outsider):
    with open_socket(client, user) as socket:
        send_notification(session, user, outsider)

        assert socket.receive_json()["notification"]["content"]["name"] == "Victor"


@pytest.mark.usefixtures("notification_id")
def test_unconfirmed_notification_is_delivered_on_connect(client, session, user):
    assert [content["name"] for content in drain_notifications(client, session, user)] == ["Victor"]


def test_confirmed_notification_is_not_delivered_again(client, session, user, notification_id):
    confirm_notification(client, user, notification_id)

    assert drain_notifications(client, session, user) == []


def test_confirmation_applies_to_one_device(client, session, user, notification_id):
    create_device_session(session, user, "Tablet")

    confirm_notification(client, user, notification_id)

    assert len(drain_notifications(client, session, user, "Tablet")) == 1


def test_other_user_cannot_confirm_notification(client, session, user, outsider, notification_id):
    confirm_notification(client, outsider, notification_id)
    delete_finished_notifications(session, START_TIME)

    assert len(drain_notifications(client, session, user)) == 1


@pytest.mark.usefixtures("notification_id")
def test_expired_notification_is_not_delivered(client, session, clock, user):
    clock.advance_time(days=8)

    assert drain_notifications(client, session, user) == []


@pytest.mark.usefixtures("notification_id")
def test_withdrawn_notification_is_not_delivered(client, session, user, outsider):
    withdraw_notifications(session, "contact_requested", outsider.id)

    assert drain_notifications(client, session, user) == []


def test_purge_deletes_notification_that_all_devices_confirmed(
    client, session, user, notification_id
):
    confirm_notification(client, user, notification_id)

    delete_finished_notifications(session, START_TIME)

    assert session.exec(select(Notification.id)).all() == []


def test_purge_keeps_notification_for_unconfirmed_device(client, session, user, notification_id):
    create_device_session(session, user, "Tablet")
    confirm_notification(client, user, notification_id)

    delete_finished_notifications(session, START_TIME)

    assert session.exec(select(Notification.id)).all() == [notification_id]
