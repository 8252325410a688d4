"""Limits on the size of a request body and on the time that its upload may take."""

import asyncio

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from inkhop_api.errors import ContentTooLargeError, RequestTimeoutError

MAX_BODY_BYTES = 5 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's RequestBodyLimitMiddleware has no timeout, and its 413 is plain text."""

    def __init__(self, app: ASGIApp, *, timeout_seconds: float) -> None:
        self._app = app
        self._timeout_seconds = timeout_seconds

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        deadline = asyncio.get_running_loop().time() + self._timeout_seconds
        byte_count = 0

        async def receive_within_limits() -> Message:
            nonlocal byte_count
            try:
                async with asyncio.timeout_at(deadline):
                    message = await receive()
            except TimeoutError:
                raise RequestTimeoutError(
                    "upload_timeout", f"the body did not arrive within {self._timeout_seconds:g} s"
                ) from None
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise ContentTooLargeError(
                    "body_too_large", f"the body exceeds the limit of {MAX_BODY_BYTES} bytes"
                )
            return message

        await self._app(scope, receive_within_limits, send)
