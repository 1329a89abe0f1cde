import asyncio

WAIT_TIMEOUT_S = 120


async def wait_until(check_condition):
    async with asyncio.timeout(WAIT_TIMEOUT_S):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(0.05)
