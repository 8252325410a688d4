"""One log line per request, without client addresses, content or exception messages."""

import logging
import time
import traceback

from fastapi import Request, Response
from starlette.middleware.base import RequestResponseEndpoint

from inkhop_api.errors import ApiError

logger = logging.getLogger("inkhop_api")


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logger.setLevel(logging.INFO)


async def log_request(request: Request, call_next: RequestResponseEndpoint) -> Response:
    start_time = time.perf_counter()
    try:
        response = await call_next(request)
    except Exception as error:
        # An exception message can hold request content, so only the type and stack are logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("unhandled %s\n%s", type(error).__name__, stack)
        response = ApiError("internal_error", "the request failed unexpectedly").to_response()
    route_path = getattr(request.scope.get("route"), "path", "(unmatched)")
    duration_ms = (time.perf_counter() - start_time) * 1000
    logger.info("%s %d %.0f ms", route_path, response.status_code, duration_ms)
    return response
