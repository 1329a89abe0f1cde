from math import floor


def round_half_up(value: float) -> int:
    """Round like the app's `Math.round`. The built-in `round` takes halves to the even number."""
    return floor(value + 0.5)
