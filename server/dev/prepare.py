"""Check PostgreSQL and Redis, then create, migrate and seed the development database."""

import argparse
import asyncio
import sys

from redis import Redis, RedisError
from sqlalchemy import make_url

from countersign.core.database import DATABASE_ERRORS
from countersign.core.migration import migrate_database
from countersign.core.settings import Settings
from dev.databases import create_database
from dev.seed.database import seed_database
from dev.settings import DevSettings


def prepare_database(settings: Settings, *, should_reset: bool = False, should_seed: bool = True) -> None:
    try:
        asyncio.run(create_database(settings.database_url, drop_existing=should_reset))
    except DATABASE_ERRORS as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL at {make_url(settings.database_url)} (set DATABASE_URL): {reason}")
    migrate_database(settings.database_url)
    if should_seed:
        asyncio.run(seed_database(settings))


def check_redis(settings: Settings) -> None:
    try:
        with Redis.from_url(settings.redis_url, socket_connect_timeout=2, socket_timeout=2) as client:
            client.ping()
    except RedisError as error:
        sys.exit(f"Cannot use Redis at {make_url(settings.redis_url)} (set REDIS_URL): {error}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--empty", action="store_true", help="add no sample data")
    options = parser.parse_args()

    settings = DevSettings()
    check_redis(settings)
    prepare_database(settings, should_reset=options.reset, should_seed=not options.empty)


if __name__ == "__main__":
    main()
