"""Create and drop the databases of development, tests and benchmarks."""

from sqlalchemy import make_url, text

from countersign.core.database import create_unpooled_engine


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def add_database_suffix(database_url: str, suffix: str) -> str:
    return replace_database_name(database_url, f"{make_url(database_url).database}{suffix}")


async def create_database(
    database_url: str, *, drop_existing: bool = False, template_name: str = "template0"
) -> None:
    """Create the database of database_url if it is missing."""
    name = str(make_url(database_url).database)
    engine = create_unpooled_engine(replace_database_name(database_url, "postgres"))
    quote = engine.dialect.identifier_preparer.quote
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        if drop_existing:
            await connection.execute(text(f"DROP DATABASE IF EXISTS {quote(name)} WITH (FORCE)"))
        if not await connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            await connection.execute(
                text(f"CREATE DATABASE {quote(name)} ENCODING 'UTF8' TEMPLATE {quote(template_name)}")
            )
