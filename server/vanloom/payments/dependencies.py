from typing import Annotated

from fastapi import Depends, Request

from vanloom.errors import ServiceUnavailableError
from vanloom.payments.gateway import PaymentGateway


class OrderingUnavailableError(ServiceUnavailableError):
    code = "ordering_unavailable"


async def find_gateway(request: Request) -> PaymentGateway | None:
    gateway: PaymentGateway | None = request.app.state.payment_gateway
    return gateway


OptionalGatewayDep = Annotated[PaymentGateway | None, Depends(find_gateway)]


async def get_gateway(gateway: OptionalGatewayDep) -> PaymentGateway:
    if gateway is None:
        raise OrderingUnavailableError("No payment gateway is configured")
    return gateway


GatewayDep = Annotated[PaymentGateway, Depends(get_gateway)]
