from datetime import datetime
from uuid import uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vanloom.database import Base, get_utc_now


class User(Base):
    """Orders refer to the row, so deleting the account erases `email` and keeps the rest."""

    __tablename__ = "users"
    __table_args__ = (
        # An address can open a new account while its deleted one waits for orders to close.
        Index(
            "uq_users_active_email",
            "email",
            unique=True,
            postgresql_where=text("NOT deletion_requested"),
        ),
        Index(
            "ix_users_pending_erasure",
            "id",
            postgresql_where=text("deletion_requested AND email IS NOT NULL"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    email: Mapped[str | None]
    is_staff: Mapped[bool] = mapped_column(default=False)
    deletion_requested: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now)
