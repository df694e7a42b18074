"""The display name, the phone number and the settings."""

import pytest

from tests.factories.users import create_contact
from tests.phones import get_refusal


@pytest.mark.parametrize("name", ["", "   ", "\u200b", "x" * 41, "Two\nlines", "Nul\x00"])
def test_unusable_display_name_is_refused(as_user, user, name):
    assert get_refusal(as_user(user).patch("/me", displayName=name)) == (422, "invalid_input")


@pytest.mark.parametrize("name", ["<b>Sam</b>", "{{count}}", "ليلى حداد", "😀" * 40])
def test_display_name_is_stored_as_typed(as_user, user, name):
    as_user(user).patch("/me", displayName=name)

    assert as_user(user).get("/me").json()["displayName"] == name


@pytest.mark.parametrize(
    "typed_number",
    [
        "06 12 34 56 78",
        "+33 (0)6-12-34-56-78",
        "0033612345678",
        "٠٦١٢٣٤٥٦٧٨",
        "\u202a06\xa012345678\u202c",
    ],
)
def test_phone_number_is_stored_in_international_form(as_user, user, typed_number):
    response = as_user(user).patch("/me", phone=typed_number, countryCode="FR")

    assert response.json()["phone"] == "+33612345678"


def test_incomplete_phone_number_is_refused(as_user, user):
    response = as_user(user).patch("/me", phone="0612", countryCode="FR")

    assert get_refusal(response) == (422, "invalid_phone")


def test_empty_phone_number_removes_stored_one(as_user, user):
    as_user(user).patch("/me", phone="+33612345678")

    assert as_user(user).patch("/me", phone="").json()["phone"] is None


def test_contact_sees_phone_number(as_user, user, contact):
    as_user(user).patch("/me", phone="+33612345678")

    assert as_user(contact).get("/contacts").json()["accepted"][0]["phone"] == "+33612345678"


def test_outing_peer_does_not_see_phone_number(session, as_user, user, contact):
    peer = create_contact(session, user, "Hana", phone="+33612345678")
    outing_id = as_user(user).create_outing([contact, peer])

    assert as_user(contact).get_participant(outing_id, peer)["user"]["phone"] is None


def test_settings_update_changes_only_given_fields(as_user, user):
    default_settings = as_user(user).get("/settings").json()

    as_user(user).patch("/settings", voiceAlerts=False)

    assert as_user(user).get("/settings").json() == default_settings | {"voiceAlerts": False}
