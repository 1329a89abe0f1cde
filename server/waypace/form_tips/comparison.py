"""Compares a run's form with the runner's own. There is no ideal value to compare with."""

from statistics import median
from typing import NamedTuple

from waypace.form_tips.schemas import FormMetric, FormMetricName, FormTip

MIN_COMPARED_RUN_COUNT = 3
MAX_TIP_COUNT = 2

FormValues = dict[FormMetricName, float]


class TipRule(NamedTuple):
    # A smaller relative change is day-to-day variation, or follows from the difference in pace.
    min_change: float
    is_increase_better: bool

    def is_improvement(self, change: float) -> bool:
        return change > 0 if self.is_increase_better else change < 0


TIP_RULES: dict[FormMetricName, TipRule] = {
    "cadence": TipRule(0.03, is_increase_better=True),
    "stepLength": TipRule(0.07, is_increase_better=False),
    "groundContact": TipRule(0.05, is_increase_better=False),
    "verticalOscillation": TipRule(0.06, is_increase_better=False),
}


def compare_form(values: FormValues, earlier_runs: list[FormValues]) -> list[FormMetric]:
    metrics = []
    for metric, value in values.items():
        earlier_values = [run[metric] for run in earlier_runs if metric in run]
        has_history = len(earlier_values) >= MIN_COMPARED_RUN_COUNT
        usual_value = median(earlier_values) if has_history else None
        metrics.append(FormMetric(metric=metric, value=value, usual_value=usual_value))
    return metrics


def select_tips(metrics: list[FormMetric]) -> list[FormTip]:
    """Return the most significant changes, with improvements last."""
    tips = [
        FormTip(
            metric=item.metric,
            value=item.value,
            usual_value=item.usual_value,
            is_improvement=TIP_RULES[item.metric].is_improvement(item.value - item.usual_value),
        )
        for item in metrics
        if item.usual_value
    ]
    tips = [tip for tip in tips if _calculate_significance(tip) >= 1]
    # At one pace, cadence and step length are the same observation.
    if any(tip.metric == "cadence" for tip in tips):
        tips = [tip for tip in tips if tip.metric != "stepLength"]
    tips.sort(key=lambda tip: (tip.is_improvement, -_calculate_significance(tip)))
    return tips[:MAX_TIP_COUNT]


def _calculate_significance(tip: FormTip) -> float:
    return abs(tip.value / tip.usual_value - 1) / TIP_RULES[tip.metric].min_change
