from tests.support.catalogue import FUSE_SKU
from tests.support.projects import PROJECT_ID, PROJECT_URL, put_project
from tests.support.users import create_user
from vanloom.orders import fulfilment
from vanloom.orders.models import Order
from vanloom.payments.gateway import PaymentGatewayError

TRACKING_REF = "AB 1234 5678 9GB"
STAFF_EMAIL = "staff@example.com"


def build_address(**overrides):
    return {
        "recipientName": "Sam Taylor",
        "line1": "12 Harbour Road",
        "city": "Bristol",
        "postcode": "BS1 4RN",
        "country": "GB",
    } | overrides


def build_line(sku=FUSE_SKU, qty=1):
    return {"sku": sku, "qty": qty}


def build_order_request(**overrides):
    return {
        "projectId": PROJECT_ID,
        "lines": [build_line()],
        "kitOption": "none",
        "address": build_address(),
    } | overrides


def post_quote(client, **overrides):
    return client.post("/orders/quote", json=build_order_request(**overrides))


def post_order(client, *, idempotency_key=None, **overrides):
    """`expectedTotalPence` defaults to the quoted total."""
    body = build_order_request(**overrides)
    if "expectedTotalPence" not in body:
        body["expectedTotalPence"] = post_quote(client, **overrides).json().get("totalPence", 0)
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.post("/orders", json=body, headers=headers)


def create_pending_order(client, **overrides):
    return post_order(client, **overrides).raise_for_status().json()


def create_authorised_order(client, gateway, **overrides):
    """Create a pending order whose card has been entered."""
    order = create_pending_order(client, **overrides)
    gateway.submit_card(order["id"])
    return order


def create_paid_order(client, gateway, **overrides):
    order = create_authorised_order(client, gateway, **overrides)
    return post_charge(client, order).raise_for_status().json()


def post_charge(client, order):
    return client.post(f"/orders/{order['id']}/charge")


def post_cancel(client, order):
    return client.post(f"/orders/{order['id']}/cancel")


def fetch_order(client, order):
    return client.get(f"/orders/{order['id']}").json()


def list_orders(client, **parameters):
    return client.get("/orders", params=parameters).json()["items"]


def get_stored_order(database, order):
    with database.begin() as session:
        return session.get_one(Order, order["id"])


def replace_cables(client, *cables):
    version = client.get(PROJECT_URL).json()["version"]
    put_project(client, cables=cables, baseVersion=version, version=version + 1).raise_for_status()


def ship_order(database, order):
    staff_id = create_staff(database).id
    with database.begin() as session:
        fulfilment.ship_order(session, order["id"], TRACKING_REF, staff_id)


def deliver_order(database, order):
    staff_id = create_staff(database).id
    with database.begin() as session:
        fulfilment.deliver_order(session, order["id"], staff_id)


def start_refund(database, order):
    return fulfilment.start_refund(database, order["id"], "Unwanted", create_staff(database).id)


def refund_order(database, gateway, order):
    fulfilment.complete_refund(database, gateway, start_refund(database, order))


def create_staff(database):
    return create_user(database, STAFF_EMAIL, is_staff=True)


def run_after_next_call(gateway, method_name, callback):
    """Run `callback` once: after the gateway has acted, and before its caller has the result."""
    method = getattr(gateway, method_name)

    def call_then_run_callback(*arguments):
        setattr(gateway, method_name, method)
        result = method(*arguments)
        callback()
        return result

    setattr(gateway, method_name, call_then_run_callback)


def raise_timeout():
    raise PaymentGatewayError("timed out")


def raise_crash():
    raise RuntimeError("process crashed")
