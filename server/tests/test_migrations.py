import asyncio

from sqlalchemy import text

from countersign.core.database import create_session_factory, create_unpooled_engine
from countersign.core.migration import migrate_database
from dev.databases import add_database_suffix, create_database
from tests.auth.requests import log_in, verify_code
from tests.factories import get_bearer_headers

FIRST_REVISION = "0001"
EMAIL = "maya@example.com"

# Plain SQL, because the models follow the newest schema.
INSERT_FIRST_SCHEMA_ROWS = text("""
    WITH organization AS (
        INSERT INTO organizations (id, name, time_zone, weekend_days)
        VALUES (gen_random_uuid(), 'Alder', 'UTC', '{6,7}') RETURNING id
    ), account AS (
        INSERT INTO users (id, organization_id, name, email, role, is_active, language,
                           is_notification_mail_enabled, password_hash, created_at)
        SELECT gen_random_uuid(), id, 'Maya Okafor', :email, 'employee', true, 'en',
               true, :password_hash, now()
        FROM organization RETURNING id, organization_id
    ), audit_entry AS (
        INSERT INTO audit_entries (id, organization_id, actor_id, action, details, created_at)
        SELECT gen_random_uuid(), organization_id, id, 'user.signed_in', '{}', now() FROM account
    )
    INSERT INTO notifications (id, user_id, kind, ref_type, ref_id, is_read, created_at)
    SELECT gen_random_uuid(), id, 'inbox_digest', 'inbox', id, false, now() FROM account
""")


async def test_account_of_the_first_schema_works_on_the_newest(app, client, database_url, password_hash):
    old_database_url = add_database_suffix(database_url, "_upgrade")
    await create_database(old_database_url, drop_existing=True)
    await asyncio.to_thread(migrate_database, old_database_url, FIRST_REVISION)
    engine = create_unpooled_engine(old_database_url)
    async with engine.begin() as connection:
        await connection.execute(INSERT_FIRST_SCHEMA_ROWS, {"email": EMAIL, "password_hash": password_hash})

    await asyncio.to_thread(migrate_database, old_database_url)

    app.state.session_factory = create_session_factory(engine)
    challenge = (await log_in(client, EMAIL)).json()["challenge"]
    headers = get_bearer_headers((await verify_code(client, challenge)).json()["token"])
    assert (await client.get("/notifications/unread-count", headers=headers)).json() == {"count": 1}
    assert (await client.get("/dashboard", headers=headers)).status_code == 200
