from datetime import datetime

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from vanloom.database import Base, get_utc_now


class OutboxEmail(Base):
    """An unsent email. The row is deleted once it is sent or `expires_at` has passed."""

    __tablename__ = "outbox_emails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_utc_now, index=True)
