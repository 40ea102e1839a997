"""Interfaces to external systems. Each entry point chooses the implementations."""

from dataclasses import dataclass

from hoistbook.adapters.apple_identity import AppleIdentityVerifier
from hoistbook.adapters.apple_oauth import AppleOAuth
from hoistbook.adapters.broker import BrokerAccessControl, EventPublisher
from hoistbook.adapters.mail_sender import MailSender
from hoistbook.adapters.object_store import ObjectStore
from hoistbook.adapters.parts_catalogue import PartsCatalogue
from hoistbook.adapters.purchase_verifier import PurchaseVerifier, Store
from hoistbook.adapters.push_sender import PushSender
from hoistbook.adapters.scan_queue import ScanQueue
from hoistbook.adapters.text_gateway import TextGateway
from hoistbook.clock import Clock


@dataclass(frozen=True, kw_only=True)
class Adapters:
    clock: Clock
    identity_verifier: AppleIdentityVerifier
    apple_oauth: AppleOAuth
    event_publisher: EventPublisher
    broker_access_control: BrokerAccessControl
    mail_sender: MailSender
    object_store: ObjectStore
    parts_catalogue: PartsCatalogue
    purchase_verifiers: dict[Store, PurchaseVerifier]
    push_sender: PushSender
    scan_queue: ScanQueue
    text_gateway: TextGateway
