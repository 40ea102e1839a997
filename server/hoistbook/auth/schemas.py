from uuid import UUID

from pydantic import BaseModel, Field

from hoistbook.members.models import Role
from hoistbook.schemas import ApiModel, ShortText


class NonceResponse(ApiModel):
    nonce: str


class AppleSignInRequest(ApiModel):
    identity_token: str = Field(max_length=8192)
    authorization_code: str | None = Field(default=None, max_length=1024)
    full_name: ShortText | None = Field(
        default=None, description="Apple supplies it on the first authorisation only."
    )


class BrowserSignInRequest(ApiModel):
    code_challenge: str = Field(
        pattern=r"^[0-9a-f]{64}$", description="The SHA-256 of `codeVerifier`."
    )


class BrowserSignInResponse(ApiModel):
    authorization_url: str


class AppleCallbackForm(BaseModel):
    """Every field has a default, so that any form redirects back to the app."""

    state: str = ""
    code: str = ""
    id_token: str = ""
    user: str = ""
    error: str = ""


class BrowserCodeRequest(ApiModel):
    code: ShortText
    code_verifier: ShortText


class PendingInvite(ApiModel):
    id: UUID
    shop_name: str
    role: Role


class Membership(ApiModel):
    shop_id: UUID
    member_id: UUID


class Account(ApiModel):
    user_id: UUID
    name: str | None
    email: str | None
    membership: Membership | None
    invites: list[PendingInvite] = Field(description="Those sent to `email`.")
    former_shop_name: str | None = Field(description="The shop that last removed them.")


class AccountDeletionRequest(ApiModel):
    shop_name: ShortText | None = Field(
        description="Confirms deleting the shop, if the caller is its only member."
    )


class AccountDeletion(ApiModel):
    needs_manual_apple_revocation: bool = Field(
        description="True if the server had no Apple token to revoke."
    )


class SignInResponse(ApiModel):
    session_token: str
    account: Account
