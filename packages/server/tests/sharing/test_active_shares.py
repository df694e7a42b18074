"""The calls of ActiveSharesScreen: listing one's own shares and changing their audience."""

from tests.phones import list_ids
from tests.sockets import drain_events, open_socket


def test_owner_lists_share_with_audience_names(as_user, user, share):
    (own_share,) = as_user(user).get("/shares").json()

    assert [viewer["displayName"] for viewer in own_share["audienceUsers"]] == ["Karim"]


def test_viewer_cannot_list_share(as_user, contact, share):
    assert as_user(contact).get("/shares").json() == []


def test_removed_viewer_receives_no_further_position(
    client, session, clock, as_user, user, contact, share
):
    with open_socket(client, contact) as socket:
        drain_events(session, socket, contact)
        as_user(user).patch(f"/shares/{share['id']}", audience=[])
        clock.advance_time(seconds=5)
        as_user(user).send_fix().raise_for_status()

        assert drain_events(session, socket, contact, "position") == []


def test_owner_cannot_add_outsider_to_audience(as_user, user, outsider, share):
    as_user(user).patch(f"/shares/{share['id']}", audience=list_ids([outsider])).raise_for_status()

    assert as_user(outsider).get("/positions").json() == []


def test_parent_cannot_join_audience_of_child(as_user, family):
    child = as_user(family.child)
    share = child.start_trip(child.create_outing(), [family.adult])

    response = as_user(family.parent).patch(
        f"/shares/{share['id']}", audience=list_ids([family.parent])
    )

    assert response.status_code == 404


def test_extension_keeps_audience(as_user, user, contact, share):
    owner = as_user(user)

    response = owner.patch(f"/shares/{share['id']}", endsAt=owner.format_time(hours=2))

    assert response.json()["audience"] == list_ids([contact])
