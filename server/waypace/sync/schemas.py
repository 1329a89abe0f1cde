from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation, TypeAdapter

from waypace.kit.schemas import ApiModel, FieldError, Privacy, Timestamp
from waypace.tracks.schemas import Track
from waypace.workouts.schemas import (
    ActivityTypeId,
    AvgCadence,
    AvgHr,
    AvgStrideM,
    Calories,
    DistanceM,
    DurationS,
    EditKey,
    Effort,
    ElevGainM,
    HrHistogram,
    Notes,
    RaceResult,
    SummaryPolyline,
    Title,
    UtcOffsetMin,
    WorkoutFields,
    WorkoutResponse,
    WorkoutTrim,
)

MAX_BATCH_MUTATION_COUNT = 100


class BaseMutation(ApiModel):
    mutation_id: UUID
    workout_id: UUID
    updated_at: Timestamp


class WorkoutEdit(ApiModel):
    """Only the fields that the user changed. A trim comes with `startAt` and every metric.

    Null `calories` ask for the estimate. The server recalculates whatever follows from a change.
    """

    activity_type_id: ActivityTypeId | None = None
    title: Title | None = None
    notes: Notes | None = None
    effort: Effort | None = None
    privacy: Privacy | None = None
    is_map_hidden: bool | None = None
    is_map_whole: bool | None = None
    is_excluded_from_records: bool | None = None
    race: RaceResult | None = None
    shoe_id: UUID | None = None
    start_at: Timestamp | None = None
    utc_offset_min: UtcOffsetMin | None = None
    trim: WorkoutTrim | None = None
    duration_s: DurationS | None = None
    moving_s: DurationS | None = None
    distance_m: DistanceM | None = None
    retained_distance_m: DistanceM | None = None
    elev_gain_m: ElevGainM | None = None
    calories: Calories | None = None
    avg_hr: AvgHr | None = None
    avg_cadence: AvgCadence | None = None
    avg_stride_m: AvgStrideM | None = None
    summary_polyline: SummaryPolyline | None = None
    hr_histogram: HrHistogram | None = None


class EditTime(ApiModel):
    phone_time: Timestamp | None = Field(
        description="By the phone's clock. Null for a value that is offered again after a restore."
    )
    min_time: Timestamp = Field(
        description="By the server's clock: after the value that it changed."
    )


class WriteMutation(BaseMutation):
    edit_times: Annotated[dict[EditKey, EditTime], Field(max_length=50)] | None = Field(
        default=None,
        description="What the user changed. Without it, each value that differs, at `updatedAt`.",
    )


class CreateMutation(WriteMutation):
    kind: Literal["create"]
    workout: WorkoutFields
    track: Track | None


class EditMutation(WriteMutation):
    kind: Literal["edit"]
    workout: WorkoutEdit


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
    """`workout` has the latest value of each field: the mutation's, or a later edit's."""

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
