"""The route dependency that authenticates a request and enforces its rate limits."""

import hmac
import math
from collections.abc import Callable
from ipaddress import IPv6Address, IPv6Network

from fastapi import Request, params

from inkhop_api.auth import InstallId
from inkhop_api.config import Settings
from inkhop_api.database import open_connection
from inkhop_api.errors import RateLimitedError
from inkhop_api.rate_limit.counters import increment_counter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def normalize_client_address(host: str) -> str:
    """Return `host`, or its network if it is IPv6, where one subscriber holds a whole prefix."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def limit_requests(route_group: str, get_limit: Callable[[Settings], int]) -> params.Depends:
    """Return a dependency that allows an install `get_limit(settings)` requests a minute."""

    def enforce_rate_limits(request: Request, install_id: InstallId) -> None:
        settings: Settings = request.app.state.settings
        secret = settings.rate_limit_secret.get_secret_value().encode()
        client_address = normalize_client_address(request.client.host if request.client else "")
        install_limit = get_limit(settings)
        # The install is checked first, so its rejected requests do not count against an address
        # that other installs share.
        subjects = [
            ("install", str(install_id), install_limit),
            ("address", client_address, install_limit * settings.address_limit_multiplier),
        ]
        with open_connection(request.app.state.database) as connection:
            for subject_type, subject, limit in subjects:
                key = hmac.digest(secret, f"{route_group}:{subject}".encode(), "sha256")
                usage = increment_counter(connection, key)
                if usage.request_count > limit:
                    raise RateLimitedError(
                        "rate_limited",
                        f"the limit for one {subject_type} is {limit} requests a minute",
                        retry_after_seconds=math.ceil(usage.remaining_duration.total_seconds()),
                    )

    return params.Depends(enforce_rate_limits)
