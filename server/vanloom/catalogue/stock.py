from collections.abc import Iterable, Mapping

from sqlalchemy import ARRAY, Integer, Text, func, literal, select, update
from sqlalchemy.orm import Session

from vanloom.catalogue.models import Product
from vanloom.catalogue.queries import match_skus


def lock_stock(session: Session, skus: Iterable[str]) -> dict[str, int]:
    """Return the stock by SKU. Locking in key order keeps concurrent orders from deadlocking."""
    statement = select(Product.sku, Product.stock).where(match_skus(skus)).order_by(Product.sku)
    return dict(session.execute(statement.with_for_update()).tuples().all())


def adjust_stock(session: Session, delta_by_sku: Mapping[str, int]) -> None:
    """Call `lock_stock` first, and commit soon: this also locks the catalogue's revision."""
    deltas = (
        func.unnest(
            literal(list(delta_by_sku), ARRAY(Text)),
            literal(list(delta_by_sku.values()), ARRAY(Integer)),
        )
        .table_valued("sku", "delta")
        .render_derived()
    )
    session.execute(
        update(Product)
        .where(Product.sku == deltas.c.sku)
        .values(stock=Product.stock + deltas.c.delta)
        .execution_options(synchronize_session=False)
    )
