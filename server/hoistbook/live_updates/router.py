from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.live_updates.grants import grant_broker_access
from hoistbook.live_updates.schemas import BrokerCredentials
from hoistbook.live_updates.topics import list_shop_topics

router = APIRouter(prefix="/live-updates", tags=["live updates"])


@router.post("/credentials")
def create_broker_credentials(
    context: Context, member: CurrentMember
) -> BrokerCredentials:
    """Issue this device's subscribe-only credentials, replacing any it had."""
    return BrokerCredentials(
        url=context.settings.mqtt_public_url,
        username=str(member.device_session_id),
        password=grant_broker_access(context, member),
        topics=list_shop_topics(member.shop_id),
    )
