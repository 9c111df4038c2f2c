import hashlib
import hmac

from vanloom.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """HMAC, because an unkeyed hash of a six-digit code or an IP address is easy to reverse."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), hashlib.sha256).hexdigest()
