"""Cancellation of a request whose client has disconnected."""

import anyio
from starlette.types import ASGIApp, Message, Receive, Scope, Send


class CancelOnDisconnectMiddleware:
    """Frees the queue slot, or aborts the model call, of a request that nobody waits for."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        async def cancel_on_disconnect() -> None:
            # The only ASGI message that follows a complete body is http.disconnect.
            await receive()
            task_group.cancel_scope.cancel()

        async def receive_body() -> Message:
            message = await receive()
            if not message.get("more_body"):
                task_group.start_soon(cancel_on_disconnect)
            return message

        async with anyio.create_task_group() as task_group:
            await self._app(scope, receive_body, send)
            task_group.cancel_scope.cancel()
