import asyncio
from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from countersign.core.database import Base, create_unpooled_engine
from countersign.core.settings import DatabaseSettings

MODEL_PACKAGES = (
    "administration",
    "attachments",
    "audit",
    "auth",
    "delegations",
    "devices",
    "flows",
    "forms",
    "leave",
    "notifications",
    "users",
)


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    async with create_unpooled_engine(database_url).connect() as connection:
        await connection.run_sync(run_migrations)


for package in MODEL_PACKAGES:
    import_module(f"countersign.{package}.models")

asyncio.run(
    connect_and_migrate(context.config.attributes.get("database_url") or DatabaseSettings().database_url)
)
