"""Uses one conversation as one user's phone does, over its socket and HTTP."""

from uuid import uuid4

from tests.sockets import drain_events, receive_event


def build_direct_id(first_user, second_user):
    return "_".join(["direct", *sorted([str(first_user.id), str(second_user.id)])])


def build_send_event(conversation_id, text="Hello", **fields):
    event = {"type": "message.send", "id": str(uuid4()), "conversationId": conversation_id}
    return event | {"text": text} | fields


def get_confirmed_id(event):
    return event["message"]["id"] if event["type"] == "message" else event.get("eventId")


def get_refusal_code(reply):
    return reply["error"]["code"]


class Thread:
    def __init__(self, session, phone, socket, user, conversation_id):
        self.session = session
        self.phone = phone
        self.socket = socket
        self.user = user
        self.id = conversation_id

    def send_event(self, event_type, **fields):
        """Return the server's confirmation or refusal."""
        event = {"type": event_type, "id": str(uuid4()), "conversationId": self.id} | fields
        self.socket.send_json(event)
        replies = iter(self.socket.receive_json, None)
        return next(reply for reply in replies if get_confirmed_id(reply) == event["id"])

    def request_message(self, text="Hello", **fields):
        return self.send_event("message.send", text=text, **fields)

    def send_message(self, text="Hello", **fields):
        """Return the stored message."""
        return self.request_message(text, **fields)["message"]

    def add_reaction(self, message, emoji="👍"):
        return self.send_event("reaction.add", messageId=message["id"], emoji=emoji)

    def remove_reaction(self, message, emoji="👍"):
        return self.send_event("reaction.remove", messageId=message["id"], emoji=emoji)

    def mark_read(self, message):
        return self.send_event("conversation.read", readUntil=message["sentAt"])

    def send_typing(self):
        """Return once the server has handled the event, which has no confirmation."""
        self.socket.send_json({"type": "typing", "conversationId": self.id})
        self.socket.send_json({"type": "ping"})
        receive_event(self.socket, "pong")

    def drain_events(self, event_type=None):
        return drain_events(self.session, self.socket, self.user, event_type)

    def drain_texts(self):
        return [event["message"]["text"] for event in self.drain_events("message")]

    def request_page(self, **params):
        return self.phone.get(f"/conversations/{self.id}/messages", **params)

    def get_page(self, **params):
        return self.request_page(**params).raise_for_status().json()

    def list_texts(self):
        """Return the texts of the newest page, oldest first."""
        return [message["text"] for message in reversed(self.get_page()["messages"])]

    def get_last_reactions(self):
        return self.get_page()["messages"][0]["reactions"]

    def request_conversation(self):
        return self.phone.get(f"/conversations/{self.id}")

    def get_conversation(self):
        return self.request_conversation().raise_for_status().json()
