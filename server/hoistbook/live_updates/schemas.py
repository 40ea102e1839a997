from uuid import UUID

from hoistbook.schemas import ApiModel


class BrokerCredentials(ApiModel):
    url: str
    username: str
    password: str
    topics: list[str]


class ChangeEvent(ApiModel):
    sync_version: int


class JobEvent(ChangeEvent):
    job_id: UUID
    version: int
