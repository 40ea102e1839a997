from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.live_updates.schemas import BrokerCredentials
from hoistbook.live_updates.topics import list_shop_topics

router = APIRouter(prefix="/live-updates", tags=["live updates"])


@router.post("/credentials")
def create_broker_credentials(
    context: Context, member: CurrentMember
) -> BrokerCredentials:
    """Issue this device's subscribe-only credentials, replacing any it had."""
    username = str(member.device_session_id)
    password = context.adapters.broker_access_control.grant_access(
        username=username, shop_id=member.shop_id
    )
    return BrokerCredentials(
        url=context.settings.mqtt_public_url,
        username=username,
        password=password,
        topics=list_shop_topics(member.shop_id),
    )
