"""Stands in for a card processor's hosted page."""

import re
from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from tests.fakes.payment_gateway import CARD_PAGE_PATH, FakePayment, FakePaymentGateway
from vanloom.formatting import format_pence

ACCEPTED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"

_templates = Jinja2Templates(Path(__file__).parent / "templates")
_templates.env.globals.update(
    format_pence=format_pence,
    accepted_card_number=ACCEPTED_CARD_NUMBER,
    declined_card_number=DECLINED_CARD_NUMBER,
)


def create_card_router(gateway: FakePaymentGateway) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get(CARD_PAGE_PATH)
    def show_card_page(request: Request, order_id: str) -> Response:
        payment = _find_open_payment(gateway, order_id)
        return _render_form(request, payment) if payment else _render_closed(request)

    @router.post(CARD_PAGE_PATH)
    def submit_card(
        request: Request, order_id: str, card_number: Annotated[str, Form(alias="cardNumber")] = ""
    ) -> Response:
        payment = _find_open_payment(gateway, order_id)
        if payment is None:
            return _render_closed(request)
        digits = re.sub(r"[\s-]", "", card_number)
        if digits not in (ACCEPTED_CARD_NUMBER, DECLINED_CARD_NUMBER):
            return _render_form(request, payment, rejected_number=card_number)
        gateway.submit_card(order_id, is_declined=digits == DECLINED_CARD_NUMBER)
        if payment.return_url is None:
            return _templates.TemplateResponse(request, "card_submitted.html")
        return RedirectResponse(f"{payment.return_url}?result=submitted", HTTPStatus.SEE_OTHER)

    return router


def _find_open_payment(gateway: FakePaymentGateway, order_id: str) -> FakePayment | None:
    payment = gateway.find_payment(order_id)
    return payment if payment and payment.status in ("open", "authorised") else None


def _render_form(
    request: Request, payment: FakePayment, rejected_number: str | None = None
) -> Response:
    status = HTTPStatus.OK if rejected_number is None else HTTPStatus.UNPROCESSABLE_ENTITY
    context = {"payment": payment, "rejected_number": rejected_number}
    return _templates.TemplateResponse(request, "card_form.html", context, status)


def _render_closed(request: Request) -> Response:
    return _templates.TemplateResponse(request, "card_closed.html", status_code=HTTPStatus.GONE)
