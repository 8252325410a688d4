"""One log line per request, without client addresses, content or exception messages."""

import logging
import time
import traceback

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from inkhop_api.errors import ApiError

# The nginx convention for a request that ended before a response was sent.
CLIENT_CLOSED_STATUS_CODE = 499

logger = logging.getLogger(__name__)


def configure_logging(level: str) -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(message)s")
    logging.getLogger("inkhop_api").setLevel(level)
    # Uvicorn's access log records client addresses.
    logging.getLogger("uvicorn.access").disabled = True
    # The parser's warnings quote bytes of a malformed body.
    logging.getLogger("python_multipart").setLevel(logging.CRITICAL)


class RequestLoggingMiddleware:
    """Also answers an unhandled exception, which Uvicorn would log with its message."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = CLIENT_CLOSED_STATUS_CODE

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        except Exception as error:
            stack = "".join(traceback.format_tb(error.__traceback__))
            logger.error("unhandled %s\n%s", type(error).__name__, stack)
            response = ApiError("internal_error", "the request failed unexpectedly").to_response()
            await response(scope, receive, send_and_record_status)
        finally:
            route_path = getattr(scope.get("route"), "path", "(unmatched)")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %d %.0f ms", route_path, status_code, duration_ms)
