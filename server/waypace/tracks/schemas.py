from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from waypace.kit.schemas import ApiModel, Latitude, Longitude

# 48 hours at one point per second, with a margin for the points that mark pauses.
MAX_TRACK_POINT_COUNT = 200_000
MAX_SEGMENT_INDEX = 32_767
MAX_TIMESTAMP_MS = 7_258_118_400_000

AltitudeSource = Literal["gps", "barometer"]
ColumnLimits = Field(min_length=1, max_length=MAX_TRACK_POINT_COUNT, fail_fast=True)


class Track(ApiModel):
    """Track points as parallel arrays. `t` is Unix time in milliseconds.

    A point without a position carries time and sensor values only. `segmentIndex` changes at
    each pause.
    """

    altitude_source: AltitudeSource
    t: Annotated[list[Annotated[int, Field(ge=0, le=MAX_TIMESTAMP_MS)]], ColumnLimits]
    segment_index: Annotated[list[Annotated[int, Field(ge=0, le=MAX_SEGMENT_INDEX)]], ColumnLimits]
    lat: Annotated[list[Latitude | None], ColumnLimits]
    lng: Annotated[list[Longitude | None], ColumnLimits]
    alt_m: Annotated[list[Annotated[float, Field(ge=-1e6, le=1e6)] | None], ColumnLimits]
    accuracy_m: Annotated[list[Annotated[float, Field(ge=0, le=1e8)] | None], ColumnLimits]
    hr: Annotated[list[Annotated[int, Field(ge=0, le=300)] | None], ColumnLimits]
    cadence: Annotated[list[Annotated[int, Field(ge=0, le=600)] | None], ColumnLimits]
    stride_m: Annotated[list[Annotated[float, Field(ge=0, le=10)] | None], ColumnLimits]
    distance_m: (
        Annotated[list[Annotated[float, Field(ge=0, le=2e7)] | None], ColumnLimits] | None
    ) = Field(
        default=None,
        exclude_if=lambda column: column is None,
        description="The device's own cumulative distance, if it recorded one.",
    )

    @model_validator(mode="after")
    def validate_column_lengths(self) -> Self:
        for name, column in self:
            if isinstance(column, list) and len(column) != len(self.t):
                raise ValueError(f"{name} must have {len(self.t)} items like t, got {len(column)}")
        return self
