from datetime import datetime
from typing import Any
from uuid import uuid4

from sqlalchemy import (
    BigInteger,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vanloom.accounts.models import User
from vanloom.database import Base, get_utc_now
from vanloom.kits.schemas import KitOption
from vanloom.orders.address import Address
from vanloom.orders.schemas import FailureReason, OrderStatus

NUMBER_PREFIX = "VL-"
FIRST_NUMBER = 10001
# The postcode and tracking reference are indexed with and without their spaces.
SEARCH_VECTOR_SQL = """to_tsvector('simple', regexp_replace(
    coalesce(address ->> 'recipientName', '') || ' ' ||
    coalesce(address ->> 'postcode', '') || ' ' ||
    replace(coalesce(address ->> 'postcode', ''), ' ', '') || ' ' ||
    coalesce(tracking_ref, '') || ' ' ||
    replace(coalesce(tracking_ref, ''), ' ', ''),
    '[[:punct:]]', ' ', 'g'))"""


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index(
            "uq_orders_pending_project",
            "user_id",
            "project_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(
            "ix_orders_unsettled_refund",
            "refund_started_at",
            postgresql_where=text("refund_started_at IS NOT NULL AND refunded_at IS NULL"),
        ),
        Index(None, "user_id", "number"),
        Index(None, "status", "number"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    number: Mapped[int] = mapped_column(Identity(start=FIRST_NUMBER), unique=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # No foreign key: an order outlives its project.
    project_id: Mapped[str]
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str | None]

    # A snapshot, which later edits to the project or the catalogue leave as it is.
    project_name: Mapped[str]
    lines: Mapped[list[dict[str, Any]]]
    kit_option: Mapped[KitOption] = mapped_column(Text)
    kit: Mapped[dict[str, Any]] = mapped_column(deferred=True)
    kit_cable_count: Mapped[int]
    kit_pence: Mapped[int] = mapped_column(BigInteger)
    total_pence: Mapped[int] = mapped_column(BigInteger)
    # Null once the account is erased.
    address: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    status: Mapped[OrderStatus] = mapped_column(Text, default=OrderStatus.PENDING)
    failure_reason: Mapped[FailureReason | None] = mapped_column(Text)
    payment_url: Mapped[str | None]
    payment_ref: Mapped[str | None]
    tracking_ref: Mapped[str | None]

    # Each is committed before its gateway call, so that an interrupted call can be repeated.
    charge_started_at: Mapped[datetime | None]
    refund_started_at: Mapped[datetime | None]

    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
    paid_at: Mapped[datetime | None]
    failed_at: Mapped[datetime | None]
    shipped_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    refunded_at: Mapped[datetime | None]

    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )

    user: Mapped[User] = relationship()

    @property
    def display_number(self) -> str:
        return f"{NUMBER_PREFIX}{self.number}"

    @property
    def display_status(self) -> str:
        return "refunding" if self.is_refunding else self.status

    @property
    def address_lines(self) -> list[str]:
        return Address(**self.address).list_lines() if self.address else []

    @property
    def is_awaiting_card(self) -> bool:
        return self.status == OrderStatus.PENDING and self.charge_started_at is None

    @property
    def is_charging(self) -> bool:
        return self.status == OrderStatus.PENDING and self.charge_started_at is not None

    @property
    def is_refunding(self) -> bool:
        return self.refund_started_at is not None and self.refunded_at is None
