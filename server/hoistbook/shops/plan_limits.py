from uuid import UUID

from sqlalchemy import func, select

from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.jobs.models import Job, JobStatus
from hoistbook.shops.models import Plan, Shop
from hoistbook.sync.transaction import ShopTransaction

FREE_JOB_LIMIT = 5


def require_pro_plan(shop: Shop) -> None:
    if shop.plan != Plan.PRO:
        message = f"shop_id={shop.id} has plan={shop.plan}; expected pro"
        raise ApiError(ErrorCode.PRO_PLAN_REQUIRED, message)


def require_pro_shop(context: ServerContext, *, shop_id: UUID) -> None:
    """Check the plan without taking the shop's lock."""
    with context.session_factory() as session:
        require_pro_plan(session.get_one(Shop, (shop_id, shop_id)))


def require_job_capacity(transaction: ShopTransaction) -> None:
    """Raise unless the shop's plan allows one more job that is not invoiced."""
    if transaction.get_shop().plan == Plan.PRO:
        return
    active_job_count = transaction.session.scalars(
        select(func.count()).where(
            Job.shop_id == transaction.shop_id,
            Job.status.in_([JobStatus.OPEN, JobStatus.COMPLETE]),
            Job.deleted_at.is_(None),
        )
    ).one()
    if active_job_count >= FREE_JOB_LIMIT:
        message = f"active_job_count={active_job_count}; the limit is {FREE_JOB_LIMIT}"
        raise ApiError(ErrorCode.JOB_LIMIT_REACHED, message)
