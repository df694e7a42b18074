"""Shows the emails that the local inbox has received."""

from fastapi import APIRouter, Request

from dev.inbox import Inbox
from sawa.adapters.mail import Email

router = APIRouter()


@router.get("/emails")
def list_emails(request: Request) -> list[Email]:
    inbox: Inbox = request.app.state.inbox
    return inbox.list_emails()
