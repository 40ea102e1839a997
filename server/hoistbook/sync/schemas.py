from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from pydantic import (
    BaseModel,
    Field,
    PlainValidator,
    TypeAdapter,
    ValidationError,
)

from hoistbook.error_handlers import describe_validation_errors
from hoistbook.errors import ErrorBody
from hoistbook.schemas import ApiModel, Timestamp
from hoistbook.sync.mutations import Mutation
from hoistbook.sync.records import ChangedRecords

MAX_PUSH_MUTATION_COUNT = 1000

mutation_adapter = TypeAdapter[Mutation](Mutation)


@dataclass(frozen=True)
class InvalidMutation:
    id: UUID | None
    error: ErrorBody


class MutationHeader(BaseModel):
    id: UUID


def find_mutation_id(value: object) -> UUID | None:
    try:
        return MutationHeader.model_validate(value).id
    except ValidationError:
        return None


def parse_mutation(value: object) -> Mutation | InvalidMutation:
    """Validate one mutation without failing the request that contains it."""
    try:
        return mutation_adapter.validate_python(value)
    except ValidationError as error:
        body = describe_validation_errors(error.errors())
        return InvalidMutation(id=find_mutation_id(value), error=body)


PushedMutation = Annotated[
    Mutation | InvalidMutation,
    PlainValidator(parse_mutation, json_schema_input_type=Mutation),
]


class PushRequest(ApiModel):
    mutations: list[PushedMutation] = Field(max_length=MAX_PUSH_MUTATION_COUNT)


class MutationResult(ApiModel):
    mutation_id: UUID | None = Field(description="Null if the id was not a UUID.")
    sync_version: int
    error: ErrorBody | None = Field(description="Null if the mutation was accepted.")


class PushResponse(ApiModel):
    results: list[MutationResult] = Field(description="In the order of the request.")


class PullMetadata(ApiModel):
    cursor: str = Field(description="Opaque; send it as `since` in the next pull.")
    remaining_count: int = Field(
        description="At least this many records follow. Zero only on the last page."
    )
    sync_version: int = Field(description="The shop's latest sync version.")
    server_time: Timestamp


class PullResponse(PullMetadata):
    changes: ChangedRecords
