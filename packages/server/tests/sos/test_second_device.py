"""A user has one position, so only one of their devices shares at a time."""

import pytest

from tests.factories.users import create_device_session
from tests.phones import get_refusal


@pytest.fixture
def phone(as_user, family):
    return as_user(family.parent)


@pytest.fixture
def tablet(session, as_user, family):
    create_device_session(session, family.parent, "Tablet")
    return as_user(family.parent, "Tablet")


def test_trip_stops_the_share_of_another_device(phone, tablet):
    tablet.start_trip(tablet.create_outing())

    phone.start_trip(phone.create_outing())

    assert get_refusal(tablet.send_fix()) == (409, "share_closed")


def test_sos_stops_the_share_of_another_device(phone, tablet):
    tablet.start_trip(tablet.create_outing())

    phone.start_sos()

    assert get_refusal(tablet.send_fix()) == (409, "share_closed")


def test_trip_is_refused_while_another_device_shares_for_an_sos(phone, tablet):
    phone.start_sos()

    response = tablet.request_trip(tablet.create_outing())

    assert get_refusal(response) == (409, "sos_on_other_device")
