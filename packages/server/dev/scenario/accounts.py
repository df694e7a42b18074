"""The scenario's steps for sign-in, the profile, contacts, circles and children."""

import re
from datetime import UTC, datetime
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy import Engine

from dev.scenario.api_client import ApiClient
from sawa.database.engine import open_transaction
from sawa.services.accounts.sign_in_emails import prepare_sign_in_email

PHOTO_SIZE_PIXELS = (512, 512)


def sign_up(visitor: ApiClient, engine: Engine) -> ApiClient:
    challenge_id = uuid4()
    address = f"{challenge_id}@example.com"
    visitor.call_operation("request_sign_in_code", id=challenge_id, email=address, locale="en")
    with open_transaction(engine) as session:
        email = prepare_sign_in_email(session, challenge_id, datetime.now(UTC))
    code = re.findall(r"\d{6}", email.body if email else "")[0]
    return visitor.sign_in_with(
        "sign_in_with_email", challengeId=challenge_id, requestId=uuid4(), code=code
    )


def set_up_profile(user: ApiClient) -> None:
    photo = BytesIO()
    Image.effect_noise(PHOTO_SIZE_PIXELS, sigma=20).convert("RGB").save(photo, "JPEG")
    user.call_operation(
        "update_profile", displayName="Nadia", phone="04 65 71 01 07", countryCode="FR"
    )
    user.call_operation("upload_photo", files={"photo": photo.getvalue()})
    user.call_operation("get_profile")
    user.call_operation("get_photo", user.user_id)
    user.call_operation("delete_photo")
    user.call_operation("update_settings", units="mi")
    user.call_operation("get_settings")


def add_and_block_contact(user: ApiClient, other: ApiClient) -> None:
    code = user.call_operation("issue_invite_code", id=uuid4())["code"]
    other.call_operation("redeem_invite_code", code=code)
    user.call_operation("list_contacts")
    user.call_operation("accept_contact", other.user_id)
    user.call_operation("remove_contact", other.user_id)
    other.call_operation("redeem_invite_code", code=code)
    user.call_operation("block_user", other.user_id, leaveSharedCircles=False)
    user.call_operation("unblock_user", other.user_id)


def approve_only_request(parent: ApiClient) -> None:
    (approval,) = parent.call_operation("list_approvals")
    parent.call_operation("decide_approval", approval["id"], isApproved=True)


def manage_circle(owner: ApiClient, member: ApiClient) -> None:
    circle_id = uuid4()
    owner.call_operation("create_circle", id=circle_id, name="Cousins")
    owner.call_operation("rename_circle", circle_id, name="The cousins")
    code = owner.call_operation("issue_invite_code", id=uuid4(), circleId=circle_id)["code"]
    member.call_operation("redeem_invite_code", code=code)
    approve_only_request(owner)
    member.call_operation("list_circles")
    owner.call_operation("promote_member", circle_id, member.user_id)
    owner.call_operation("remove_member", circle_id, member.user_id)


def manage_child(
    visitor: ApiClient, parent: ApiClient, other_parent: ApiClient, circle_id: UUID
) -> None:
    birth_year = datetime.now(UTC).year - 10
    invite = parent.call_operation(
        "issue_child_code", id=uuid4(), circleId=circle_id, childName="Yara", birthYear=birth_year
    )
    child = visitor.sign_in_with(
        "sign_in_with_child_code", requestId=uuid4(), code=invite["code"], locale="en"
    )
    approve_only_request(parent)
    parent.call_operation("issue_child_device_code", child.user_id, id=uuid4())
    parent.call_operation("revoke_child_sessions", child.user_id)
    parent.call_operation("list_child_contacts", child.user_id)
    parent.call_operation("remove_child_contact", child.user_id, other_parent.user_id)
    parent.call_operation("reassign_child", child.user_id, parentId=other_parent.user_id)
    other_parent.call_operation("delete_child", child.user_id)


def revoke_own_session(user: ApiClient) -> None:
    (device_session,) = user.call_operation("list_sessions")
    user.call_operation("revoke_session", device_session["id"])
