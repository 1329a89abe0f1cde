from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from tests.community.factories import get_json
from tests.factories import START_AT

START_DATE = START_AT.date()


@dataclass
class CreatedChallenge:
    id: str
    invite_token: str

    @property
    def url(self):
        return f"/challenges/{self.id}"

    async def join(self, client):
        return await client.put(f"/challenge-links/{self.invite_token}/membership")

    async def get_own_total(self, client):
        return (await get_json(client, self.url))["progress"]["ownTotal"]

    async def list_standings(self, client):
        return (await get_json(client, f"{self.url}/standings"))["items"]

    async def post_comment(self, client, text="Come on"):
        body = {"id": str(uuid4()), "text": text}
        (await client.post(f"{self.url}/comments", json=body)).raise_for_status()
        return body["id"]


def build_rules(**overrides):
    """A week of running from the date of START_AT."""
    return {
        "id": str(uuid4()),
        "name": "Harbour hundred",
        "metric": "distance",
        "mode": "team",
        "target": 100_000,
        "activityFamilies": ["run"],
        "startDate": str(START_DATE),
        "endDate": str(START_DATE + timedelta(days=6)),
        "countsManualEntries": True,
    } | overrides


async def create_challenge(client, **overrides):
    rules = build_rules(**overrides)
    (await client.post("/challenges", json=rules)).raise_for_status()
    invite_url = (await get_json(client, f"/challenges/{rules['id']}"))["progress"]["inviteUrl"]
    return CreatedChallenge(rules["id"], invite_url.rpartition("/")[2])
