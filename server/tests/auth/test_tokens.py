from datetime import timedelta

import jwt
import pytest
from pydantic import SecretStr

from tests.support.clock import advance_clock
from tests.support.responses import get_error
from vanloom.auth.tokens import TokenKind, create_token

UNAUTHORIZED = (401, "unauthorized")


def list_projects(client, token):
    return client.get("/projects", headers={"Authorization": f"Bearer {token}".encode()})


@pytest.mark.parametrize("token", ["", "not-a-token", "a.b.c", "é.é.é"])
def test_rejects_malformed_token(client, token):
    assert get_error(list_projects(client, token)) == UNAUTHORIZED


def test_rejects_expired_token(client, settings, user, time_machine):
    token = create_token(settings, user.id)
    advance_clock(time_machine, days=91)

    assert get_error(list_projects(client, token)) == UNAUTHORIZED


def test_rejects_token_signed_with_another_key(client, settings, user):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})

    assert get_error(list_projects(client, create_token(other_settings, user.id))) == UNAUTHORIZED


def test_rejects_unsigned_token(client, user):
    token = jwt.encode({"sub": user.id, "aud": "app", "exp": 2**32}, None, "none")

    assert get_error(list_projects(client, token)) == UNAUTHORIZED


def test_rejects_token_of_another_audience(client, settings, user):
    token = create_token(settings, user.id, TokenKind("backoffice", timedelta(hours=1)))

    assert get_error(list_projects(client, token)) == UNAUTHORIZED


def test_rejects_token_of_unknown_user(client, settings):
    assert get_error(list_projects(client, create_token(settings, "unknown"))) == UNAUTHORIZED
