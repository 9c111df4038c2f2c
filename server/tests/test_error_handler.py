from tests.support.responses import get_error


def test_formats_unknown_route(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_formats_unsupported_method(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")
