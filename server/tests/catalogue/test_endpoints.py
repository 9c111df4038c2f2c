import psycopg
import pytest

from tests.support.catalogue import FUSE_SKU, fetch_item

pytestmark = pytest.mark.usefixtures("catalogue")


def test_returns_304_for_the_current_etag(anonymous_client):
    etag = anonymous_client.get("/catalogue").headers["ETag"]

    response = anonymous_client.get("/catalogue", headers={"If-None-Match": etag})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


def test_serves_a_change_that_another_process_made(anonymous_client, database_url):
    etag = anonymous_client.get("/catalogue").headers["ETag"]
    with psycopg.connect(database_url) as connection:
        connection.execute("UPDATE products SET stock = 7 WHERE sku = %s", [FUSE_SKU])

    anonymous_client.headers["If-None-Match"] = etag

    assert fetch_item(anonymous_client, FUSE_SKU)["stock"] == 7


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_compresses_only_for_a_client_that_accepts_gzip(anonymous_client, accepted, expected):
    response = anonymous_client.get("/catalogue", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["items"]


def test_returns_404_for_a_missing_image(anonymous_client):
    assert anonymous_client.get(f"/catalogue/images/{'0' * 64}.webp").status_code == 404


def test_serves_no_stored_file_other_than_an_image(anonymous_client, storage):
    storage.write_file("notes.txt", b"private", "text/plain")

    assert anonymous_client.get("/catalogue/images/notes.txt").status_code == 422
