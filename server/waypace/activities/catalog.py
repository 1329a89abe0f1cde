"""The activity catalog. The app imports the same JSON file."""

from importlib.resources import files

from waypace.kit.schemas import ApiModel


class ActivityCategory(ApiModel):
    id: str
    name: str
    icon: str
    max_speed_mps: float
    is_on_foot: bool


class ActivityType(ApiModel):
    id: int
    name: str
    category: str
    activity_family: str
    met: float
    uses_gps: bool
    compendium_code: str
    # Search terms that the name lacks, separated by spaces.
    keywords: str = ""
    # Ascending (minimum speed, MET) pairs, in the compendium's own unit.
    met_by_speed_mph: list[tuple[float, float]] | None = None

    @property
    def is_on_foot(self) -> bool:
        return CATEGORIES_BY_ID[self.category].is_on_foot

    @property
    def has_distance(self) -> bool:
        """Mirrors `hasDistance` in src/domain/activityCatalog.ts."""
        return self.uses_gps or self.activity_family in ("run", "walk", "ride", "swim", "row")


class ActivityCatalog(ApiModel):
    categories: list[ActivityCategory]
    activity_types: list[ActivityType]


CATALOG = ActivityCatalog.model_validate_json(
    files("waypace.activities").joinpath("catalog.json").read_bytes()
)
ACTIVITY_TYPES_BY_ID = {activity_type.id: activity_type for activity_type in CATALOG.activity_types}
CATEGORIES_BY_ID = {category.id: category for category in CATALOG.categories}
RUN_ACTIVITY_TYPE_IDS = [
    activity_type.id
    for activity_type in CATALOG.activity_types
    if activity_type.activity_family == "run"
]
