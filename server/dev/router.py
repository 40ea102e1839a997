"""Unauthenticated routes for the sign-in stand-in and for arranging tests."""

from uuid import UUID

from fastapi import APIRouter

from dev.adapters.fake_apple import sign_identity_token
from dev.logins import DEMO_TEAM, FREE_TEAM, LOGIN_WITHOUT_SHOP, Login, clone_login
from dev.seed import ShopKind, get_team, seed_shop
from dev.seed.jobs import JOBS
from dev.seed.records import derive_record_id
from hoistbook.dependencies import Context
from hoistbook.jobs.models import Job
from hoistbook.members.models import Member
from hoistbook.schemas import ApiModel

router = APIRouter(prefix="/dev", include_in_schema=False)


class IdentityTokenRequest(ApiModel):
    subject: str
    email: str
    nonce: str


class IdentityTokenResponse(ApiModel):
    identity_token: str


class SeedShopRequest(ApiModel):
    kind: ShopKind


class MemberLogin(Login):
    member_id: UUID


class SeedShopResponse(ApiModel):
    shop_id: UUID
    logins: dict[str, MemberLogin]
    job_ids: dict[str, UUID]


@router.get("/logins")
def list_logins() -> list[Login]:
    return [*DEMO_TEAM.values(), *FREE_TEAM.values(), LOGIN_WITHOUT_SHOP]


@router.post("/identity-tokens")
def create_identity_token(
    context: Context, body: IdentityTokenRequest
) -> IdentityTokenResponse:
    identity_token = sign_identity_token(
        subject=body.subject,
        email=body.email,
        nonce=body.nonce,
        now=context.adapters.clock(),
    )
    return IdentityTokenResponse(identity_token=identity_token)


@router.post("/shops")
def create_isolated_shop(context: Context, body: SeedShopRequest) -> SeedShopResponse:
    """Seed a shop with users of its own, so that tests share no data."""
    team = {key: clone_login(login) for key, login in get_team(body.kind).items()}
    shop_id = seed_shop(context, kind=body.kind, team=team)
    logins = {
        key: MemberLogin(
            member_id=derive_record_id(shop_id, Member, key), **dict(login)
        )
        for key, login in team.items()
    }
    jobs = JOBS if body.kind == "demo" else []
    job_ids = {job.key: derive_record_id(shop_id, Job, job.key) for job in jobs}
    return SeedShopResponse(shop_id=shop_id, logins=logins, job_ids=job_ids)
