"""Seeds a shop for each end-to-end test."""

from uuid import UUID

from fastapi import APIRouter

from dev.logins import Login, clone_login
from dev.seed import ShopKind, get_team, seed_shop
from dev.seed.jobs import JOBS
from dev.seed.records import derive_record_id
from hoistbook.dependencies import Context
from hoistbook.jobs.models import Job
from hoistbook.members.models import Member
from hoistbook.schemas import ApiModel

router = APIRouter()


class SeedShopRequest(ApiModel):
    kind: ShopKind


class MemberLogin(Login):
    member_id: UUID


class SeedShopResponse(ApiModel):
    shop_id: UUID
    logins: dict[str, MemberLogin]
    job_ids: dict[str, UUID]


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
