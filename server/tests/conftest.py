import asyncio
from dataclasses import dataclass, field

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import async_sessionmaker

from countersign.auth.hashing import hash_secret
from countersign.core.database import Base, create_pooled_engine, create_session_factory
from countersign.core.logging import configure_logging
from countersign.core.migration import migrate_database
from countersign.main import create_app
from countersign.realtime.events import Event
from dev.accounts import PASSWORD
from dev.databases import add_database_suffix, create_database
from dev.ports import find_free_port
from dev.settings import DevSettings, get_fixed_code
from tests.factories import create_organization, create_user
from tests.servers import MailServer, serve_app

POOL_SIZE = 12


@dataclass
class RecordingTaskQueue:
    """Records (task, arguments) pairs in place of sending them to Redis."""

    calls: list = field(default_factory=list)

    async def enqueue(self, task, arguments, *, expires_at=None):
        self.calls.append((task, arguments))


@pytest.fixture(scope="session", autouse=True)
def console_logging():
    configure_logging(level="WARNING", is_json=False)


@pytest.fixture(scope="session")
async def database_url():
    url = add_database_suffix(DevSettings().database_url, "_test")
    await create_database(url, drop_existing=True)
    await asyncio.to_thread(migrate_database, url)
    return url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_pooled_engine(database_url, pool_size=POOL_SIZE)
    yield engine
    await engine.dispose()


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(database_url=database_url, attachment_directory=tmp_path / "attachments")


@pytest.fixture
def real_commits():
    """Give each session its own connection, for race and NOTIFY tests. Commit the set-up before acting."""


async def truncate_tables(engine):
    async with engine.begin() as connection:
        await connection.execute(text("ALTER TABLE audit_entries DISABLE TRIGGER USER"))
        await connection.execute(text(f"TRUNCATE {', '.join(Base.metadata.tables)} CASCADE"))
        await connection.execute(text("ALTER TABLE audit_entries ENABLE TRIGGER USER"))


@pytest.fixture
async def session_factory(request, engine):
    """Without real_commits, all sessions share one transaction that is rolled back after the test."""
    if "real_commits" in request.fixturenames:
        yield create_session_factory(engine)
        await truncate_tables(engine)
        return
    async with engine.connect() as connection:
        await connection.begin()
        yield async_sessionmaker(connection, expire_on_commit=False, join_transaction_mode="create_savepoint")
        await connection.rollback()


@pytest.fixture
async def session(session_factory):
    """The test's own session. Requests use others, so refresh an object to see what they changed."""
    async with session_factory() as session:
        yield session


@pytest.fixture
def task_queue():
    return RecordingTaskQueue()


@pytest.fixture(scope="session")
def shared_app(database_url):
    return create_app(DevSettings(database_url=database_url), generate_code=get_fixed_code)


@pytest.fixture
def app(shared_app, settings, session_factory, task_queue):
    shared_app.state.settings = settings
    shared_app.state.session_factory = session_factory
    shared_app.state.task_queue = task_queue
    shared_app.state.generate_code = get_fixed_code
    return shared_app


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="https://testserver") as client:
        yield client


@pytest.fixture
def mail_server(settings):
    """A loopback SMTP server that the settings point to. Its messages attribute lists what it accepted."""
    settings.smtp_port = find_free_port()
    with MailServer(settings.smtp_port) as server:
        yield server


@pytest.fixture
async def socket_url(real_commits, app):
    """The address of /ws on a loopback server that runs app, with its PostgreSQL listener."""
    async with serve_app(app) as port:
        yield f"ws://127.0.0.1:{port}/ws"


@pytest.fixture
def statements(engine):
    """The SQL statements executed since the last clear(), without savepoints. Authentication takes one."""
    recorded = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        if "SAVEPOINT" not in statement:
            recorded.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
    yield recorded
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def published_events(engine):
    """The Event objects passed to pg_notify, whether or not their transaction committed."""
    recorded = []

    def record_events(_connection, _cursor, statement, parameters, *_arguments):
        if "pg_notify" in statement:
            recorded.extend(Event.model_validate_json(payload) for payload in parameters[0])

    event.listen(engine.sync_engine, "before_cursor_execute", record_events)
    yield recorded
    event.remove(engine.sync_engine, "before_cursor_execute", record_events)


@pytest.fixture
async def organization(session):
    return await create_organization(session)


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_secret(PASSWORD)


@pytest.fixture
async def user(session, organization, password_hash):
    """A user who can sign in with the password of dev/accounts.json."""
    return await create_user(session, organization, password_hash=password_hash)


@pytest.fixture
async def manager(session, organization):
    return await create_user(session, organization, name="Test Manager")


@pytest.fixture
async def employee(session, organization, manager):
    return await create_user(session, organization, name="Test Employee", manager=manager)
