from unittest.mock import Mock

import pytest

from vanloom.payments.settings import load_gateway


def test_loads_no_gateway_when_the_variable_is_empty(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAY", "")

    assert load_gateway() is None


def test_calls_the_named_factory(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAY", "unittest.mock:Mock")

    assert isinstance(load_gateway(), Mock)


def test_exits_with_the_variable_name_when_the_factory_is_missing(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAY", "vanloom.payments.missing:create_gateway")

    with pytest.raises(SystemExit, match="PAYMENT_GATEWAY"):
        load_gateway()
