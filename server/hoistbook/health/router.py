from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from hoistbook.dependencies import Context

router = APIRouter(tags=["health"])


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Succeeds whenever the process is serving requests."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(context: Context) -> None:
    """Succeeds if PostgreSQL responds. Sync works without every other service."""
    with context.session_factory() as session:
        session.execute(select(1))
