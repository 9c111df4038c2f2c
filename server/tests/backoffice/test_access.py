import pytest

from tests.support.back_office import post_form
from tests.support.html import get_input_value
from tests.support.orders import STAFF_EMAIL
from tests.support.sign_in import build_wrong_code
from tests.support.users import create_user
from vanloom.auth.tokens import create_token
from vanloom.backoffice import sign_in
from vanloom.backoffice.app import ROUTERS
from vanloom.backoffice.cookies import SESSION_COOKIE

SIGN_IN_PATH = "/backoffice/sign-in"
STAFF_ROUTERS = [router for router in ROUTERS if router is not sign_in.router]


def list_paths(routers, method):
    return [
        route.path.format(order_id="order-1", sku="sku-1")
        for router in routers
        for route in router.routes
        if method in route.methods
    ]


@pytest.mark.parametrize("path", list_paths(STAFF_ROUTERS, "GET"))
def test_page_needs_a_staff_session(browser, path):
    assert browser.get(path).url.path == SIGN_IN_PATH


@pytest.mark.parametrize("path", list_paths(STAFF_ROUTERS, "POST"))
def test_change_needs_a_staff_session(browser, path):
    assert post_form(browser, path).url.path == SIGN_IN_PATH


@pytest.mark.parametrize("path", list_paths(ROUTERS, "POST"))
def test_change_needs_a_csrf_token(staff_browser, path):
    assert staff_browser.post(path).status_code == 403


def test_refuses_the_csrf_token_of_an_ended_session(staff_browser):
    csrf_token = get_input_value(staff_browser.get("/orders"), "csrf_token")
    post_form(staff_browser, "/sign-out")

    assert staff_browser.post("/sign-in", data={"csrf_token": csrf_token}).status_code == 403


def test_emailed_code_opens_the_order_queue(staff_browser):
    assert staff_browser.get("/").url.path == "/backoffice/orders"


def test_cookies_are_hidden_from_scripts_and_plain_http(staff_browser):
    flags = {
        (cookie.secure, cookie.has_nonstandard_attr("HttpOnly"))
        for cookie in staff_browser.cookies.jar
    }

    assert flags == {(True, True)}


def test_signing_out_ends_the_session(staff_browser):
    post_form(staff_browser, "/sign-out")

    assert staff_browser.get("/orders").url.path == SIGN_IN_PATH


def test_revoking_the_role_ends_the_session(staff_browser, database):
    create_user(database, STAFF_EMAIL, is_staff=False)

    assert staff_browser.get("/orders").url.path == SIGN_IN_PATH


def test_correct_code_does_not_admit_a_customer(browser, inbox, user):
    post_form(browser, "/sign-in", email=user.email)

    response = post_form(
        browser, "/verify", email=user.email, code=inbox.get_latest_code(user.email)
    )

    assert "doesn’t have staff access" in response.text
    assert SESSION_COOKIE not in browser.cookies


def test_app_token_is_not_a_staff_session(browser, database, settings):
    staff = create_user(database, STAFF_EMAIL, is_staff=True)
    browser.cookies[SESSION_COOKIE] = create_token(settings, staff.id)

    assert browser.get("/orders").url.path == SIGN_IN_PATH


def test_invalid_address_stays_in_the_form(browser):
    response = post_form(browser, "/sign-in", email="not an address")

    assert (response.status_code, get_input_value(response, "email")) == (422, "not an address")


def test_fifth_wrong_code_locks_the_address(browser, inbox):
    post_form(browser, "/sign-in", email=STAFF_EMAIL)
    wrong_code = build_wrong_code(inbox.get_latest_code(STAFF_EMAIL))

    responses = [
        post_form(browser, "/verify", email=STAFF_EMAIL, code=wrong_code) for _ in range(5)
    ]

    assert "That code isn’t right" in responses[3].text
    assert "Too many wrong codes" in responses[4].text
