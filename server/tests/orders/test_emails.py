from tests.support.inbox import get_body
from tests.support.orders import (
    TRACKING_REF,
    build_address,
    build_line,
    create_paid_order,
    create_pending_order,
    deliver_order,
    post_cancel,
    refund_order,
    ship_order,
)
from tests.support.projects import put_project


def test_each_email_has_the_order_number_and_the_support_address(
    buyer, database, gateway, inbox, user
):
    order = create_paid_order(buyer, gateway)
    ship_order(database, order)
    deliver_order(database, order)
    refund_order(database, gateway, order)

    messages = inbox.list_messages(user.email)

    assert [(message["Subject"], message["Reply-To"]) for message in messages] == [
        (f"Your Vanloom order {order['number']} {outcome}", "support@vanloom.test")
        for outcome in ("is confirmed", "has shipped", "has been refunded")
    ]


def test_paid_email_is_a_receipt(buyer, gateway, inbox, user):
    create_paid_order(buyer, gateway, lines=[build_line(qty=10)], kitOption="raw")

    [message] = inbox.list_messages(user.email)

    assert set(get_body(message, "plain").splitlines()) >= {
        "10 x ATOF blade fuse 10A: £3.60",
        "Raw-materials kit: £3.60",
        "Total: £7.20",
        "Includes VAT at 20%: £1.20",
        "Delivering to: Sam Taylor, 12 Harbour Road, Bristol, BS1 4RN",
    }


def test_shipped_email_has_the_tracking_reference(buyer, database, gateway, inbox, user):
    ship_order(database, create_paid_order(buyer, gateway))

    message = inbox.list_messages(user.email)[-1]

    assert TRACKING_REF in get_body(message, "plain")
    assert TRACKING_REF in get_body(message, "html")


def test_failed_order_sends_no_email(buyer, inbox, user):
    post_cancel(buyer, create_pending_order(buyer))

    assert inbox.list_messages(user.email) == []


def test_markup_in_names_stays_text(buyer, gateway, inbox, user):
    put_project(buyer, "second", name="<b>Van</b>")
    address = build_address(recipientName="<b>Sam</b>")
    create_paid_order(buyer, gateway, projectId="second", address=address)

    html = get_body(inbox.list_messages(user.email)[0], "html")

    assert "&lt;b&gt;Van" in html
    assert "&lt;b&gt;Sam" in html


def test_line_breaks_in_names_start_no_header_or_line(buyer, gateway, inbox, user):
    name = "Sam\r\nBcc: other@example.com"
    put_project(buyer, "second", name=name)
    create_paid_order(buyer, gateway, projectId="second", address=build_address(recipientName=name))

    [message] = inbox.list_messages(user.email)

    assert message["Bcc"] is None
    assert get_body(message, "plain").count("Sam Bcc: other@example.com") == 2
