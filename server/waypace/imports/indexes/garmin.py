"""`*_summarizedActivities.json` of a Garmin export, in centimetres and milliseconds.

It does not name its files. Its calories are left out, because sources disagree on their unit.
"""

import re
from typing import Any

from pydantic import AliasChoices, Field, FiniteFloat, TypeAdapter, ValidationError

from waypace.imports.errors import FileRefusedError
from waypace.imports.indexes.json_rows import VendorModel, convert_row, read_json
from waypace.imports.indexes.reader import IndexReader, IndexRow, OpenFile

# A multisport activity has a row for the whole, besides one for each sport and transition.
NON_WORKOUT_TYPE_PATTERN = re.compile(r"multi_sport|transition")


class SummaryPage(VendorModel):
    summarized_activities_export: list[Any]


class Summary(VendorModel):
    start_time_gmt: FiniteFloat = Field(
        validation_alias=AliasChoices("startTimeGmt", "beginTimestamp")
    )
    start_time_local: FiniteFloat | None = None
    name: str | None = None
    description: str | None = None
    activity_type: str | None = None
    sport_type: str | None = None
    duration: float | None = None
    elapsed_duration: float | None = None
    distance: float | None = None
    elevation_gain: float | None = None
    avg_hr: float | None = None


def read_garmin_rows(open_file: OpenFile) -> list[IndexRow]:
    document = read_json(open_file)
    try:
        pages = TypeAdapter(list[SummaryPage]).validate_python(
            document if isinstance(document, list) else [document]
        )
    except ValidationError as error:
        raise FileRefusedError("unreadable_index", "the JSON lacks Garmin's list") from error
    values = (value for page in pages for value in page.summarized_activities_export)
    return [
        convert_row(f"activity {number}", value, _build_row)
        for number, value in enumerate(values, start=1)
    ]


def _build_row(label: str, value: Any) -> IndexRow:
    summary = Summary.model_validate(value)
    if NON_WORKOUT_TYPE_PATTERN.search(summary.activity_type or ""):
        return IndexRow(label=label, refusal_reason="not_an_activity")
    local_time_ms = summary.start_time_local
    return IndexRow(
        label=label,
        start_time_s=summary.start_time_gmt / 1000,
        utc_offset_min=(
            round((local_time_ms - summary.start_time_gmt) / 60_000) if local_time_ms else None
        ),
        title=summary.name or "",
        notes=summary.description or "",
        sport_names=[summary.activity_type or "", summary.sport_type or ""],
        totals={
            "duration_s": (summary.elapsed_duration or 0) / 1000,
            "moving_s": (summary.duration or 0) / 1000,
            "distance_m": (summary.distance or 0) / 100,
            "elev_gain_m": (summary.elevation_gain or 0) / 100,
            "avg_hr": summary.avg_hr,
        },
    )


GARMIN_READER = IndexReader(re.compile(r"summarizedActivities\.json$"), read_garmin_rows)
