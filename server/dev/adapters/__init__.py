from dev.adapters.directory_object_store import (
    DirectoryObjectStore,
    get_object_directory,
)
from dev.adapters.fake_apple import AUDIENCE, FakeAppleKeySource, FakeAppleOAuth
from dev.adapters.fake_broker_access_control import FakeBrokerAccessControl
from dev.adapters.fake_parts_catalogue import FakePartsCatalogue
from dev.adapters.fake_purchase_verifier import FAKE_STORE, FakePurchaseVerifier
from dev.adapters.file_mail_sender import FileMailSender
from dev.adapters.file_push_sender import FilePushSender
from dev.adapters.logging_text_gateway import LoggingTextGateway
from dev.celery_app import create_dev_celery_app
from dev.settings import DevSettings
from hoistbook.adapters import Adapters
from hoistbook.adapters.apple_identity import AppleIdentityVerifier
from hoistbook.adapters.broker import EventPublisher
from hoistbook.adapters.scan_queue import CeleryScanQueue
from hoistbook.clock import get_system_time


def create_dev_adapters(
    settings: DevSettings, event_publisher: EventPublisher
) -> Adapters:
    return Adapters(
        clock=get_system_time,
        identity_verifier=AppleIdentityVerifier(
            key_source=FakeAppleKeySource(), audiences=[AUDIENCE]
        ),
        apple_oauth=FakeAppleOAuth(),
        event_publisher=event_publisher,
        broker_access_control=FakeBrokerAccessControl(settings),
        mail_sender=FileMailSender(settings.mail_directory),
        object_store=DirectoryObjectStore(get_object_directory(settings)),
        parts_catalogue=FakePartsCatalogue(),
        purchase_verifiers={FAKE_STORE: FakePurchaseVerifier(settings)},
        push_sender=FilePushSender(settings),
        scan_queue=CeleryScanQueue(create_dev_celery_app(settings)),
        text_gateway=LoggingTextGateway(),
    )
