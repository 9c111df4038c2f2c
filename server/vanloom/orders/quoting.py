from typing import get_args

from sqlalchemy.orm import Session

from vanloom.kits.cables import compute_cables_fingerprint
from vanloom.kits.errors import KitRefusedError
from vanloom.kits.pricing import build_kit
from vanloom.kits.schemas import EMPTY_KIT, Kit, KitType
from vanloom.orders.cart import Cart, load_cart, select_kit_contents
from vanloom.orders.queries import find_pending_order_id
from vanloom.orders.reservation import find_shortages, list_stock_demands
from vanloom.orders.schemas import KitQuote, QuoteRequest, QuoteResponse
from vanloom.orders.totals import calculate_totals

KIT_TYPES = get_args(KitType)


def build_quote(
    session: Session, user_id: str, request: QuoteRequest, *, is_ordering_available: bool
) -> QuoteResponse:
    cart = load_cart(session, user_id, request)
    kit_quotes, chosen_kit = _quote_kits(cart, request)
    stock_by_sku = {item.sku: item.stock for item in cart.items}
    return QuoteResponse(
        **dict(calculate_totals(cart.lines, chosen_kit.total_pence)),
        kits=kit_quotes,
        shortages=find_shortages(list_stock_demands(cart.lines, chosen_kit), stock_by_sku),
        cables_fingerprint=compute_cables_fingerprint(cart.project),
        unlocks_schematic=bool(cart.lines) and not cart.project.schematic_unlocked,
        is_ordering_available=is_ordering_available,
        pending_order_id=find_pending_order_id(session, user_id, request.project_id),
    )


def _quote_kits(cart: Cart, request: QuoteRequest) -> tuple[list[KitQuote], Kit]:
    """Return a quote for each kit type, and the kit that `request` chose."""
    try:
        contents = select_kit_contents(cart, request)
    except KitRefusedError as error:
        refusals = [KitQuote(option=kit_type, refusal=error.refusal) for kit_type in KIT_TYPES]
        return refusals, EMPTY_KIT
    kits = {kit_type: build_kit(kit_type, contents.selections) for kit_type in KIT_TYPES}
    kit_quotes = [
        KitQuote(
            option=kit_type,
            total_pence=kit.total_pence,
            cable_count=len(kit.cables),
            omitted_cable_count=contents.omitted_cable_count,
        )
        for kit_type, kit in kits.items()
    ]
    return kit_quotes, kits.get(request.kit_option, EMPTY_KIT)
