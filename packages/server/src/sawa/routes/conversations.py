"""The conversation list. Chat is written over the socket."""

from fastapi import APIRouter

from sawa.routes.dependencies import NowDep, SessionDep, UserDep
from sawa.schemas.chat import ConversationId, ConversationResponse
from sawa.schemas.resources import ResourceName
from sawa.services.chat import conversations

router = APIRouter(prefix="/conversations", tags=[ResourceName.CONVERSATIONS])


@router.get("")
def list_conversations(
    session: SessionDep, user: UserDep, now: NowDep
) -> list[ConversationResponse]:
    return conversations.list_conversations(session, user.id, now)


@router.get("/{conversation_id}")
def get_conversation(
    conversation_id: ConversationId, session: SessionDep, user: UserDep
) -> ConversationResponse:
    return conversations.get_conversation(session, user.id, conversation_id)
