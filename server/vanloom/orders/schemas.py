from collections import Counter
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field, NonNegativeInt, field_validator

from vanloom.kits.schemas import KitOption, KitRefusal, KitType
from vanloom.orders.address import Address
from vanloom.projects.schemas.fields import MAX_LINE_COUNT
from vanloom.schemas import Identifier, Schema, TextConstraints

MAX_LINE_QTY = 999


class OrderStatus(StrEnum):
    PENDING = auto()
    PAID = auto()
    FAILED = auto()
    SHIPPED = auto()
    DELIVERED = auto()
    REFUNDED = auto()


OPEN_STATUSES = (OrderStatus.PENDING, OrderStatus.PAID, OrderStatus.SHIPPED)

FailureReason = Literal["declined", "cancelled", "expired", "unavailable"]


class LineRequest(Schema):
    sku: Identifier
    qty: int = Field(ge=1, le=MAX_LINE_QTY)


class QuoteRequest(Schema):
    project_id: Identifier
    lines: list[LineRequest] = Field(default_factory=list, max_length=MAX_LINE_COUNT)
    kit_option: KitOption = "none"
    omit_ordered_cables: bool = False
    """Leave out of the kit each cable that a paid kit already covers."""

    @field_validator("lines")
    @classmethod
    def merge_repeated_skus(cls, lines: list[LineRequest]) -> list[LineRequest]:
        qty_by_sku: Counter[str] = Counter()
        for line in lines:
            qty_by_sku[line.sku] += line.qty
            if qty_by_sku[line.sku] > MAX_LINE_QTY:
                raise ValueError(f"the total qty of {line.sku} must not exceed {MAX_LINE_QTY}")
        return [LineRequest(sku=sku, qty=qty) for sku, qty in qty_by_sku.items()]


class OrderRequest(QuoteRequest):
    address: Address
    expected_total_pence: NonNegativeInt | None = None
    """The total that the buyer saw. If present, it must equal the server's."""
    confirmed_cables_fingerprint: Identifier | None = None
    """The quote's `cablesFingerprint`. If absent, the request confirms the stored lengths."""
    return_url: Annotated[str, TextConstraints(min_length=1, max_length=500)] | None = None
    """Where the card page redirects. Must match `PAYMENT_RETURN_URL_PATTERN`."""


class OrderLine(Schema):
    sku: str
    name: str
    category: str
    qty: int
    pack_quantity: int
    unit_price_pence: int
    discount_pct: float
    discount_pence: int
    total_pence: int


class StockShortage(Schema):
    sku: str
    name: str
    requested_qty: int
    available_qty: int
    is_kit_material: bool


class KitQuote(Schema):
    option: KitType
    total_pence: int | None = None
    """Null when `refusal` is set."""
    cable_count: int = 0
    omitted_cable_count: int = 0
    refusal: KitRefusal | None = None


class Totals(Schema):
    lines: list[OrderLine]
    parts_pence: int
    discount_pence: int
    kit_pence: int
    total_pence: int
    vat_pence: int
    currency: Literal["GBP"] = "GBP"


class QuoteResponse(Totals):
    kits: list[KitQuote]
    shortages: list[StockShortage]
    cables_fingerprint: str
    unlocks_schematic: bool
    is_ordering_available: bool
    pending_order_id: str | None


class OrderResponse(Totals):
    id: str
    number: str
    user_id: str
    project_id: str
    project_name: str
    status: OrderStatus
    failure_reason: FailureReason | None
    is_charging: bool
    """True while a started charge has no stored result. Repeat the charge to get it."""
    payment_url: str | None
    """The card page, until the charge starts or the order fails."""
    payment_ref: str | None
    tracking_ref: str | None
    kit_option: KitOption
    kit_cable_count: int
    address: Address
    created_at: datetime
    paid_at: datetime | None
    failed_at: datetime | None
    shipped_at: datetime | None
    delivered_at: datetime | None
    refunded_at: datetime | None


class OrderListResponse(Schema):
    items: list[OrderResponse]
    next_cursor: int | None
