"""Argon2 hashing. Call it outside a transaction, since a call waits for the earlier ones."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

_context = CryptContext(["argon2"])
# One hash takes 64 MiB and a core, so a process calculates one at a time.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_executor.submit(_context.hash, password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails in the same time, so timing reveals no account."""
    return await asyncio.wrap_future(_executor.submit(_context.verify, password, password_hash))
