import sqlite3
from collections.abc import Callable
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

from vanloom.payments.gateway import CardSession, ChargeResult

CARD_PAGE_PATH = "/dev/pay/{order_id}"


@dataclass(frozen=True)
class FakePayment:
    order_id: str
    amount_pence: int
    return_url: str | None
    status: Literal["open", "authorised", "paid", "failed", "refunded"]


class FakePaymentGateway:
    """Keeps its state in a SQLite file, which the development API and worker share."""

    def __init__(
        self,
        data_directory: Path,
        *,
        declined_amount_pence: int | None = None,
        get_origin: Callable[[], str] = lambda: "http://testserver",
    ) -> None:
        self.declined_amount_pence = declined_amount_pence
        self._path = data_directory / "payments.sqlite3"
        self._get_origin = get_origin
        self._execute_sql(
            "CREATE TABLE IF NOT EXISTS payments"
            " (order_id PRIMARY KEY, amount_pence, return_url, status)"
        )

    def create_card_session(
        self, order_id: str, amount_pence: int, return_url: str | None
    ) -> CardSession:
        self._execute_sql(
            "INSERT OR IGNORE INTO payments VALUES (?, ?, ?, 'open')",
            order_id,
            amount_pence,
            return_url,
        )
        payment_url = self._get_origin() + CARD_PAGE_PATH.format(order_id=order_id)
        return CardSession(payment_url, payment_ref=f"test_{order_id}")

    def charge(self, order_id: str, amount_pence: int) -> ChargeResult:
        self._execute_sql(
            "UPDATE payments SET status = iif(status = 'authorised' AND ?, 'paid', 'failed'),"
            " amount_pence = ? WHERE order_id = ? AND status IN ('open', 'authorised')",
            amount_pence != self.declined_amount_pence,
            amount_pence,
            order_id,
        )
        payment = self.find_payment(order_id)
        return "paid" if payment and payment.status != "failed" else "failed"

    def refund(self, order_id: str, amount_pence: int) -> None:
        self._execute_sql(
            "UPDATE payments SET status = 'refunded'"
            " WHERE order_id = ? AND amount_pence = ? AND status = 'paid'",
            order_id,
            amount_pence,
        )

    def submit_card(self, order_id: str, *, is_declined: bool = False) -> None:
        """Do what the buyer does on a processor's card page."""
        self._execute_sql(
            "UPDATE payments SET status = ?"
            " WHERE order_id = ? AND status IN ('open', 'authorised')",
            "open" if is_declined else "authorised",
            order_id,
        )

    def find_payment(self, order_id: str) -> FakePayment | None:
        payments = self._execute_sql("SELECT * FROM payments WHERE order_id = ?", order_id)
        return payments[0] if payments else None

    def list_charges(self) -> list[FakePayment]:
        """List the payments that have been charged and not refunded."""
        return self._execute_sql("SELECT * FROM payments WHERE status = 'paid'")

    def get_balance_pence(self) -> int:
        return sum(payment.amount_pence for payment in self.list_charges())

    def _execute_sql(self, sql: str, *parameters: object) -> list[FakePayment]:
        with closing(sqlite3.connect(self._path, timeout=30, isolation_level=None)) as connection:
            connection.execute("PRAGMA synchronous = OFF")
            return [FakePayment(*row) for row in connection.execute(sql, parameters)]
