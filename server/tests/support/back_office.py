from tests.support.html import get_input_value


def post_form(browser, path, files=None, **fields):
    csrf_token = get_input_value(browser.get("/sign-in"), "csrf_token")
    return browser.post(path, data={"csrf_token": csrf_token, **fields}, files=files)
