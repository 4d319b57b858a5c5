from alembic import command
from alembic.config import Config


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "countersign:migrations")
    return config


def migrate_database(database_url: str, revision: str = "head") -> None:
    """Upgrade the schema. This starts an event loop, so asynchronous callers use asyncio.to_thread."""
    command.upgrade(create_alembic_config(database_url), revision)
