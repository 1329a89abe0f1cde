"""A plan's paces and the outlook for its goal time, from the runner's present fitness."""

from datetime import date
from operator import attrgetter

from sqlalchemy.ext.asyncio import AsyncSession

from waypace.fitness import paces
from waypace.fitness.estimate import Fitness, FitnessHistory, RunEvidence
from waypace.fitness.formulas import predict_duration_s, predict_slow_duration_s
from waypace.fitness.service import list_run_evidence
from waypace.plans.generator.sessions import SessionContent
from waypace.plans.models import Plan
from waypace.plans.schemas import GoalOutlook, GoalVerdict, TrainingSpeeds
from waypace.workouts.steps import WorkoutStep

# What consistent training adds to the fitness score.
WEEKLY_GAIN = 0.004
MAX_GAIN = 0.08
# A goal down to this share of the expected time is ambitious.
AMBITIOUS_TIME_FACTOR = 0.96


async def get_plan_fitness(db_session: AsyncSession, plan: Plan, today: date) -> Fitness | None:
    """The result that was entered at setup counts as a race on the plan's first day."""
    runs = await list_run_evidence(db_session, plan.user_id, today)
    if plan.result_score is not None:
        result_date = min(plan.start_date, today)
        runs.append(RunEvidence(plan.id, result_date, plan.result_score, True, None, None))
    return FitnessHistory(sorted(runs, key=attrgetter("local_date"))).get_fitness(today)


def calculate_plan_speeds(
    fitness: Fitness | None, race_distance_m: int | None
) -> TrainingSpeeds | None:
    """Return None when sessions should be described by effort instead."""
    if fitness is None or fitness.is_lower_bound:
        return None
    speeds = paces.calculate_training_speeds(fitness.score)
    if speeds is None:
        return None
    race = paces.calculate_race_speeds(fitness.score, race_distance_m) if race_distance_m else None
    return TrainingSpeeds(
        easy=speeds.easy, threshold=speeds.threshold, fast=speeds.interval, race=race
    )


def add_tune_up_pace(content: SessionContent, fitness: Fitness | None) -> tuple[WorkoutStep, ...]:
    """Return the steps of `content`. A tune-up has the pace of its own distance, not the plan's."""
    if content.focus != "tune_up":
        return content.steps
    speeds = calculate_plan_speeds(fitness, content.target_distance_m)
    speed_range = speeds.race if speeds else None
    return tuple(step.model_copy(update={"speed_range": speed_range}) for step in content.steps)


def _predict_time_s(score: float, distance_m: float) -> int:
    """The middle of the range, where the prediction is one."""
    duration_s = predict_duration_s(score, distance_m)
    return round((duration_s + (predict_slow_duration_s(score, distance_m) or duration_s)) / 2)


def assess_goal_time(
    plan: Plan, fitness: Fitness | None, today: date, *, is_prepared: bool
) -> GoalOutlook | None:
    """`is_prepared` is false if the plan's long runs are too short for the race."""
    if plan.goal_time_s is None:
        return None
    unknown = GoalOutlook(goal_time_s=plan.goal_time_s, verdict="unknown", expected_time_s=None)
    if fitness is None:
        return unknown
    gain = min(WEEKLY_GAIN * max((plan.target_date - today).days, 0) / 7, MAX_GAIN)
    expected_time_s = _predict_time_s(fitness.score * (1 + gain), plan.target_value)
    verdict: GoalVerdict = "out_of_reach"
    if plan.goal_time_s >= expected_time_s:
        verdict = "in_reach" if is_prepared else "needs_more_training"
    elif fitness.is_lower_bound:
        return unknown
    elif plan.goal_time_s >= expected_time_s * AMBITIOUS_TIME_FACTOR:
        verdict = "ambitious"
    return GoalOutlook(
        goal_time_s=plan.goal_time_s, verdict=verdict, expected_time_s=expected_time_s
    )
