"""The boundary to a card processor. docs/payments.md explains how to write an adapter."""

from dataclasses import dataclass
from typing import Literal, Protocol

ChargeResult = Literal["paid", "failed"]


@dataclass(frozen=True)
class CardSession:
    payment_url: str
    payment_ref: str


class PaymentGatewayError(Exception):
    """The call's outcome is unknown, as after a timeout. The caller repeats it later."""


class PaymentGateway(Protocol):
    """Every method is idempotent per `order_id`, across threads and processes."""

    def create_card_session(
        self, order_id: str, amount_pence: int, return_url: str | None
    ) -> CardSession:
        """Open a hosted page that collects a card without charging it.

        The page ends by redirecting to `return_url` with `?result=submitted` or
        `?result=cancelled`. Without `return_url`, it tells the buyer to go back to the app.
        """

    def charge(self, order_id: str, amount_pence: int) -> ChargeResult:
        """Charge the session's card. Either result is final; with no card it is `failed`."""

    def refund(self, order_id: str, amount_pence: int) -> None:
        """Return the whole of a paid charge."""
