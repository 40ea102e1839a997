from dev.adapters.fake_apple import AUDIENCE, FakeAppleKeySource
from dev.adapters.fake_broker_access_control import FakeBrokerAccessControl
from dev.settings import DevSettings
from hoistbook.adapters import Adapters
from hoistbook.adapters.apple_identity import AppleIdentityVerifier
from hoistbook.adapters.broker import EventPublisher
from hoistbook.clock import get_system_time


def create_dev_adapters(
    settings: DevSettings, event_publisher: EventPublisher
) -> Adapters:
    return Adapters(
        clock=get_system_time,
        identity_verifier=AppleIdentityVerifier(
            key_source=FakeAppleKeySource(), audiences=[AUDIENCE]
        ),
        event_publisher=event_publisher,
        broker_access_control=FakeBrokerAccessControl(settings),
    )
