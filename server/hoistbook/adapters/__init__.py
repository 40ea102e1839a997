"""Interfaces to external systems. Each entry point chooses the implementations."""

from dataclasses import dataclass

from hoistbook.adapters.apple_identity import AppleIdentityVerifier
from hoistbook.adapters.broker import BrokerAccessControl, EventPublisher
from hoistbook.clock import Clock


@dataclass(frozen=True, kw_only=True)
class Adapters:
    clock: Clock
    identity_verifier: AppleIdentityVerifier
    event_publisher: EventPublisher
    broker_access_control: BrokerAccessControl
