"""The history of a conversation."""

from fastapi import APIRouter

from sawa.routes.dependencies import SessionDep, UserDep
from sawa.schemas.base import Timestamp
from sawa.schemas.chat import ConversationId, MessagePageResponse
from sawa.schemas.resources import ResourceName
from sawa.services.chat import history

router = APIRouter(tags=[ResourceName.MESSAGES])


@router.get("/conversations/{conversation_id}/messages")
def list_messages(
    conversation_id: ConversationId,
    session: SessionDep,
    user: UserDep,
    before: Timestamp | None = None,
) -> MessagePageResponse:
    return history.list_messages(session, user.id, conversation_id, before)
