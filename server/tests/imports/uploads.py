from uuid import UUID

from waypace.imports.runs import run_import


async def upload_file(client, content, file_name="upload"):
    response = await client.post(
        "/imports", params={"fileName": file_name}, files={"file": content}
    )
    return UUID(response.raise_for_status().json()["id"])


async def get_latest_import(client):
    return (await client.get("/imports")).json()[0]


async def import_file(client, job_context, content, file_name="upload"):
    """Upload `content`, run the worker's job, and return the import."""
    await run_import(job_context, await upload_file(client, content, file_name))
    return await get_latest_import(client)


async def list_items(client, file_import, outcome, **params):
    url = f"/imports/{file_import['id']}/items"
    return (await client.get(url, params={"outcome": outcome} | params)).json()
