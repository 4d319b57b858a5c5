"""Argon2 hashes of passwords and one-time codes."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# Each hash occupies a core and 46 MiB, so a burst of sign-ins queues here and other requests keep running.
MAX_CONCURRENT_HASHES = 2

HASH_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__type="ID", argon2__memory_cost=47_104, argon2__rounds=1, argon2__parallelism=1
)
HASH_EXECUTOR = ThreadPoolExecutor(max_workers=MAX_CONCURRENT_HASHES, thread_name_prefix="argon2")


async def hash_secret(secret: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(HASH_EXECUTOR, HASH_CONTEXT.hash, secret)


async def verify_secret(secret: str, secret_hash: str | None) -> bool:
    """For secret_hash None, passlib checks a dummy hash, so timing does not reveal an unknown email."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(HASH_EXECUTOR, HASH_CONTEXT.verify, secret, secret_hash)
