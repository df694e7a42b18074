"""Runs random sequences of user actions, and compares every read and event with a model."""

from contextlib import ExitStack
from datetime import timedelta

import hypothesis
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlmodel import select

from sawa.models.shares import Position
from sawa.models.sos import SosEvent
from sawa.services.shares.lifecycle import stop_expired_shares
from tests.factories.users import add_circle_member, connect_contacts, create_circle, create_user
from tests.phones import list_ids
from tests.rows import run_periodic_service
from tests.sharing.visibility_model import ModelOuting, ModelShare, VisibilityModel
from tests.sockets import drain_events, open_socket
from tests.sos_phones import SosPhone

USER_COUNT = 4
CIRCLE_SIZE = 3
# An outing starts in 1 h and closes 12 h after that.
OUTING_LIFETIME = timedelta(hours=13)
SHARE_DURATIONS = {"m15": timedelta(minutes=15), "h1": timedelta(hours=1), "trip": OUTING_LIFETIME}
MACHINE_SETTINGS = hypothesis.settings(
    max_examples=12,
    stateful_step_count=15,
    derandomize=True,
    deadline=None,
    # Shrinking a failure would take longer than the test's timeout.
    phases=[hypothesis.Phase.generate],
)

user_ids = st.runner().flatmap(lambda machine: st.sampled_from(list(machine.phones)))
outings = st.runner().flatmap(lambda machine: st.sampled_from(machine.model.outings))
open_shares = st.runner().flatmap(lambda machine: st.sampled_from(machine.model.open_shares))
share_modes = st.sampled_from(list(SHARE_DURATIONS))
requires_open_share = precondition(lambda machine: machine.model.open_shares)


