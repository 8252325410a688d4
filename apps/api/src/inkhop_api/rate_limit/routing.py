"""Routers that check a request's install id and rate limits before they read its body."""

import hmac
import math
from collections.abc import Callable, Coroutine
from ipaddress import IPv6Address, IPv6Network
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import APIKeyHeader
from sqlalchemy import Connection

from inkhop_api.config import Settings
from inkhop_api.database import run_queries
from inkhop_api.errors import RateLimitedError, UnauthorizedError
from inkhop_api.rate_limit.counters import increment_counter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

install_id_header = APIKeyHeader(name="X-Install-Id", scheme_name="InstallId", auto_error=False)


def parse_install_id(header_value: str | None) -> UUID:
    try:
        return UUID(header_value or "")
    except ValueError:
        raise UnauthorizedError("invalid_install_id", "X-Install-Id must be a UUID") from None


def normalize_client_address(host: str) -> str:
    """Return `host`, or its network if it is IPv6, where one subscriber holds a whole prefix."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def enforce_rate_limits(request: Request, route_group: str, install_limit: int) -> None:
    settings: Settings = request.app.state.settings
    secret = settings.rate_limit_secret.get_secret_value().encode()
    install_id = parse_install_id(await install_id_header(request))
    client_address = normalize_client_address(request.client.host if request.client else "")
    # The install is checked first, so its rejected requests do not count against an address that
    # other installs share.
    subjects = [
        ("install", str(install_id), install_limit),
        ("address", client_address, install_limit * settings.address_limit_multiplier),
    ]

    def count_request(connection: Connection) -> None:
        for subject_type, subject, limit in subjects:
            key = hmac.digest(secret, f"{route_group}:{subject}".encode(), "sha256")
            usage = increment_counter(connection, key)
            if usage.request_count > limit:
                raise RateLimitedError(
                    "rate_limited",
                    f"the limit for one {subject_type} is {limit} requests a minute",
                    retry_after_seconds=math.ceil(usage.remaining_duration.total_seconds()),
                )

    await run_queries(request.app.state.database, count_request)


def create_limited_router(route_group: str, get_limit: Callable[[Settings], int]) -> APIRouter:
    """Return a router that allows an install `get_limit(settings)` requests a minute."""

    # FastAPI reads and parses the body before it runs a dependency, so the check wraps the route.
    class LimitedRoute(APIRoute):
        def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
            handle_request = super().get_route_handler()

            async def handle_limited_request(request: Request) -> Response:
                install_limit = get_limit(request.app.state.settings)
                await enforce_rate_limits(request, route_group, install_limit)
                return await handle_request(request)

            return handle_limited_request

    # The dependency declares the header in the OpenAPI document.
    return APIRouter(route_class=LimitedRoute, dependencies=[Depends(install_id_header)])
