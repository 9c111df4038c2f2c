from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from vanloom.database import Base


class Product(Base):
    """The stored form of a `CatalogueItem`."""

    __tablename__ = "products"
    __table_args__ = (CheckConstraint("stock >= 0", name="stock_not_negative"),)

    sku: Mapped[str] = mapped_column(primary_key=True)

    # Every seeding rewrites these.
    category: Mapped[str]
    name: Mapped[str]
    kit_only: Mapped[bool]
    details: Mapped[dict[str, Any]]
    is_active: Mapped[bool]

    # Seeding sets these once; afterwards they belong to staff.
    unit_price_pence: Mapped[int]
    bulk_tiers: Mapped[list[dict[str, Any]]]
    stock: Mapped[int]
    is_price_verified: Mapped[bool]
    image_key: Mapped[str | None]


class CatalogueRevision(Base):
    """One row. A trigger replaces `revision` in each transaction that writes to `products`."""

    __tablename__ = "catalogue_revision"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[UUID]
