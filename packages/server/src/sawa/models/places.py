"""The searchable places, streets and addresses of the region."""

from enum import StrEnum, auto

from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Column, Field, Index, SQLModel, Text, text


class PlaceCategory(StrEnum):
    LOCALITY = auto()
    STREET = auto()
    ADDRESS = auto()
    FOOD = auto()
    SHOP = auto()
    EDUCATION = auto()
    HEALTH = auto()
    WORSHIP = auto()
    PARK = auto()
    SPORT = auto()
    CULTURE = auto()
    LODGING = auto()
    TRANSPORT = auto()
    OTHER = auto()


class Place(SQLModel, table=True):
    __tablename__ = "places"
    __table_args__ = (
        # Addresses are found by house number: a word such as "road" matches most of them.
        Index(
            "ix_places_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_where=text("house_number IS NULL"),
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: int = Field(primary_key=True)
    category: PlaceCategory
    lat: float
    lng: float
    # Both are keyed by locale.
    names: dict[str, str] = Field(sa_type=JSONB)
    addresses: dict[str, str] = Field(sa_type=JSONB)
    # Normalised: each name; then every name with the address and the kind of place.
    search_names: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    search_text: str
    # Set for the ADDRESS category only.
    house_number: str | None = Field(index=True)


class PlacePoint(SQLModel, table=True):
    """A point that a place covers. A street or an area has many."""

    __tablename__ = "place_points"

    lat: float = Field(primary_key=True)
    lng: float = Field(primary_key=True)
    place_id: int = Field(primary_key=True, foreign_key="places.id", index=True)
