"""Factories for users, sessions, contacts and circles."""

from dataclasses import dataclass
from uuid import uuid4, uuid5

from pydantic import SecretStr

from sawa.models.circles import Circle, CircleMember, CircleRole
from sawa.models.contacts import Contact, ContactState
from sawa.models.sessions import DeviceSession
from sawa.models.users import User, UserRole
from sawa.services.accounts.authentication import encode_session_token
from sawa.services.accounts.profiles import register_user
from tests.fakes import START_TIME

SECRET_KEY = SecretStr("a-secret-key-that-only-the-tests-use")
DEFAULT_DEVICE_NAME = "Phone"


@dataclass
class Family:
    circle: Circle
    parent: User
    adult: User
    child: User


def save_row(session, row):
    session.add(row)
    session.flush()
    return row


def build_device_session(user, device_name=DEFAULT_DEVICE_NAME):
    """The id derives from the arguments, so that a token can be built without a query."""
    return DeviceSession(
        id=uuid5(user.id, device_name),
        user_id=user.id,
        device_name=device_name,
        created_at=START_TIME,
        last_used_at=START_TIME,
    )


def create_device_session(session, user, device_name=DEFAULT_DEVICE_NAME):
    return save_row(session, build_device_session(user, device_name))


def build_auth_headers(user, device_name=DEFAULT_DEVICE_NAME):
    token = encode_session_token(build_device_session(user, device_name), SECRET_KEY)
    return {"Authorization": f"Bearer {token}"}


def create_user(session, display_name="Sami", **fields):
    """Create a user who is signed in on one device."""
    fields.setdefault("email", f"{uuid4().hex}@example.com")
    user = register_user(session, User(display_name=display_name, created_at=START_TIME, **fields))
    create_device_session(session, user)
    return user


def save_contact(session, owner, contact, state):
    row = Contact(owner_id=owner.id, contact_id=contact.id, state=state, created_at=START_TIME)
    return save_row(session, session.merge(row))


def connect_contacts(session, first_user, second_user):
    save_contact(session, first_user, second_user, ContactState.ACCEPTED)
    save_contact(session, second_user, first_user, ContactState.ACCEPTED)


def create_contact(session, user, display_name="Karim", **fields):
    """Create a user who is an accepted contact of `user`."""
    contact = create_user(session, display_name, **fields)
    connect_contacts(session, user, contact)
    return contact


def add_circle_member(session, circle, user, role=CircleRole.ADULT):
    member = CircleMember(circle_id=circle.id, user_id=user.id, role=role, joined_at=START_TIME)
    return save_row(session, member)


def create_circle(session, parent, name="Haddad family"):
    circle = Circle(id=uuid4(), name=name, owner_id=parent.id, created_at=START_TIME)
    save_row(session, circle)
    add_circle_member(session, circle, parent, CircleRole.PARENT)
    return circle


def create_child(session, circle, parent, display_name):
    child = create_user(session, display_name, role=UserRole.CHILD, parent_id=parent.id, email=None)
    add_circle_member(session, circle, child, CircleRole.CHILD)
    return child


def create_family(session):
    parent = create_user(session, "Leila")
    adult = create_user(session, "Omar")
    circle = create_circle(session, parent)
    add_circle_member(session, circle, adult)
    return Family(circle, parent, adult, create_child(session, circle, parent, "Yara"))
