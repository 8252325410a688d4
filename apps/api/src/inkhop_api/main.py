"""The application factory: `uvicorn --factory inkhop_api.main:create_app`."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.formparsers import MultiPartParser
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from inkhop_api import health
from inkhop_api.config import Settings
from inkhop_api.database import create_database_engine
from inkhop_api.errors import register_error_handlers
from inkhop_api.extraction import router as extraction
from inkhop_api.rate_limit.counters import delete_expired_counters_periodically
from inkhop_api.request_logging import configure_logging, log_request

MAX_BODY_BYTES = 5 * 1024 * 1024


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.database = create_database_engine(settings.database_url)
    app.state.extraction_engine = extraction.create_extraction_engine(settings)
    cleanup_task = asyncio.create_task(delete_expired_counters_periodically(app.state.database))
    yield
    cleanup_task.cancel()
    app.state.database.dispose()


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging()
    # Uvicorn's access log records client addresses.
    logging.getLogger("uvicorn.access").disabled = True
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
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.middleware("http")(log_request)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["GET", "POST"],
        allow_headers=["X-Install-Id"],
        expose_headers=["Retry-After"],
    )
    app.include_router(health.router)
    app.include_router(extraction.router)
    return app
