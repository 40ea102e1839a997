"""The development worker and beat, in one process: python -m dev.worker"""

from threading import Thread

from celery.beat import Service
from celery.signals import worker_ready

from dev.adapters import create_dev_adapters
from dev.celery_app import create_dev_celery_app
from dev.settings import DevSettings
from hoistbook.adapters.mqtt_publisher import MqttEventPublisher
from hoistbook.context import create_context
from hoistbook.worker.registration import register_scans


def main() -> None:
    settings = DevSettings()
    adapters = create_dev_adapters(settings, MqttEventPublisher(settings))
    app = create_dev_celery_app(settings)
    register_scans(app, create_context(settings, adapters))

    # The worker's own --beat option would fork a second process.
    @worker_ready.connect
    def start_beat(**_: object) -> None:
        beat = Service(app, scheduler_cls=app.conf.beat_scheduler)
        Thread(target=beat.start, daemon=True).start()

    app.worker_main(["--quiet", "worker", "--loglevel=warning"])


if __name__ == "__main__":
    main()
