"""The production entry point, for `uvicorn --factory`."""

import gc

from fastapi import FastAPI

from hoistbook.adapters import Adapters
from hoistbook.adapters.apple_identity import APPLE_ISSUER, AppleIdentityVerifier
from hoistbook.adapters.apple_keys import AppleKeySource
from hoistbook.adapters.apple_oauth import AppleOAuthClient, AppleSettings
from hoistbook.adapters.gorush import GorushSettings, create_push_sender
from hoistbook.adapters.inventree import CatalogueSettings, create_inventree_catalogue
from hoistbook.adapters.kannel import create_text_gateway
from hoistbook.adapters.mosquitto import MosquittoAccessControl
from hoistbook.adapters.mqtt_client import MqttSettings
from hoistbook.adapters.mqtt_publisher import MqttEventPublisher
from hoistbook.adapters.s3_object_store import S3ObjectStore, S3Settings
from hoistbook.adapters.scan_queue import CeleryScanQueue
from hoistbook.adapters.smtp import SmtpMailSender, SmtpSettings
from hoistbook.adapters.store_verifiers import create_store_verifiers
from hoistbook.app import create_app
from hoistbook.clock import get_system_time
from hoistbook.logs import LogSettings, configure_logging
from hoistbook.settings import Settings
from hoistbook.worker.celery_app import CelerySettings, create_celery_app


def create_production_adapters() -> Adapters:
    apple_settings = AppleSettings()
    mqtt_settings = MqttSettings()
    task_broker_url = CelerySettings().celery_broker_url.get_secret_value()
    return Adapters(
        clock=get_system_time,
        identity_verifier=AppleIdentityVerifier(
            key_source=AppleKeySource(base_url=APPLE_ISSUER, clock=get_system_time),
            audiences=[
                apple_settings.apple_bundle_id,
                apple_settings.apple_services_id,
            ],
        ),
        apple_oauth=AppleOAuthClient(
            apple_settings, base_url=APPLE_ISSUER, clock=get_system_time
        ),
        broker_access_control=MosquittoAccessControl(mqtt_settings),
        mail_sender=SmtpMailSender(SmtpSettings()),
        object_store=S3ObjectStore(S3Settings()),
        parts_catalogue=create_inventree_catalogue(CatalogueSettings()),
        purchase_verifiers=create_store_verifiers(get_system_time),
        push_sender=create_push_sender(
            GorushSettings(), bundle_id=apple_settings.apple_bundle_id
        ),
        scan_queue=CeleryScanQueue(create_celery_app(task_broker_url)),
        text_gateway=create_text_gateway(),
        # Last, so that an invalid setting cannot leave its thread reconnecting.
        event_publisher=MqttEventPublisher(mqtt_settings),
    )


def create_production_app() -> FastAPI:
    configure_logging(LogSettings())
    # Keeps the objects created at start-up out of every later garbage collection.
    gc.freeze()
    return create_app(Settings(), create_production_adapters())
