"""The routes behind the preview's panel and the e2e tests."""

from datetime import timedelta

import pytest

from dev.clock import AdjustableClock
from dev.seed.database import seed_database
from dev.seed.people import CHILD, PEOPLE
from sawa.adapters.mail import Email
from sawa.models.shares import Position
from tests.rows import count_rows, run_periodic_service


def get_as(client, sign_in_response, path):
    headers = {"Authorization": f"Bearer {sign_in_response.json()['token']}"}
    return client.get(path, headers=headers).raise_for_status().json()


@pytest.fixture
def seeded_client(client, runtime):
    run_periodic_service(runtime, seed_database)
    return client


def test_seeding_twice_lists_each_login_once(seeded_client, runtime):
    run_periodic_service(runtime, seed_database)

    names = [user["displayName"] for user in seeded_client.get("/dev/users").json()]

    assert names == [person.display_name for person in PEOPLE]


def test_seeded_child_signs_in_without_approval(seeded_client):
    sign_in = seeded_client.post("/dev/sessions", json={"userId": str(CHILD.id)})

    assert get_as(seeded_client, sign_in, "/me")["status"] == "active"


def test_created_user_is_signed_in(client):
    sign_in = client.post("/dev/users", json={"displayName": "Nadia"})

    assert get_as(client, sign_in, "/me")["displayName"] == "Nadia"


def test_connected_users_are_contacts(client, as_user, user, outsider):
    client.post("/dev/contacts", json={"userIds": [str(user.id), str(outsider.id)]})

    assert as_user(outsider).list_contact_names() == ["Nadia"]


def test_created_circle_has_members_of_each_role(client, user, outsider):
    members = {"parentIds": [str(user.id)], "adultIds": [str(outsider.id)]}
    circle_id = client.post("/dev/circles", json=members).json()["id"]

    sign_in = client.post("/dev/children", json={"circleId": circle_id, "displayName": "Yara"})

    (circle,) = get_as(client, sign_in, "/circles")
    assert [member["role"] for member in circle["members"]] == ["parent", "adult", "child"]


def test_emails_are_listed_newest_first(client, smtp_mailer):
    for subject in ("First", "Second"):
        smtp_mailer.send_email(Email("leila@example.com", subject, "Hello"))

    assert [email["subject"] for email in client.get("/dev/emails").json()] == ["Second", "First"]


def test_advancing_clock_runs_deadline_jobs(client, session, as_user, user, outing_id):
    as_user(user).start_trip(outing_id, shareMode="m15")
    as_user(user).send_fix().raise_for_status()

    client.post("/dev/clock", json={"seconds": 15 * 60})

    assert count_rows(session, Position) == 0


def test_clocks_on_one_file_share_offset(tmp_path):
    api_clock, worker_clock = (AdjustableClock(tmp_path / "offset") for _ in range(2))
    start_time = worker_clock.get_time()

    api_clock.advance_time(timedelta(hours=1))

    assert worker_clock.get_time() >= start_time + timedelta(hours=1)
