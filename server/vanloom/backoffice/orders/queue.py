import re

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, joinedload

from vanloom.accounts.models import User
from vanloom.backoffice.paging import Page, build_page, get_page_bounds
from vanloom.orders.models import Order
from vanloom.orders.schemas import OPEN_STATUSES, OrderStatus

ORDER_NUMBER_PATTERN = re.compile(r"(?:vl)?[-# ]*([0-9]{1,9})")


def load_queue_page(
    session: Session, status: OrderStatus | None, search_text: str, page_number: int
) -> Page[Order]:
    # Orders to ship are worked through oldest first.
    ordering = Order.number.asc() if status == OrderStatus.PAID else Order.number.desc()
    # Paging over the numbers alone skips rows in the index, without reading them.
    numbers = select(Order.number)
    if status is not None:
        numbers = numbers.where(Order.status == status)
    if search_text:
        numbers = numbers.where(_build_search_criterion(search_text.lower()))
    statement = (
        select(Order)
        .where(Order.number.in_(numbers.order_by(ordering).slice(*get_page_bounds(page_number))))
        .order_by(ordering)
        .options(joinedload(Order.user))
    )
    return build_page(session.scalars(statement).all(), page_number)


def count_open_orders(session: Session) -> dict[OrderStatus, int]:
    statement = select(Order.status, func.count()).where(Order.status.in_(OPEN_STATUSES))
    return dict(session.execute(statement.group_by(Order.status)).tuples().all())


def _build_search_criterion(search_text: str) -> ColumnElement[bool]:
    if "@" in search_text:
        has_email = User.email.startswith(search_text, autoescape=True)
        return Order.user_id.in_(select(User.id).where(has_email))
    prefixes = " & ".join(f"{word}:*" for word in re.findall(r"[^\W_]+", search_text))
    has_words = Order.search_vector.bool_op("@@")(func.to_tsquery("simple", prefixes))
    if match := ORDER_NUMBER_PATTERN.fullmatch(search_text):
        return has_words | (Order.number == int(match[1]))
    return has_words
