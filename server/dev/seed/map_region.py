# SLOT: the feature owner replaces this file.
from waypace.settings import Settings


def import_sample_region(settings: Settings) -> None:
    pass
