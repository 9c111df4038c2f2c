from sqlalchemy import func, select

from vanloom.database import Base


def count_rows(database, model):
    with database.begin() as session:
        return session.scalar(select(func.count()).select_from(model))


def dump_stored_text(database):
    """Return every text and JSON value of every table."""
    with database.begin() as session:
        rows = [
            row for table in Base.metadata.sorted_tables for row in session.execute(select(table))
        ]
    return " ".join(
        str(value) for row in rows for value in row if isinstance(value, str | dict | list)
    )
