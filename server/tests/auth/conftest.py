import pytest

from tests.support.sign_in import receive_code


@pytest.fixture
def client(anonymous_client):
    return anonymous_client


@pytest.fixture
def code(client, inbox):
    return receive_code(client, inbox)
