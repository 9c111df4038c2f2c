from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Mapped, mapped_column

from vanloom.database import Base


class Project(Base):
    """A row with `deleted_at` is a tombstone, whose document and plan are empty."""

    __tablename__ = "projects"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    version: Mapped[int]
    mutation_id: Mapped[str | None]
    # The device's time of the edit, which breaks ties between equal versions.
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    # Uploaded whole on every save and never queried by key, so JSON is cheaper than JSONB.
    document: Mapped[dict[str, Any]] = mapped_column(JSON)
    sizing: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    cables: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    cart_lines: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)

    # Derived from paid orders. A change to these leaves `version` as it is.
    schematic_unlocked: Mapped[bool] = mapped_column(default=False)
    ordered_lines: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    ordered_cables: Mapped[list[dict[str, Any]]] = mapped_column(default=list)

    @property
    def name(self) -> str:
        return str(self.document["name"])
