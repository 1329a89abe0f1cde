"""Argon2 hashing, run in the thread pool because it is CPU-bound."""

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

_context = CryptContext(["argon2"])


async def hash_password(password: str) -> str:
    return await run_in_threadpool(_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """A `password_hash` of None fails in the same time, so timing reveals no account."""
    return await run_in_threadpool(_context.verify, password, password_hash)
