import pytest
from sqlalchemy import insert, select

from tests.support.catalogue import FUSE_SKU, update_product
from tests.support.orders import (
    build_line,
    create_pending_order,
    list_orders,
    post_cancel,
    post_order,
)
from tests.support.projects import put_project
from tests.support.responses import get_error
from vanloom.orders.models import Order


@pytest.fixture
def hundred_pending_orders(buyer, database):
    put_project(buyer, "other-project")
    create_pending_order(buyer, projectId="other-project")
    columns = [column for column in Order.__table__.columns if column.server_default is None]
    with database.begin() as session:
        row = session.execute(select(*columns)).mappings().one()
        copies = [{**row, "id": str(index), "project_id": str(index)} for index in range(99)]
        session.execute(insert(Order), copies)


@pytest.mark.parametrize("lines", [[build_line(qty=999)], [build_line()] * 300])
def test_accepts_lines_at_the_limit(buyer, lines):
    assert post_order(buyer, lines=lines).status_code == 201


@pytest.mark.parametrize(
    ("lines", "expected_limit"),
    [
        ([build_line(qty=0)], "equal to 1"),
        ([build_line(qty=1000)], "999"),
        ([build_line(qty=500)] * 2, "999"),
        ([build_line(qty=10**12)], "999"),
        ([build_line()] * 301, "300"),
        ([build_line()] * 20_000, "300"),
    ],
)
def test_names_the_exceeded_limit(buyer, lines, expected_limit):
    response = post_order(buyer, lines=lines)

    assert response.status_code == 422
    assert expected_limit in response.json()["message"]


def test_stores_a_total_beyond_32_bits(buyer, database):
    update_product(database, FUSE_SKU, unit_price_pence=10_000_000, bulk_tiers=[])

    order = create_pending_order(buyer, lines=[build_line(qty=999)])

    assert order["totalPence"] == 9_990_000_000


@pytest.mark.usefixtures("hundred_pending_orders")
class TestHundredPendingOrders:
    def test_refuses_another_order(self, buyer):
        assert get_error(post_order(buyer)) == (422, "pending_order_limit_reached")

    def test_accepts_another_order_once_one_is_cancelled(self, buyer):
        post_cancel(buyer, list_orders(buyer)[0])

        assert post_order(buyer).status_code == 201

    def test_lists_them_all_by_default(self, buyer):
        assert len(list_orders(buyer)) == 100
