from http import HTTPStatus

from fastapi import APIRouter

from hoistbook.auth.dependencies import CurrentMember
from hoistbook.dependencies import Context
from hoistbook.notifications.schemas import PushTokenRequest
from hoistbook.notifications.tokens import save_push_token

router = APIRouter(tags=["notifications"])


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT)
def register_push_token(
    context: Context, member: CurrentMember, body: PushTokenRequest
) -> None:
    """Send the member's notifications to this device until its session ends."""
    with context.session_factory.begin() as session:
        save_push_token(
            session, member=member, platform=body.platform, value=body.token
        )
