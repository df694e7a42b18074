"""The Haddad family, their friends, and how they are related."""

from dataclasses import dataclass
from datetime import datetime
from uuid import NAMESPACE_DNS, UUID, uuid5

from sqlmodel import Session

from dev.accounts import connect_contacts, create_family_circle, register_child
from sawa.models.users import Locale, User, UserStatus
from sawa.schemas.circles import CircleCreateRequest
from sawa.services.accounts.profiles import register_user

CHILD_AGE_YEARS = 12


def derive_seed_id(name: str) -> UUID:
    return uuid5(NAMESPACE_DNS, f"{name}.example.com")


@dataclass(frozen=True)
class Person:
    display_name: str
    email: str | None
    # From the range that France reserves for fiction.
    phone: str
    locale: Locale = Locale.EN

    @property
    def id(self) -> UUID:
        return derive_seed_id(self.display_name)

    def build_user(self, now: datetime) -> User:
        return User(id=self.id, **vars(self), created_at=now)


MOTHER = Person("Leila Haddad", "leila@example.com", "+33465710101")
FATHER = Person("Omar Haddad", "omar@example.com", "+33465710102")
CHILD = Person("Yara", None, "+33465710103")
GRANDMOTHER = Person("فاطمة", "fatima@example.com", "+33465710104", Locale.AR)
FRIENDS = [
    Person("Camille Moreau", "camille@example.com", "+33465710105", Locale.FR),
    Person("Sam Okafor", "sam@example.com", "+33465710106"),
]
PEOPLE = [MOTHER, FATHER, CHILD, GRANDMOTHER, *FRIENDS]
FAMILY_CIRCLE = CircleCreateRequest(id=derive_seed_id("circle"), name="Haddad family")


def seed_people(session: Session, now: datetime) -> None:
    for adult in (MOTHER, FATHER, GRANDMOTHER, *FRIENDS):
        register_user(session, adult.build_user(now))
    create_family_circle(session, FAMILY_CIRCLE, [MOTHER.id, FATHER.id], [GRANDMOTHER.id], now)
    child = CHILD.build_user(now)
    child.birth_year = now.year - CHILD_AGE_YEARS
    register_child(session, FAMILY_CIRCLE.id, child, now)
    for parent in (MOTHER, FATHER):
        connect_contacts(session, [parent.id, *(friend.id for friend in FRIENDS)], now)


def list_seeded_users(session: Session) -> list[User]:
    users = (session.get(User, person.id) for person in PEOPLE)
    return [user for user in users if user and user.status != UserStatus.DELETED]
