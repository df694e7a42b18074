"""Which vehicle leads a convoy."""

import pytest


@pytest.fixture
def convoy_id(clock, as_user, user, contact):
    """`user` organises it, and `contact` is already driving."""
    convoy_id = as_user(user).create_outing([contact], kind="convoy")
    as_user(contact).answer_invitation(convoy_id)
    as_user(contact).start_trip(convoy_id)
    clock.advance_time(minutes=1)
    return convoy_id


def test_driving_organiser_leads(as_user, user, convoy_id):
    as_user(user).start_trip(convoy_id)

    assert as_user(user).get_outing(convoy_id)["leadId"] == str(user.id)


def test_first_driver_leads_when_organiser_walks(as_user, user, contact, convoy_id):
    as_user(user).start_trip(convoy_id, travelMode="walk")

    assert as_user(user).get_outing(convoy_id)["leadId"] == str(contact.id)
