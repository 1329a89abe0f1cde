from typing import Annotated, Literal

from pydantic import Field

from waypace.kit.schemas import ApiModel

FormMetricName = Literal["cadence", "stepLength", "groundContact", "verticalOscillation"]

# What a running person can produce; a value outside is a sensor's placeholder.
DYNAMICS_RANGES = {"ground_contact_ms": (100, 600), "vertical_oscillation_mm": (20, 250)}


class RunningDynamics(ApiModel):
    """Averages over a whole workout."""

    ground_contact_ms: Annotated[float, Field(gt=0, le=1_000)] | None = None
    vertical_oscillation_mm: Annotated[float, Field(gt=0, le=1_000)] | None = None


class FormMetric(ApiModel):
    metric: FormMetricName
    value: float = Field(description="Steps per minute, metres, milliseconds or millimetres.")
    usual_value: float | None = Field(description="The median of earlier runs at a similar pace.")


class FormTip(ApiModel):
    metric: FormMetricName
    value: float
    usual_value: float
    is_improvement: bool


class CadenceTrend(ApiModel):
    """Steps per minute while running, in the first and last third of the moving time."""

    direction: Literal["faded", "steady", "rose"]
    first_third_value: int
    last_third_value: int


class RunningFormResponse(ApiModel):
    metrics: list[FormMetric] = Field(description="Empty unless a watch supplied them for a run.")
    tips: list[FormTip]
    cadence_trend: CadenceTrend | None = None
