from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt

from vanloom.auth.errors import UnauthorizedError
from vanloom.database import get_utc_now
from vanloom.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenKind:
    """The audience keeps a token of one kind from being accepted as another."""

    audience: str
    lifetime: timedelta


@dataclass(frozen=True)
class TokenClaims:
    user_id: str
    expires_at: datetime


ACCESS_TOKEN = TokenKind(audience="app", lifetime=timedelta(days=90))


def create_token(settings: Settings, user_id: str, kind: TokenKind = ACCESS_TOKEN) -> str:
    payload = {"sub": user_id, "aud": kind.audience, "exp": get_utc_now() + kind.lifetime}
    return jwt.encode(payload, _load_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str, kind: TokenKind = ACCESS_TOKEN) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(settings),
            algorithms=[ALGORITHM],
            audience=kind.audience,
            options={"require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(payload["sub"], datetime.fromtimestamp(payload["exp"], UTC))


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)
