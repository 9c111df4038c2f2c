"""Amounts are integer pence including VAT. The app runs the same tests/pricing_vectors.json."""

from collections.abc import Sequence
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from vanloom.catalogue.schemas import BulkTier

VAT_RATE_PCT = 20


class LinePrice(NamedTuple):
    discount_pct: float
    discount_pence: int
    total_pence: int


def price_line(
    unit_price_pence: int, qty: int | Decimal, bulk_tiers: Sequence[BulkTier]
) -> LinePrice:
    """Apply the tier with the highest `min_qty` that `qty` reaches, rounding once per line."""
    reached_tiers = [tier for tier in bulk_tiers if tier.min_qty <= qty]
    discount_pct = max(reached_tiers, key=lambda tier: tier.min_qty).pct if reached_tiers else 0
    subtotal_pence = _round_half_up(unit_price_pence * Decimal(qty))
    discount_pence = _round_half_up(subtotal_pence * Decimal(str(discount_pct)) / 100)
    return LinePrice(discount_pct, discount_pence, subtotal_pence - discount_pence)


def calculate_vat_pence(total_pence: int) -> int:
    return _round_half_up(Decimal(total_pence * VAT_RATE_PCT) / (100 + VAT_RATE_PCT))


def _round_half_up(amount: Decimal) -> int:
    return int(amount.to_integral_value(ROUND_HALF_UP))
