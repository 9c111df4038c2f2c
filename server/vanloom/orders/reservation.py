"""An order holds its stock from creation, so that a paid order can always be shipped."""

import math
from collections.abc import Mapping
from typing import NamedTuple

from sqlalchemy.orm import Session

from vanloom.catalogue.stock import adjust_stock, lock_stock
from vanloom.kits.schemas import Kit
from vanloom.orders.errors import OutOfStockError
from vanloom.orders.models import Order
from vanloom.orders.schemas import OrderLine, StockShortage


class StockDemand(NamedTuple):
    sku: str
    name: str
    requested_qty: int
    is_kit_material: bool


def list_stock_demands(lines: list[OrderLine], kit: Kit) -> list[StockDemand]:
    part_demands = [StockDemand(line.sku, line.name, line.qty, False) for line in lines]
    # Cable is stocked in whole metres.
    return part_demands + [
        StockDemand(material.sku, material.name, math.ceil(material.qty), True)
        for material in kit.materials
    ]


def find_shortages(
    demands: list[StockDemand], stock_by_sku: Mapping[str, int]
) -> list[StockShortage]:
    return [
        StockShortage(**demand._asdict(), available_qty=stock_by_sku[demand.sku])
        for demand in demands
        if demand.requested_qty > stock_by_sku[demand.sku]
    ]


def reserve_stock(session: Session, demands: list[StockDemand]) -> None:
    stock_by_sku = lock_stock(session, (demand.sku for demand in demands))
    if shortages := find_shortages(demands, stock_by_sku):
        skus = ", ".join(shortage.sku for shortage in shortages)
        raise OutOfStockError(f"Stock is insufficient for: {skus}", shortages=shortages)
    adjust_stock(session, {demand.sku: -demand.requested_qty for demand in demands})


def release_stock(session: Session, order: Order) -> None:
    demands = list_stock_demands([OrderLine(**line) for line in order.lines], Kit(**order.kit))
    lock_stock(session, (demand.sku for demand in demands))
    adjust_stock(session, {demand.sku: demand.requested_qty for demand in demands})
