"""Formats values for emails and pages."""

from datetime import datetime
from zoneinfo import ZoneInfo

UK_TIME_ZONE = ZoneInfo("Europe/London")


def format_pence(amount_pence: int) -> str:
    pounds, pence = divmod(amount_pence, 100)
    return f"£{pounds:,}.{pence:02d}"


def format_timestamp(timestamp: datetime) -> str:
    local_time = timestamp.astimezone(UK_TIME_ZONE)
    return f"{local_time.day} {local_time:%b %Y, %H:%M}"
