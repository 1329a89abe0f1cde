"""The speeds that no runner sustains. Mirrors src/domain/track/runningSpeed.ts."""

MAX_SPEEDS_MPS_BY_WINDOW_S = {30: 9.0, 120: 7.5}
MIN_WINDOW_S = min(MAX_SPEEDS_MPS_BY_WINDOW_S)


def is_too_fast_for_running(distance_m: float, duration_s: float) -> bool:
    return duration_s >= MIN_WINDOW_S and any(
        duration_s >= window_s and distance_m > max_speed_mps * duration_s
        for window_s, max_speed_mps in MAX_SPEEDS_MPS_BY_WINDOW_S.items()
    )
