"""Profile photos, apart from the user row that every request loads."""

from uuid import UUID

from sqlmodel import Field, SQLModel


class ProfilePhoto(SQLModel, table=True):
    __tablename__ = "profile_photos"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id", ondelete="CASCADE")
    jpeg: bytes
