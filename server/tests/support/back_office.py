import re
from html import unescape


def get_input_value(response, name):
    return unescape(re.search(rf'name="{name}" value="([^"]*)"', response.text)[1])


def post_form(browser, path, files=None, **fields):
    csrf_token = get_input_value(browser.get("/sign-in"), "csrf_token")
    return browser.post(path, data={"csrf_token": csrf_token, **fields}, files=files)


def list_row_titles(response):
    return re.findall(r'class="row-link"[^>]*>([^<]+)', response.raise_for_status().text)
