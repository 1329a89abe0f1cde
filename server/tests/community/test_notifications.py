from tests.community.factories import get_json, list_values, post_comment


async def count_unread(client):
    return (await get_json(client, "/notifications/unread"))["count"]


async def test_reactions_and_follows_notify_newest_first(client, other_client, user, workout):
    await other_client.put(f"/me/followees/{user.id}")
    await other_client.put(f"/shared-workouts/{workout.id}/like")
    await post_comment(other_client, workout)

    items = (await get_json(client, "/notifications"))["items"]

    assert [(item["kind"], item["targetId"], item["commentText"]) for item in items] == [
        ("comment", str(workout.id), "Nice run"),
        ("like", str(workout.id), None),
        ("follow", items[2]["actor"]["id"], None),
    ]


async def test_own_reactions_do_not_notify(client, workout):
    await client.put(f"/shared-workouts/{workout.id}/like")
    await post_comment(client, workout)

    assert await count_unread(client) == 0


async def test_a_repeated_request_notifies_once(client, other_client, user):
    await other_client.put(f"/me/followees/{user.id}")
    await other_client.put(f"/me/followees/{user.id}")

    assert await count_unread(client) == 1


async def test_undoing_an_action_removes_its_notification(client, other_client, user, workout):
    for url in (f"/me/followees/{user.id}", f"/shared-workouts/{workout.id}/like"):
        await other_client.put(url)
        await other_client.delete(url)
    await other_client.delete(f"/comments/{await post_comment(other_client, workout)}")

    assert await list_values(client, "/notifications", "kind") == []


async def test_a_block_hides_earlier_notifications(client, other_client, other_user, workout):
    await post_comment(other_client, workout)

    await client.put(f"/me/blocks/{other_user.id}")

    assert await list_values(client, "/notifications", "kind") == []
    assert await count_unread(client) == 0


async def test_a_notification_newer_than_the_list_stays_unread(client, other_client, workout):
    await post_comment(other_client, workout)
    (created_at,) = await list_values(client, "/notifications", "createdAt")
    await post_comment(other_client, workout)

    await client.post("/notifications/read", json={"until": created_at})

    assert await list_values(client, "/notifications", "isRead") == [False, True]
