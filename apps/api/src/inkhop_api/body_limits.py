"""Limits on a request body's size and upload time, and on the total size of those in memory."""

import asyncio

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from inkhop_api.concurrency import create_busy_error
from inkhop_api.errors import ContentTooLargeError, RequestTimeoutError

MAX_BODY_BYTES = 5 * 1024 * 1024
MAX_BUFFERED_BYTES = 64 * 1024 * 1024
# A smaller body is always read, so large uploads cannot lock out chat and live translation.
MIN_REFUSABLE_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Starlette's RequestBodyLimitMiddleware has no timeout, and its 413 is plain text."""

    def __init__(self, app: ASGIApp, *, timeout_seconds: float) -> None:
        self._app = app
        self._timeout_seconds = timeout_seconds
        self._buffered_byte_count = 0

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
            chunk_length = len(message.get("body", b""))
            byte_count += chunk_length
            self._buffered_byte_count += chunk_length
            if byte_count > MAX_BODY_BYTES:
                raise ContentTooLargeError(
                    "body_too_large", f"the body exceeds the limit of {MAX_BODY_BYTES} bytes"
                )
            is_buffer_full = self._buffered_byte_count > MAX_BUFFERED_BYTES
            if is_buffer_full and byte_count >= MIN_REFUSABLE_BODY_BYTES:
                raise create_busy_error(f"uploads in progress exceed {MAX_BUFFERED_BYTES} bytes")
            return message

        try:
            await self._app(scope, receive_within_limits, send)
        finally:
            self._buffered_byte_count -= byte_count
