from typing import Literal

from fastapi import APIRouter, Request
from sqlalchemy import select

from inkhop_api.database import run_queries
from inkhop_api.errors import describe_errors
from inkhop_api.rate_limit.models import RateLimitCounter
from inkhop_api.schemas import ApiModel

router = APIRouter(prefix="/health")


class HealthReply(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> HealthReply:
    """Report that the process serves requests."""
    return HealthReply()


@router.get("/ready", responses=describe_errors(503))
async def check_readiness(request: Request) -> HealthReply:
    """Report that the database is reachable and migrated."""
    statement = select(RateLimitCounter.key).limit(1)
    await run_queries(request.app.state.database, lambda connection: connection.scalar(statement))
    return HealthReply()
