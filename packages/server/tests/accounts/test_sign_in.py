"""Sign-in with an emailed code."""

import re
from uuid import uuid4

import pytest

from sawa.jobs.sign_in_codes import retry_unsent_sign_in_codes
from sawa.models.sessions import SignInChallenge
from sawa.services.accounts.sign_in import ADDRESS_REQUEST_LIMIT, CLIENT_REQUEST_LIMIT
from tests.phones import get_refusal

CHALLENGE_ID = str(uuid4())
WRONG_CODE = "0000000"


def request_code(client, email="name@example.com", challenge_id=CHALLENGE_ID, locale="en"):
    return client.post("/auth/email", json={"id": challenge_id, "email": email, "locale": locale})


def verify_code(client, code, request_id=None):
    body = {"challengeId": CHALLENGE_ID, "requestId": request_id or str(uuid4()), "code": code}
    return client.post("/auth/email/verify", json=body | {"deviceName": "Pixel"})


@pytest.fixture
def receive_code(client, runtime, job_queue, mailer):
    def request_and_read_code(email="name@example.com", locale="en"):
        request_code(client, email, locale=locale).raise_for_status()
        job_queue.run_jobs(runtime)
        return re.search(r"\d{6}", mailer.emails[-1].body).group()

    return request_and_read_code


def test_first_sign_in_creates_account_without_name(client, receive_code):
    token = verify_code(client, receive_code()).json()["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["email"], profile["displayName"]) == ("name@example.com", None)


def test_address_with_spaces_and_capitals_finds_existing_account(client, receive_code, user):
    code = receive_code(f" {user.email.upper()} ")

    assert verify_code(client, code).json()["profile"]["id"] == str(user.id)


def test_code_is_accepted_in_arabic_indic_digits(client, receive_code):
    code = receive_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(client, code).status_code == 200


def test_code_is_accepted_with_separators(client, receive_code):
    code = receive_code()

    assert verify_code(client, f" {code[:3]} - {code[3:]}\n").status_code == 200


def test_email_is_in_requested_language(receive_code, mailer):
    code = receive_code(locale="fr")

    assert mailer.emails[0].subject == f"Votre code Sawa : {code}"


def test_code_is_stored_hashed(session, receive_code):
    receive_code()

    assert session.get(SignInChallenge, CHALLENGE_ID).code_hash.startswith("$argon2")


def test_wrong_code_returns_400(client, receive_code):
    receive_code()

    assert get_refusal(verify_code(client, WRONG_CODE)) == (400, "invalid_code")


def test_any_code_is_refused_before_one_is_generated(client):
    request_code(client)

    assert get_refusal(verify_code(client, "")) == (400, "invalid_code")


def test_correct_code_is_refused_after_five_wrong_attempts(client, receive_code):
    code = receive_code()
    for _ in range(5):
        verify_code(client, WRONG_CODE)

    assert get_refusal(verify_code(client, code)) == (400, "code_expired")


def test_code_expires_after_ten_minutes(client, clock, receive_code):
    code = receive_code()
    clock.advance_time(minutes=10)

    assert get_refusal(verify_code(client, code)) == (400, "code_expired")


def test_code_is_single_use(client, receive_code):
    code = receive_code()
    verify_code(client, code)

    assert get_refusal(verify_code(client, code)) == (400, "code_expired")


def test_replayed_verification_returns_same_session(client, receive_code):
    code, request_id = receive_code(), str(uuid4())
    first_token = verify_code(client, code, request_id).json()["token"]

    assert verify_code(client, code, request_id).json()["token"] == first_token


def test_replay_of_fifth_attempt_succeeds(client, receive_code):
    code, request_id = receive_code(), str(uuid4())
    for _ in range(4):
        verify_code(client, WRONG_CODE)
    verify_code(client, code, request_id).raise_for_status()

    assert verify_code(client, code, request_id).status_code == 200


def test_replayed_code_request_sends_one_email(receive_code, mailer):
    receive_code()
    receive_code()

    assert len(mailer.emails) == 1


def test_periodic_job_sends_code_whose_job_was_lost(client, runtime, mailer):
    request_code(client)

    retry_unsent_sign_in_codes(runtime)

    assert [email.recipient for email in mailer.emails] == ["name@example.com"]


def test_code_is_sent_after_mail_server_recovers(client, runtime, clock, mailer, job_queue):
    mailer.is_available = False
    request_code(client)
    job_queue.run_jobs(runtime)
    mailer.is_available = True
    clock.advance_time(seconds=30)

    retry_unsent_sign_in_codes(runtime)

    assert len(mailer.emails) == 1


def test_requests_are_limited_per_address(client):
    for _ in range(ADDRESS_REQUEST_LIMIT.max_count):
        request_code(client, challenge_id=str(uuid4()))

    assert get_refusal(request_code(client)) == (429, "rate_limited")


def test_requests_are_limited_per_client(client):
    for index in range(CLIENT_REQUEST_LIMIT.max_count):
        request_code(client, f"user{index}@example.com", str(uuid4()))

    assert get_refusal(request_code(client)) == (429, "rate_limited")
