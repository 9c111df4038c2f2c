"""Settings from environment variables. docs/deployment.md describes each one."""

import re
from typing import Annotated, Literal, TypeVar

from pydantic import Field, PositiveInt, SecretStr, ValidationError
from pydantic_settings import BaseSettings

SettingsT = TypeVar("SettingsT", bound=BaseSettings)

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres[\w+]*://.*/.+", repr=False)]
Mailbox = Annotated[str, Field(pattern=r"^[^@\s]+@[^@\s]+$")]
LogLevel = Literal["DEBUG", "INFO", "WARNING", "ERROR"]


class DatabaseSettings(BaseSettings):
    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    database_pool_size: PositiveInt = 10
    broker_url: str = Field(min_length=1, repr=False)
    secret_key: SecretStr = Field(min_length=32)
    sender_email: Mailbox
    support_email: Mailbox
    code_requests_per_address: PositiveInt = 5
    code_requests_per_client: PositiveInt = 30
    payment_return_url_pattern: re.Pattern[str] = re.compile(r"vanloom://[\w/-]*", re.ASCII)
    secure_cookies: bool = True
    log_level: LogLevel = "INFO"


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config.get("env_prefix", "")
        problems = (
            f"{prefix}{'_'.join(map(str, details['loc']))}".upper() + f": {details['msg']}"
            for details in error.errors()
        )
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
