import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from hoistbook.adapters import Adapters
from hoistbook.body_limits import BodyLimitMiddleware
from hoistbook.cache_control import NoStoreMiddleware
from hoistbook.context import create_context
from hoistbook.error_handlers import register_error_handlers
from hoistbook.request_logging import RequestLoggingMiddleware
from hoistbook.routes import include_routers
from hoistbook.settings import Settings

logger = logging.getLogger(__name__)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the routes alone, which is enough to generate the OpenAPI document."""
    api = FastAPI(
        title="Hoistbook",
        version="1",
        docs_url=None,
        redoc_url=None,
        lifespan=lifespan,
        # Otherwise every request checks for an OpenTelemetry provider.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    include_routers(api)
    return api


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    context = create_context(settings, adapters)

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        logger.info("API started")
        yield
        # uvicorn resumes here after the requests in progress have finished.
        adapters.event_publisher.close()
        context.engine.dispose()
        logger.info("API stopped")

    app = create_api(lifespan)
    app.state.context = context
    app.add_middleware(GZipMiddleware, minimum_size=8192, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(app)
    return app
