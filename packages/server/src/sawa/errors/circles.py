"""Refusals that concern contacts, circles and children."""

from sawa.errors.base import BadRequestError, ConflictError, ForbiddenError


class OwnCodeError(BadRequestError):
    code = "own_code"


class ChildRestrictedError(ForbiddenError):
    code = "child_restricted"


class ParentRequiredError(ForbiddenError):
    code = "parent_required"


class ChildrenRemainError(ConflictError):
    code = "children_remain"


class CircleMemberBlockError(ConflictError):
    code = "circle_member_block"


class CircleJoinRefusedError(ConflictError):
    code = "circle_join_refused"
