from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped

from hoistbook.jobs.models import JobLine
from hoistbook.sync.models import ShopScopedModel, create_shop_reference


class UploadState(StrEnum):
    PENDING = auto()
    UPLOADED = auto()
    FAILED = auto()


class Photo(JobLine):
    __tablename__ = "photos"
    __table_args__ = (create_shop_reference("job_id", "jobs"),)

    storage_key: Mapped[str]
    upload_state: Mapped[UploadState]
    taken_at: Mapped[datetime]


class Logo(ShopScopedModel):
    """An uploaded logo. It outlives its replacement, because invoices refer to it."""

    __tablename__ = "logos"

    storage_key: Mapped[str]
