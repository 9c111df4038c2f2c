from vanloom.errors import ApiError, ErrorResponse
from vanloom.orders.schemas import StockShortage


class PriceChangedResponse(ErrorResponse):
    total_pence: int


class OutOfStockResponse(ErrorResponse):
    shortages: list[StockShortage]


class OrderPendingResponse(ErrorResponse):
    order_id: str


class ItemUnavailableResponse(ErrorResponse):
    skus: list[str]


class PriceChangedError(ApiError):
    status_code = 409
    code = "price_changed"
    response_schema = PriceChangedResponse


class OutOfStockError(ApiError):
    status_code = 409
    code = "out_of_stock"
    response_schema = OutOfStockResponse


class LengthsChangedError(ApiError):
    status_code = 409
    code = "lengths_changed"


class OrderPendingError(ApiError):
    status_code = 409
    code = "order_pending"
    response_schema = OrderPendingResponse


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"


class ChargeStartedError(ApiError):
    status_code = 409
    code = "charge_started"


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"


class PendingOrderLimitError(ApiError):
    status_code = 422
    code = "pending_order_limit_reached"


class EmptyOrderError(ApiError):
    status_code = 422
    code = "empty_order"


class ItemUnavailableError(ApiError):
    status_code = 422
    code = "item_unavailable"
    response_schema = ItemUnavailableResponse


class InvalidReturnUrlError(ApiError):
    status_code = 422
    code = "invalid_return_url"
