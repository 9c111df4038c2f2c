from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from vanloom.dependencies import DatabaseDep
from vanloom.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(database: DatabaseDep) -> HealthResponse:
    """Return 200 while this process can reach the database."""
    with database.begin() as session:
        session.execute(select(1))
    return HealthResponse()
