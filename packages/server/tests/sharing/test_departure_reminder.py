"""The calls of DepartureReminder, whose origin is neither stored, logged nor sent to anyone."""

import logging
from uuid import uuid4

import pytest
from sqlmodel import SQLModel

from sawa.models.regions import Region
from tests.factories.points import build_point
from tests.factories.users import save_row
from tests.phones import DESTINATION
from tests.sockets import drain_events, open_socket

ORIGIN = {"lat": 36.0123457, "lng": 10.0}


@pytest.fixture(params=["/travel-times", "/itineraries"])
def send_origin(request, session, as_user, user, outing_id):
    bounds = {"south": 35, "west": 9, "north": 37, "east": 11, "center_lat": 36, "center_lng": 10}
    save_row(session, Region(id=uuid4(), time_zone="Africa/Tunis", **bounds))
    body = {"origin": ORIGIN, "destination": build_point(DESTINATION)}
    return lambda: as_user(user).post(request.param, **body).raise_for_status()


def test_origin_is_in_no_table(session, send_origin):
    send_origin()

    rows = [session.exec(table.select()).all() for table in SQLModel.metadata.sorted_tables]
    assert str(ORIGIN["lat"]) not in str([list(map(tuple, table_rows)) for table_rows in rows])


def test_origin_is_not_logged(caplog, send_origin):
    with caplog.at_level(logging.INFO):
        send_origin()

    assert caplog.records
    assert str(ORIGIN["lat"]) not in str([vars(record) for record in caplog.records])


def test_other_attendee_receives_no_event(client, session, contact, send_origin):
    with open_socket(client, contact) as socket:
        drain_events(session, socket, contact)
        send_origin()

        assert drain_events(session, socket, contact) == []


def test_other_attendee_sees_unchanged_card(as_user, contact, outing_id, send_origin):
    expected_outing = as_user(contact).get_outing(outing_id)

    send_origin()

    assert as_user(contact).get_outing(outing_id) == expected_outing
