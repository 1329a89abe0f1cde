"""Chooses the laps that describe one workout."""

from itertools import pairwise

from waypace.workouts.laps import MAX_LAP_COUNT, Lap

# Devices round a lap's start to whole seconds, and close a lap a moment late.
TIME_TOLERANCE_MS = 5_000


def select_laps(laps: list[Lap], start_time_s: float, duration_s: int) -> list[Lap] | None:
    """Return None unless the laps divide the workout."""
    start_ms, end_ms = start_time_s * 1000, (start_time_s + duration_s) * 1000
    laps_by_range = {
        (lap.start_ms, lap.end_ms): lap
        for lap in laps
        if lap.moving_s > 0 and start_ms <= (lap.start_ms + lap.end_ms) / 2 <= end_ms
    }
    selected_laps = _select_series([laps_by_range[key] for key in sorted(laps_by_range)])
    return selected_laps[:MAX_LAP_COUNT] if len(selected_laps) > 1 else None


def _select_series(laps: list[Lap]) -> list[Lap]:
    """Suunto counts pressed laps and automatic ones side by side. Splits replace the latter."""
    has_two_series = any(
        lap.is_automatic != next_lap.is_automatic
        and next_lap.start_ms < lap.end_ms - TIME_TOLERANCE_MS
        for lap, next_lap in pairwise(laps)
    )
    if not has_two_series:
        return laps
    pressed_laps = [lap for lap in laps if not lap.is_automatic]
    return pressed_laps if len(pressed_laps) > 1 else [lap for lap in laps if lap.is_automatic]
