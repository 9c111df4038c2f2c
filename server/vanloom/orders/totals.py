from vanloom.catalogue.pricing import calculate_vat_pence
from vanloom.orders.models import Order
from vanloom.orders.schemas import OrderLine, Totals


def calculate_totals(lines: list[OrderLine], kit_pence: int) -> Totals:
    parts_pence = sum(line.total_pence for line in lines)
    total_pence = parts_pence + kit_pence
    return Totals(
        lines=lines,
        parts_pence=parts_pence,
        discount_pence=sum(line.discount_pence for line in lines),
        kit_pence=kit_pence,
        total_pence=total_pence,
        vat_pence=calculate_vat_pence(total_pence),
    )


def calculate_order_totals(order: Order) -> Totals:
    return calculate_totals([OrderLine(**line) for line in order.lines], order.kit_pence)
