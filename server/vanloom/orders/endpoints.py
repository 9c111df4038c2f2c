from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Query

from vanloom.auth.dependencies import CurrentUserDep, TokenClaimsDep
from vanloom.auth.errors import UnauthorizedError
from vanloom.dependencies import DatabaseDep, SettingsDep
from vanloom.errors import NotFoundError, ValidationFailedError, describe_errors
from vanloom.kits.errors import KitRefusedError
from vanloom.orders import errors
from vanloom.orders.creation import create_pending_order
from vanloom.orders.payment import cancel_payment, complete_charge, open_card_session, start_charge
from vanloom.orders.queries import build_order_response, get_owned_order, load_order_list
from vanloom.orders.quoting import build_quote
from vanloom.orders.schemas import (
    OrderListResponse,
    OrderRequest,
    OrderResponse,
    QuoteRequest,
    QuoteResponse,
)
from vanloom.payments.dependencies import GatewayDep, OptionalGatewayDep, OrderingUnavailableError
from vanloom.projects.errors import ProjectDeletedError
from vanloom.projects.schemas.fields import MAX_INT32
from vanloom.schemas import Identifier

MAX_PAGE_SIZE = 100
CART_ERRORS = (
    NotFoundError,
    ProjectDeletedError,
    ValidationFailedError,
    errors.ItemUnavailableError,
)

router = APIRouter(prefix="/orders", tags=["orders"], responses=describe_errors(UnauthorizedError))


@router.post("/quote", responses=describe_errors(*CART_ERRORS))
def quote_order(
    body: QuoteRequest, user: CurrentUserDep, database: DatabaseDep, gateway: OptionalGatewayDep
) -> QuoteResponse:
    """Price the lines and both kits, and report stock shortages. Stores nothing."""
    with database.begin() as session:
        return build_quote(session, user.id, body, is_ordering_available=gateway is not None)


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    responses=describe_errors(
        *CART_ERRORS,
        errors.PriceChangedError,
        errors.OutOfStockError,
        errors.LengthsChangedError,
        errors.OrderPendingError,
        errors.IdempotencyKeyReusedError,
        errors.PendingOrderLimitError,
        errors.EmptyOrderError,
        errors.InvalidReturnUrlError,
        KitRefusedError,
        OrderingUnavailableError,
    ),
)
def create_order(
    body: OrderRequest,
    claims: TokenClaimsDep,
    database: DatabaseDep,
    settings: SettingsDep,
    gateway: GatewayDep,
    idempotency_key: Annotated[
        str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,255}$")
    ] = None,
) -> OrderResponse:
    """Reserve stock and open the card page. Repeating a key returns the first request's order."""
    if body.return_url and not settings.payment_return_url_pattern.fullmatch(body.return_url):
        raise errors.InvalidReturnUrlError(f"returnUrl must open the app, got {body.return_url}")
    with database.begin() as session:
        order = create_pending_order(session, claims.user_id, body, idempotency_key)
    return build_order_response(open_card_session(database, gateway, order, body.return_url))


@router.get("")
def list_orders(
    user: CurrentUserDep,
    database: DatabaseDep,
    project_id: Annotated[Identifier | None, Query(alias="projectId")] = None,
    cursor: Annotated[int | None, Query(ge=0, le=MAX_INT32)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> OrderListResponse:
    """List the user's orders, newest first. `cursor` is the previous page's `nextCursor`."""
    with database.begin() as session:
        return load_order_list(session, user.id, project_id=project_id, cursor=cursor, limit=limit)


@router.get("/{order_id}", responses=describe_errors(NotFoundError))
def get_order(order_id: Identifier, user: CurrentUserDep, database: DatabaseDep) -> OrderResponse:
    with database.begin() as session:
        return build_order_response(get_owned_order(session, user.id, order_id))


@router.post(
    "/{order_id}/charge", responses=describe_errors(NotFoundError, OrderingUnavailableError)
)
def charge_order(
    order_id: Identifier, user: CurrentUserDep, database: DatabaseDep, gateway: GatewayDep
) -> OrderResponse:
    """Charge the card at most once. After a gateway timeout the order is still `pending`."""
    order = start_charge(database, user.id, order_id)
    return build_order_response(complete_charge(database, gateway, order))


@router.post(
    "/{order_id}/cancel", responses=describe_errors(NotFoundError, errors.ChargeStartedError)
)
def cancel_order(
    order_id: Identifier, user: CurrentUserDep, database: DatabaseDep
) -> OrderResponse:
    """Fail the order and release its stock, unless its charge has started."""
    return build_order_response(cancel_payment(database, user.id, order_id))
