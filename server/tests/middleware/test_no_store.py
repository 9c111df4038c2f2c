import pytest


@pytest.mark.parametrize(
    ("url", "expected"),
    [
        ("/orders", "no-store"),
        ("/projects", "no-store"),
        ("/catalogue", "no-cache"),
        ("/backoffice/static/base.css", None),
    ],
)
def test_allows_caching_of_public_responses_only(client, url, expected):
    assert client.get(url).raise_for_status().headers.get("Cache-Control") == expected
