"""Runs every step of the scenario. It signs members out, so a family can run it only once."""

from pydantic import SecretStr
from sqlalchemy import Engine
from sqlmodel import select

from dev.population import Family
from dev.scenario import accounts, circle_activity, trips
from dev.scenario.api_client import ApiClient, RequestSender
from sawa.database.engine import open_transaction
from sawa.models.notifications import Notification


def confirm_notifications(user: ApiClient, engine: Engine) -> None:
    with open_transaction(engine) as session:
        ids = session.exec(select(Notification.id).filter_by(user_id=user.user_id)).all()
    user.call_operation("confirm_notifications", notificationIds=ids)


def run_scenario(
    send_request: RequestSender, engine: Engine, secret_key: SecretStr, family: Family
) -> None:
    parent, driver, rider, grandparent, relative = (
        ApiClient(send_request, member.build_auth_headers(secret_key), str(member.id))
        for member in family.members
    )
    # Sign-in is rate limited by the client's address, which a proxy reports in this header.
    visitor = ApiClient(send_request, {"X-Forwarded-For": f"2001:db8:{family.circle_id.hex[:4]}::"})

    new_user = accounts.sign_up(visitor, engine)
    accounts.set_up_profile(new_user)
    accounts.add_and_block_contact(parent, new_user)
    accounts.manage_circle(new_user, relative)
    accounts.manage_child(visitor, parent, grandparent, family.circle_id)

    outing_id = trips.plan_outing(parent, driver, rider)
    trips.drive_to_outing(driver, parent, outing_id)
    trips.ride_to_outing(rider, parent, outing_id)
    parent.call_operation("end_outing", outing_id)
    trips.walk_to_saved_destination(rider, parent)

    circle_activity.read_chat(parent, family.conversation_id)
    circle_activity.run_errands(grandparent, driver, family.circle_id)
    circle_activity.send_sos(grandparent, parent)
    circle_activity.check_sos_delivery(grandparent, parent)
    confirm_notifications(parent, engine)

    accounts.revoke_own_session(driver)
    rider.call_operation("sign_out")
    relative.call_operation("delete_account")
