"""The application factory: `uvicorn --factory inkhop_api.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

import anyio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.formparsers import MultiPartParser

from inkhop_api import airports, health
from inkhop_api.body_limits import MAX_BODY_BYTES, BodyLimitMiddleware
from inkhop_api.cancellation import CancelOnDisconnectMiddleware
from inkhop_api.chat import router as chat
from inkhop_api.config import Settings, load_settings
from inkhop_api.database import create_database_engine
from inkhop_api.engines import open_engines
from inkhop_api.errors import register_error_handlers
from inkhop_api.extraction import router as extraction
from inkhop_api.extraction.ocr.language_data import check_language_data
from inkhop_api.rate_limit.counters import delete_expired_counters_periodically
from inkhop_api.request_logging import RequestLoggingMiddleware, configure_logging
from inkhop_api.transcription import router as transcription
from inkhop_api.translation import router as translation


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.database = create_database_engine(settings.database_url)
    async with open_engines(settings) as engines, anyio.create_task_group() as task_group:
        app.state.engines = engines
        task_group.start_soon(delete_expired_counters_periodically, app.state.database)
        # A full collection over the engines' data would pause every request.
        gc.freeze()
        yield
        gc.unfreeze()
        task_group.cancel_scope.cancel()
    app.state.database.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    if settings.get_model_server("extraction") is None:
        check_language_data()
    configure_logging(settings.log_level)
    # Starlette writes an upload above this size to a temporary file.
    MultiPartParser.spool_max_size = MAX_BODY_BYTES + 1

    app = FastAPI(
        title="Inkhop API",
        version=version("inkhop-api"),
        lifespan=lifespan,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        # The built-in telemetry exports exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.settings = settings
    register_error_handlers(app)
    # The middleware added last is the outermost, so every error carries the CORS headers.
    app.add_middleware(BodyLimitMiddleware, timeout_seconds=settings.upload_timeout_seconds)
    app.add_middleware(RequestLoggingMiddleware)
    app.add_middleware(CancelOnDisconnectMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        allow_headers=["X-Install-Id"],
        expose_headers=["Retry-After"],
    )
    for module in (health, extraction, translation, chat, transcription, airports):
        app.include_router(module.router)
    return app
