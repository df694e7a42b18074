"""Loads many rows with COPY."""

from collections.abc import Iterable, Sequence

from psycopg import sql
from sqlmodel import Session, SQLModel


def copy_rows(
    session: Session,
    model: type[SQLModel],
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Append `rows` to the table of `model`. Pass an enum as its `name`, and JSON as `Jsonb`."""
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(str(model.__tablename__)), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    session.flush()
    with session.connection().connection.cursor().copy(statement) as copy:
        for row in rows:
            copy.write_row(row)
