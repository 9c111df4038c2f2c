from collections.abc import Callable

from pydantic import ImportString
from pydantic_settings import BaseSettings, SettingsConfigDict

from vanloom.payments.gateway import PaymentGateway
from vanloom.settings import load_settings


class PaymentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    payment_gateway: ImportString[Callable[[], PaymentGateway]] | None = None


def load_gateway() -> PaymentGateway | None:
    """Call the factory that PAYMENT_GATEWAY names as `module:callable`."""
    create_gateway = load_settings(PaymentSettings).payment_gateway
    return create_gateway() if create_gateway else None
