"""Creating an outing, inviting and answering."""

from uuid import uuid4

import pytest

from tests.phones import get_refusal
from tests.sockets import drain_events, drain_notifications, open_socket


def test_organiser_starts_accepted_and_invitee_invited(as_user, user, contact):
    outing = as_user(user).request_outing([contact]).json()

    statuses = {row["user"]["displayName"]: row["status"] for row in outing["participants"]}

    assert statuses == {"Nadia": "accepted", "Karim": "invited"}


def test_replayed_creation_notifies_invitee_once(client, session, as_user, user, contact):
    outing_id = as_user(user).create_outing([contact])

    as_user(user).create_outing([contact], id=outing_id)

    assert drain_notifications(client, session, contact) == [
        {"type": "outing_invitation", "outingId": outing_id, "title": "Picnic", "name": "Nadia"}
    ]


def test_answer_makes_organiser_refetch(client, session, as_user, user, contact):
    outing_id = as_user(user).create_outing([contact])
    with open_socket(client, user) as socket:
        as_user(contact).answer_invitation(outing_id)

        assert "outings" in drain_events(session, socket, user, "resource.changed")[0]["resources"]


def test_accepting_opens_no_share(as_user, contact, outing_id):
    assert get_refusal(as_user(contact).send_fix()) == (409, "share_closed")


def test_answer_can_be_changed(as_user, user, contact, outing_id):
    as_user(contact).answer_invitation(outing_id, is_accepted=False)

    assert as_user(user).get_participant(outing_id, contact)["status"] == "declined"


def test_refused_invitee_creates_no_outing(as_user, user, contact, outsider):
    response = as_user(user).request_outing([contact, outsider])

    assert get_refusal(response) == (403, "invite_not_allowed")
    assert as_user(user).get("/outings").json() == []


def test_circle_policy_refuses_contact(as_user, user, contact):
    as_user(contact).patch("/settings", invitePolicy="circle")

    assert get_refusal(as_user(user).request_outing([contact])) == (403, "invite_not_allowed")


def test_circle_policy_allows_circle_member(as_user, family):
    as_user(family.adult).patch("/settings", invitePolicy="circle")

    assert as_user(family.parent).request_outing([family.adult]).status_code == 200


def test_organiser_invites_more_people(as_user, user, contact):
    outing_id = as_user(user).create_outing()

    as_user(user).invite_users(outing_id, [contact])

    assert [outing["id"] for outing in as_user(contact).get("/outings").json()] == [outing_id]


@pytest.mark.parametrize("hours", [-2, 24 * 400])
def test_start_time_out_of_range_is_refused(as_user, user, hours):
    response = as_user(user).request_outing(startAt=as_user(user).format_time(hours=hours))

    assert get_refusal(response) == (422, "invalid_start_time")


def test_custom_window_under_five_minutes_is_refused(as_user, user):
    share_until = as_user(user).format_time(minutes=64)

    response = as_user(user).request_outing(shareMode="custom", shareUntil=share_until)

    assert response.status_code == 422


def test_id_of_foreign_outing_reveals_nothing(as_user, outsider, outing_id):
    assert get_refusal(as_user(outsider).request_outing(id=outing_id)) == (409, "conflict")


def request_outing_route(phone, method, path):
    body = phone.build_outing_details(id=str(uuid4()), inviteeIds=[], isAccepted=True)
    return phone.client.request(method, path, json=body, headers=phone.headers)


ORGANISER_ROUTES = [("PUT", ""), ("POST", "/invite"), ("POST", "/end")]
PARTICIPANT_ROUTES = [("GET", ""), ("PUT", "/answer"), ("POST", "/arrive")]


@pytest.mark.parametrize(("method", "suffix"), ORGANISER_ROUTES + PARTICIPANT_ROUTES)
def test_route_returns_404_to_outsider(as_user, outsider, outing_id, method, suffix):
    response = request_outing_route(as_user(outsider), method, f"/outings/{outing_id}{suffix}")

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize(("method", "suffix"), ORGANISER_ROUTES)
def test_organiser_route_returns_403_to_participant(as_user, contact, outing_id, method, suffix):
    response = request_outing_route(as_user(contact), method, f"/outings/{outing_id}{suffix}")

    assert get_refusal(response) == (403, "organiser_required")
