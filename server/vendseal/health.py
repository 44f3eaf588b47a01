from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from vendseal.dependencies import ServicesDep
from vendseal.schemas import WireModel

router = APIRouter(tags=["health"])


class Health(WireModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(services: ServicesDep) -> Health:
    """Answers 503 while the database is unreachable."""
    with services.connect_autocommit() as connection:
        connection.execute(select(1))
    return Health(status="ok")
