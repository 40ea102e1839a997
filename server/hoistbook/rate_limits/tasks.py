from sqlalchemy import delete

from hoistbook.context import ServerContext
from hoistbook.rate_limits.models import RateLimitCounter


def delete_expired_counters(context: ServerContext) -> None:
    is_expired = RateLimitCounter.expires_at <= context.adapters.clock()
    with context.session_factory.begin() as session:
        session.execute(delete(RateLimitCounter).where(is_expired))
