"""Access to the objects that `create_app` stores on the application.

The getters are coroutines so that FastAPI does not run them in its thread pool.
"""

from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from vanloom.database import Database
from vanloom.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def get_client_host(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


SettingsDep = Annotated[Settings, Depends(get_settings)]
DatabaseDep = Annotated[Database, Depends(get_database)]
ClientHostDep = Annotated[str, Depends(get_client_host)]
