from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from vanloom.database import Base


class SignInChallenge(Base):
    """One row per address, so that `failed_attempt_count` carries over to a new code."""

    __tablename__ = "sign_in_challenges"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime]
