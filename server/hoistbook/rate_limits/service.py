"""A fixed-window rate limiter, shared by all server processes through PostgreSQL."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hoistbook.context import ServerContext
from hoistbook.errors import ApiError, ErrorCode
from hoistbook.rate_limits.models import RateLimitCounter


def enforce_rate_limit(
    context: ServerContext, *, key: str, limit: int, window: timedelta
) -> None:
    """Count one attempt for `key`, and raise if that exceeds `limit` in `window`.

    It commits on its own connection, so that a failed request still counts. Call it
    before opening the request's transaction.
    """
    now = context.adapters.clock()
    with context.session_factory.begin() as session:
        session.execute(
            delete(RateLimitCounter).where(
                RateLimitCounter.key == key, RateLimitCounter.expires_at <= now
            )
        )
        attempt_count = session.scalars(
            insert(RateLimitCounter)
            .values(key=key, attempt_count=1, expires_at=now + window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={"attempt_count": RateLimitCounter.attempt_count + 1},
            )
            .returning(RateLimitCounter.attempt_count)
        ).one()
    if attempt_count > limit:
        message = f"attempt_count={attempt_count} exceeds limit={limit} per {window}"
        raise ApiError(ErrorCode.RATE_LIMITED, message)
