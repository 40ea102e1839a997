from pydantic import Field

from hoistbook.adapters.push_sender import PushPlatform
from hoistbook.schemas import ApiModel

VISIBLE_ASCII_PATTERN = r"^[!-~]+$"


class PushTokenRequest(ApiModel):
    platform: PushPlatform
    token: str = Field(max_length=2048, pattern=VISIBLE_ASCII_PATTERN)
