"""Makes every device download its shop again. Run it after restoring a backup."""

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from hoistbook.database import create_database_engine, create_session_factory
from hoistbook.settings import DatabaseSettings
from hoistbook.sync.models import SyncCounter


def start_sync_epoch(session: Session) -> int:
    """Invalidate every cursor of every shop, and return the number of shops."""
    statement = update(SyncCounter).values(epoch=func.gen_random_uuid())
    return len(session.scalars(statement.returning(SyncCounter.shop_id)).all())


def main() -> None:
    engine = create_database_engine(DatabaseSettings().database_url.get_secret_value())
    with create_session_factory(engine).begin() as session:
        shop_count = start_sync_epoch(session)
    engine.dispose()
    print(f"Started a new sync epoch: shop_count={shop_count}")


if __name__ == "__main__":
    main()
