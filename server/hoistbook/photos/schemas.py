from typing import Literal
from uuid import UUID

from hoistbook.photos.models import UploadState
from hoistbook.schemas import ApiModel, Timestamp, TimestampInput
from hoistbook.sync.base_schemas import BaseMutation, SyncedRecord


class PhotoRecord(SyncedRecord):
    job_id: UUID
    storage_key: str
    upload_state: UploadState
    taken_at: Timestamp


class PhotoFields(ApiModel):
    job_id: UUID
    taken_at: TimestampInput


class CreatePhoto(BaseMutation):
    type: Literal["photo.create"]
    fields: PhotoFields


class DeletePhoto(BaseMutation):
    type: Literal["photo.delete"]


class RestorePhoto(BaseMutation):
    type: Literal["photo.restore"]


PhotoMutation = CreatePhoto | DeletePhoto | RestorePhoto


class UploadResponse(ApiModel):
    storage_key: str
