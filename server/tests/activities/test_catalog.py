from waypace.activities.catalog import CATALOG, CATEGORIES_BY_ID


async def test_the_endpoint_lists_over_600_activity_types(client):
    response = await client.get("/activity-types")

    assert len(response.json()["activityTypes"]) > 600


def test_ids_are_consecutive_so_none_was_removed_or_reused():
    ids = [activity_type.id for activity_type in CATALOG.activity_types]

    assert ids == list(range(1, len(ids) + 1))


def test_names_are_unique():
    names = [activity_type.name.lower() for activity_type in CATALOG.activity_types]

    assert len(set(names)) == len(names)


def test_the_types_use_exactly_the_listed_categories():
    category_ids = {activity_type.category for activity_type in CATALOG.activity_types}

    assert category_ids == set(CATEGORIES_BY_ID)
