"""The fitness score of Daniels and Gilbert (Oxygen Power, 1979), and what follows from it."""

from math import exp, sqrt

# oxygen_cost = constant + linear * v + quadratic * v², with v in metres per minute.
COST_CONSTANT, COST_LINEAR, COST_QUADRATIC = -4.6, 0.182258, 0.000104
# The formula is optimistic beyond this distance, so a prediction there is a range.
MAX_RELIABLE_DISTANCE_M = 30_000
SLOW_PREDICTION_FACTOR = 1.065
# Each iteration makes the error several times smaller.
PREDICTION_ITERATION_COUNT = 12


def calculate_oxygen_cost(speed_mps: float) -> float:
    speed_m_per_min = speed_mps * 60
    return COST_CONSTANT + COST_LINEAR * speed_m_per_min + COST_QUADRATIC * speed_m_per_min**2


def calculate_sustainable_fraction(duration_s: float) -> float:
    minutes = duration_s / 60
    return 0.8 + 0.1894393 * exp(-0.012778 * minutes) + 0.2989558 * exp(-0.1932605 * minutes)


def calculate_fitness_score(distance_m: float, duration_s: float) -> float:
    oxygen_cost = calculate_oxygen_cost(distance_m / duration_s)
    return oxygen_cost / calculate_sustainable_fraction(duration_s)


def calculate_speed_mps(score: float, fraction: float) -> float:
    """The speed whose oxygen cost is `fraction` of `score`."""
    discriminant = COST_LINEAR**2 - 4 * COST_QUADRATIC * (COST_CONSTANT - score * fraction)
    return (sqrt(discriminant) - COST_LINEAR) / (2 * COST_QUADRATIC) / 60


def predict_duration_s(score: float, distance_m: float) -> float:
    duration_s = 0.0
    for _ in range(PREDICTION_ITERATION_COUNT):
        fraction = calculate_sustainable_fraction(duration_s)
        duration_s = distance_m / calculate_speed_mps(score, fraction)
    return duration_s


def predict_slow_duration_s(score: float, distance_m: float) -> float | None:
    """The slow end of the prediction's range, or None if the prediction is one value."""
    if distance_m <= MAX_RELIABLE_DISTANCE_M:
        return None
    return predict_duration_s(score, distance_m) * SLOW_PREDICTION_FACTOR
