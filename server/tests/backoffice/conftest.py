import pytest
from fastapi.testclient import TestClient

from tests.support.back_office import post_form
from tests.support.orders import STAFF_EMAIL, create_staff


@pytest.fixture
def browser(app):
    return TestClient(app, base_url="https://testserver/backoffice")


@pytest.fixture
def staff_browser(browser, database, inbox):
    create_staff(database)
    post_form(browser, "/sign-in", email=STAFF_EMAIL)
    code = inbox.get_latest_code(STAFF_EMAIL)
    post_form(browser, "/verify", email=STAFF_EMAIL, code=code).raise_for_status()
    return browser