class PrivacyMachine(RuleBasedStateMachine):
    """Four contacts, three of them in one circle. A refused action leaves the model unchanged."""

    def __init__(self, client, session, runtime):
        super().__init__()
        self.session, self.runtime, self.clock = session, runtime, runtime.clock
        users = [create_user(session) for _ in range(USER_COUNT)]
        self.circle = create_circle(session, users[0])
        for index, user in enumerate(users):
            for earlier_user in users[:index]:
                connect_contacts(session, user, earlier_user)
        for user in users[1:CIRCLE_SIZE]:
            add_circle_member(session, self.circle, user)
        self.model = VisibilityModel(circle_member_ids=set(list_ids(users[:CIRCLE_SIZE])))
        self.users = {str(user.id): user for user in users}
        self.phones = {str(user.id): SosPhone(client, self.clock, user) for user in users}
        self.exit_stack = ExitStack()
        self.sockets = {
            str(user.id): self.exit_stack.enter_context(open_socket(client, user)) for user in users
        }

    def teardown(self):
        self.exit_stack.close()

    def list_users_except(self, excluded_id):
        return [self.users[user_id] for user_id in self.phones if user_id != excluded_id]

    def unlist_cancelled_invitees(self, candidate_ids):
        """The model does not track organisers, whose invitations a block cancels."""
        for outing in self.model.outings:
            for invitee_id in candidate_ids - outing.attendee_ids:
                if self.phones[invitee_id].get(f"/outings/{outing.id}").is_error:
                    outing.listed_ids.discard(invitee_id)

    @initialize(organiser_id=user_ids, excluded_id=user_ids, share_mode=share_modes)
    def start_outing_with_everyone_sharing(self, organiser_id, excluded_id, share_mode):
        self.create_outing(organiser_id, excluded_id=None)
        for user_id in self.phones:
            self.answer_invitation(user_id, self.model.outings[0], is_accepted=True)
            self.start_trip(user_id, self.model.outings[0], excluded_id, share_mode)

    @rule(user_id=user_ids, excluded_id=user_ids)
    def create_outing(self, user_id, excluded_id):
        closes_at = self.clock.get_time() + OUTING_LIFETIME
        outing = ModelOuting(self.phones[user_id].create_outing(), closes_at, {user_id}, {user_id})
        self.model.outings.append(outing)
        for invitee_id in list_ids(self.list_users_except(excluded_id)):
            self.invite_user(user_id, outing, invitee_id)

    @rule(user_id=user_ids, outing=outings, invitee_id=user_ids)
    def invite_user(self, user_id, outing, invitee_id):
        if self.phones[user_id].invite_users(outing.id, [self.users[invitee_id]]).is_success:
            outing.listed_ids.add(invitee_id)

    @rule(user_id=user_ids, outing=outings, is_accepted=st.booleans())
    def answer_invitation(self, user_id, outing, is_accepted):
        if self.phones[user_id].answer_invitation(outing.id, is_accepted).is_error:
            return
        if is_accepted:
            outing.attendee_ids.add(user_id)
        else:
            self.model.remove_attendee(user_id, outing)

    @rule(user_id=user_ids, outing=outings, excluded_id=user_ids, share_mode=share_modes)
    def start_trip(self, user_id, outing, excluded_id, share_mode):
        audience = self.list_users_except(excluded_id)
        response = self.phones[user_id].request_trip(outing.id, audience, shareMode=share_mode)
        if response.is_success:
            audience_ids = self.model.get_eligible_audience_ids(user_id, outing) - {excluded_id}
            ends_at = min(self.clock.get_time() + SHARE_DURATIONS[share_mode], outing.closes_at)
            self.model.close_share_of(user_id, outing)
            self.model.open_shares.append(
                ModelShare(response.json()["id"], user_id, audience_ids, ends_at, outing)
            )

    @requires_open_share
    @rule(share=open_shares, excluded_id=user_ids)
    def change_audience(self, share, excluded_id):
        audience = list_ids(self.list_users_except(excluded_id))
        if self.phones[share.owner_id].patch(f"/shares/{share.id}", audience=audience).is_success:
            eligible_ids = self.model.get_eligible_audience_ids(share.owner_id, share.outing)
            share.audience_ids = eligible_ids - {excluded_id}

    @requires_open_share
    @rule(share=open_shares)
    def stop_share(self, share):
        self.phones[share.owner_id].delete(f"/shares/{share.id}").raise_for_status()
        self.model.open_shares.remove(share)

    @rule(seconds=st.sampled_from([14 * 60, 15 * 60, 60 * 60]))
    def advance_time(self, seconds):
        self.clock.advance_time(seconds=seconds)
        self.model.close_shares(lambda share: share.ends_at <= self.clock.get_time())

    @rule(user_id=user_ids)
    def wait_at_destination(self, user_id):
        self.check_broadcast(user_id, distance_meters=0)
        self.advance_time(seconds=30)
        self.check_broadcast(user_id, distance_meters=0)
        self.model.close_shares(lambda share: share.owner_id == user_id and share.outing)

    @rule(user_id=user_ids, outing=outings)
    def leave_outing(self, user_id, outing):
        self.phones[user_id].post(f"/outings/{outing.id}/leave").raise_for_status()
        outing.listed_ids.discard(user_id)
        self.model.remove_attendee(user_id, outing)

    @rule(user_id=user_ids, outing=outings)
    def end_outing(self, user_id, outing):
        if self.phones[user_id].post(f"/outings/{outing.id}/end").is_success:
            self.model.close_shares(lambda share: share.outing is outing)

    @rule(user_id=user_ids)
    def leave_circle(self, user_id):
        path = f"/circles/{self.circle.id}/members/{user_id}"
        self.phones[user_id].delete(path).raise_for_status()
        self.model.remove_circle_member(user_id)

    @rule(user_id=user_ids, other_id=user_ids)
    def block_user(self, user_id, other_id):
        if self.phones[user_id].put(f"/blocks/{other_id}", leaveSharedCircles=True).is_success:
            self.model.blocks.add((user_id, other_id))
            self.unlist_cancelled_invitees({user_id, other_id})
            if other_id in self.model.get_circle_peer_ids(user_id):
                self.model.remove_circle_member(user_id)

    @rule(user_id=user_ids)
    def start_sos(self, user_id):
        response = self.phones[user_id].request_sos()
        if response.is_success:
            sos = self.model.active_sos_by_sender_id[user_id] = response.json()
            peer_ids = self.model.get_circle_peer_ids(user_id)
            ends_at = self.clock.get_time() + SHARE_DURATIONS["h1"]
            self.model.close_share_of(user_id, outing=None)
            self.model.open_shares.append(ModelShare(sos["shareId"], user_id, peer_ids, ends_at))

    @precondition(lambda machine: machine.model.active_sos_by_sender_id)
    @rule()
    def end_sos(self):
        sender_id, sos = self.model.active_sos_by_sender_id.popitem()
        self.phones[sender_id].end_sos(sos).raise_for_status()
        self.model.close_share_of(sender_id, outing=None)

    @precondition(lambda machine: len(machine.phones) == USER_COUNT)
    @rule(user_id=user_ids)
    def delete_account(self, user_id):
        self.phones.pop(user_id).delete("/me").raise_for_status()
        self.model.close_shares(lambda share: share.owner_id == user_id)
        self.model.active_sos_by_sender_id.pop(user_id, None)
        self.model.remove_circle_member(user_id)
        for outing in self.model.outings:
            self.model.remove_attendee(user_id, outing)

    @invariant()
    def check_visibility(self):
        """Reads and broadcasts come first, since they must be right before the expiry job runs."""
        for user_id in self.phones:
            self.check_reads(user_id)
            self.check_broadcast(user_id)
        run_periodic_service(self.runtime, stop_expired_shares)
        self.check_stored_coordinates()

    def check_reads(self, viewer_id):
        phone = self.phones[viewer_id]
        assert {share["user"]["id"] for share in phone.get("/positions").json()} == {
            owner_id for owner_id in self.users if viewer_id in self.model.get_viewer_ids(owner_id)
        }
        family_ids = self.model.get_circle_peer_ids(viewer_id) | {viewer_id}
        located_ids = {sos["userId"] for sos in phone.list_sos_events() if sos["lat"] is not None}
        assert located_ids == family_ids & self.model.active_sos_by_sender_id.keys()

    def check_broadcast(self, sender_id, **fix):
        self.phones[sender_id].send_fix(**fix)
        assert self.model.get_viewer_ids(sender_id) == {
            user_id
            for user_id in self.phones
            if drain_events(self.session, self.sockets[user_id], self.users[user_id], "position")
        }

    def check_stored_coordinates(self):
        sharer_ids = {share.owner_id for share in self.model.open_shares}
        assert self.find_user_ids(select(Position.user_id)) == sharer_ids
        located_ids = self.find_user_ids(select(SosEvent.user_id).where(SosEvent.lat.is_not(None)))
        assert located_ids == self.model.active_sos_by_sender_id.keys()

    def find_user_ids(self, statement):
        """The database also holds the users of earlier examples."""
        return set(map(str, self.session.exec(statement))) & self.users.keys()


def test_position_is_visible_only_within_audience_and_window(client, session, runtime):
    run_state_machine_as_test(
        lambda: PrivacyMachine(client, session, runtime), settings=MACHINE_SETTINGS
    )
