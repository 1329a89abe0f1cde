from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation, TypeAdapter

from waypace.kit.schemas import ApiModel, FieldError, Timestamp
from waypace.tracks.schemas import Track
from waypace.workouts.schemas import EditableWorkoutFields, WorkoutFields, WorkoutResponse

MAX_BATCH_MUTATION_COUNT = 100


class BaseMutation(ApiModel):
    mutation_id: UUID
    workout_id: UUID
    updated_at: Timestamp


class CreateMutation(BaseMutation):
    kind: Literal["create"]
    workout: WorkoutFields
    track: Track | None


class EditMutation(BaseMutation):
    kind: Literal["edit"]
    workout: EditableWorkoutFields


class DeleteMutation(BaseMutation):
    kind: Literal["delete"]


WorkoutMutation = Annotated[
    CreateMutation | EditMutation | DeleteMutation, Field(discriminator="kind")
]
MUTATION_ADAPTER: TypeAdapter[WorkoutMutation] = TypeAdapter(WorkoutMutation)


class SyncRequest(ApiModel):
    # The sync service validates each item, so that an invalid one does not fail the batch.
    mutations: list[SkipValidation[WorkoutMutation]] = Field(max_length=MAX_BATCH_MUTATION_COUNT)


class Tombstone(ApiModel):
    workout_id: UUID
    revision: int
    merged_into_id: UUID | None


class StoredResult(ApiModel):
    """`workout` is the winning version: the mutation's, or a later edit's."""

    status: Literal["stored"]
    workout: WorkoutResponse


class DeletedResult(Tombstone):
    """The workout no longer exists under its id. `mergedIntoId` is set for a duplicate."""

    status: Literal["deleted"]


class RejectedResult(ApiModel):
    status: Literal["rejected"]
    field_errors: list[FieldError]


MutationResult = Annotated[
    StoredResult | DeletedResult | RejectedResult, Field(discriminator="status")
]


class SyncResponse(ApiModel):
    results: list[MutationResult] = Field(description="One per mutation, in the same order.")


class WorkoutChanges(ApiModel):
    sync_epoch: UUID
    workouts: list[WorkoutResponse]
    tombstones: list[Tombstone]
    last_revision: int = Field(description="The `afterRevision` of the next request.")
    has_more: bool
