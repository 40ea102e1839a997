"""The development entry point, for `uvicorn --factory`."""

import gc

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.adapters import create_dev_adapters
from dev.benchmark.router import router as benchmark_router
from dev.routers import dev_router
from dev.settings import DevSettings
from hoistbook.adapters.mqtt_publisher import MqttEventPublisher
from hoistbook.app import create_app

BROWSER_PREVIEW_ORIGIN_PATTERN = r"http://(([\w-]+\.)?localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app() -> FastAPI:
    # Keeps the objects created at start-up out of every later garbage collection.
    gc.freeze()
    settings = DevSettings()
    adapters = create_dev_adapters(settings, MqttEventPublisher(settings))
    app = create_app(settings, adapters)
    app.include_router(dev_router)
    app.include_router(benchmark_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=BROWSER_PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
