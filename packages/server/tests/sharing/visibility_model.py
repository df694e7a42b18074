"""Who may see whose position, restated with sets. It shares no code with the server."""

from dataclasses import dataclass, field
from datetime import datetime


@dataclass
class ModelOuting:
    id: str
    closes_at: datetime
    listed_ids: set
    attendee_ids: set


@dataclass
class ModelShare:
    id: str
    owner_id: str
    audience_ids: set
    ends_at: datetime
    # None for the share of an SOS.
    outing: ModelOuting | None = None


@dataclass
class VisibilityModel:
    circle_member_ids: set
    outings: list = field(default_factory=list)
    open_shares: list = field(default_factory=list)
    # (blocker id, blocked id) pairs.
    blocks: set = field(default_factory=set)
    active_sos_by_sender_id: dict = field(default_factory=dict)

    def get_circle_peer_ids(self, user_id):
        return self.circle_member_ids - {user_id} if user_id in self.circle_member_ids else set()

    def get_eligible_audience_ids(self, owner_id, outing):
        return (outing.listed_ids | self.get_circle_peer_ids(owner_id)) - {owner_id}

    def get_viewer_ids(self, owner_id):
        return {
            viewer_id
            for share in self.open_shares
            for viewer_id in share.audience_ids
            if share.owner_id == owner_id and self._can_view(viewer_id, share)
        }

    def close_shares(self, is_closed):
        self.open_shares = [share for share in self.open_shares if not is_closed(share)]

    def close_share_of(self, owner_id, outing):
        self.close_shares(lambda share: share.owner_id == owner_id and share.outing is outing)

    def remove_attendee(self, user_id, outing):
        outing.attendee_ids.discard(user_id)
        self.close_share_of(user_id, outing)

    def remove_circle_member(self, user_id):
        former_peer_ids = self.get_circle_peer_ids(user_id)
        self.circle_member_ids.discard(user_id)
        for share in self.open_shares:
            if share.owner_id == user_id:
                share.audience_ids -= former_peer_ids
            elif share.owner_id in former_peer_ids:
                share.audience_ids.discard(user_id)

    def _can_view(self, viewer_id, share):
        is_attendee = share.outing is not None and viewer_id in share.outing.attendee_ids
        is_circle_peer = viewer_id in self.get_circle_peer_ids(share.owner_id)
        pairs = {(viewer_id, share.owner_id), (share.owner_id, viewer_id)}
        return (is_attendee or is_circle_peer) and self.blocks.isdisjoint(pairs)
