from uuid import UUID

from pydantic import Field

from hoistbook.schemas import ApiModel, ShortText


class NonceResponse(ApiModel):
    nonce: str


class AppleSignInRequest(ApiModel):
    identity_token: str = Field(max_length=8192)
    full_name: ShortText | None = Field(
        default=None, description="Apple supplies it on the first authorisation only."
    )


class Membership(ApiModel):
    shop_id: UUID
    member_id: UUID


class Account(ApiModel):
    user_id: UUID
    name: str | None
    email: str | None
    membership: Membership | None


class SignInResponse(ApiModel):
    session_token: str
    account: Account
