"""A file of `Fit/All Sessions` in a Google Takeout: one session, whose points are in a TCX file."""

import re
from typing import Any

from pydantic import AwareDatetime, Field

from waypace.imports.indexes.json_rows import VendorModel, convert_row, read_json
from waypace.imports.indexes.reader import IndexReader, IndexRow, OpenFile

# The directories are translated, but each file is named after its start.
PATH_PATTERN = re.compile(r"(^|/)\d{4}-\d\d-\d\dT\d\d[_:]\d\d[^/]*\.json$")
NON_WORKOUT_PATTERN = re.compile(r"sleep|still|in_vehicle|tilting")
TOTALS_BY_METRIC_NAME = {
    "com.google.distance.delta": "distance_m",
    "com.google.calories.expended": "calories",
}


class Aggregate(VendorModel):
    metric_name: str
    float_value: float | None = None


class Session(VendorModel):
    fitness_activity: str
    start_time: AwareDatetime
    end_time: AwareDatetime
    duration: str = Field(default="0s", pattern=r"^[0-9]+(\.[0-9]+)?s$")
    aggregate: list[Aggregate] = Field(default_factory=list)


def read_google_fit_rows(open_file: OpenFile) -> list[IndexRow]:
    return [convert_row("session", read_json(open_file), _build_row)]


def _build_row(label: str, value: Any) -> IndexRow:
    session = Session.model_validate(value)
    if NON_WORKOUT_PATTERN.match(session.fitness_activity):
        return IndexRow(label=label, refusal_reason="not_an_activity")
    totals = {
        TOTALS_BY_METRIC_NAME[item.metric_name]: item.float_value
        for item in session.aggregate
        if item.metric_name in TOTALS_BY_METRIC_NAME
    }
    totals["duration_s"] = (session.end_time - session.start_time).total_seconds()
    totals["moving_s"] = float(session.duration.removesuffix("s"))
    return IndexRow(
        label=label,
        start_time_s=session.start_time.timestamp(),
        # A name such as "running.treadmill" narrows the part before its dot.
        sport_names=[session.fitness_activity, session.fitness_activity.partition(".")[0]],
        totals=totals,
    )


GOOGLE_FIT_READER = IndexReader(PATH_PATTERN, read_google_fit_rows)
