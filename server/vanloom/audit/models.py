from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vanloom.accounts.models import User
from vanloom.database import Base, get_utc_now


class AuditEntry(Base):
    """One change to an order or a product. `actor_id` is null unless staff made it."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[str | None] = mapped_column(ForeignKey("orders.id"), index=True)
    sku: Mapped[str | None] = mapped_column(index=True)
    action: Mapped[str]
    detail: Mapped[str | None]
    actor_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)

    actor: Mapped[User | None] = relationship(lazy="joined")
