"""The laps of a seeded interval session."""

from collections.abc import Sequence
from itertools import groupby
from statistics import mean

import numpy as np

from waypace.tracks.geo import calculate_cumulative_distances_m
from waypace.tracks.schemas import Track
from waypace.workouts.laps import Lap
from waypace.workouts.steps import SpeedRange, StepKind, WorkoutStep

TARGET_TOLERANCE = 0.05


def build_laps(track: Track, part_kinds: Sequence[StepKind]) -> list[Lap]:
    """`part_kinds` divides `track` into equal parts, and neighbours of one kind form a lap."""
    distances_m = calculate_cumulative_distances_m(np.array([track.lat, track.lng], float).T)
    laps, part_count, start_index = [], 0, 0
    for kind, parts in groupby(part_kinds):
        part_count += len(list(parts))
        end_index = (len(track.t) - 1) * part_count // len(part_kinds)
        laps.append(
            Lap(
                start_ms=track.t[start_index],
                end_ms=track.t[end_index],
                moving_s=(track.t[end_index] - track.t[start_index]) / 1000,
                distance_m=float(distances_m[end_index] - distances_m[start_index]),
                step=WorkoutStep(kind=kind),
            )
        )
        start_index = end_index
    _set_repeat_targets([lap for lap in laps if lap.step and lap.step.kind == "fast"])
    return laps


def _set_repeat_targets(repeats: list[Lap]) -> None:
    """The target lies around the mean speed, so that most repeats meet it."""
    speed_mps = mean((lap.distance_m or 0) / lap.moving_s for lap in repeats)
    speed_range = SpeedRange(
        min_mps=speed_mps * (1 - TARGET_TOLERANCE), max_mps=speed_mps * (1 + TARGET_TOLERANCE)
    )
    for lap in repeats:
        lap.step = WorkoutStep(kind="fast", speed_range=speed_range)
