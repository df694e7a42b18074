"""Fixed-window counters behind the rate limits."""

from datetime import datetime

from sqlmodel import Field, SQLModel


class RateCounter(SQLModel, table=True):
    __tablename__ = "rate_counters"

    key: str = Field(primary_key=True)
    request_count: int
    resets_at: datetime = Field(index=True)
