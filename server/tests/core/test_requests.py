"""What every route inherits: error bodies, the body limit, headers and health."""

import json
from uuid import uuid4

import pytest
from sqlalchemy import text

from countersign.auth.tokens import encode_token
from countersign.core.database import create_pooled_engine, create_session_factory, create_unpooled_engine
from countersign.core.middleware import MAX_BODY_SIZE_BYTES
from countersign.core.pagination import encode_cursor
from dev.ports import find_free_port
from tests.auth.requests import log_in
from tests.factories import get_auth_headers, get_bearer_headers
from tests.responses import get_error
from tests.servers import serve_app

JSON_HEADERS = {"Content-Type": "application/json"}
NIL_UUID = "00000000-0000-0000-0000-000000000000"
LOGIN_BODY = {"email": "a@example.com", "password": "x", "device": {"label": "Phone", "platform": "ios"}}


async def post_login_body(client, content):
    return await client.post("/auth/login", content=content, headers=JSON_HEADERS)


@pytest.fixture
def unreachable_database(app):
    engine = create_unpooled_engine(f"postgresql://postgres@127.0.0.1:{find_free_port()}/missing")
    app.state.session_factory = create_session_factory(engine)


async def test_validation_error_names_the_nested_field(client):
    response = await client.post(
        "/auth/login", json={**LOGIN_BODY, "device": {"label": "A", "platform": "tv"}}
    )

    assert get_error(response) == (422, "invalid_request")
    assert response.json()["fields"] == {"device.platform": "enum"}


async def test_validation_error_does_not_echo_the_input(client):
    response = await client.post("/auth/login", json={"password": "typed-secret"})

    assert "typed-secret" not in response.text


@pytest.mark.parametrize("value", ["a\x00", "a\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("field", ["email", "password", "deviceSecret"])
async def test_unstorable_text_is_refused(client, field, value):
    response = await post_login_body(client, json.dumps({**LOGIN_BODY, field: value}))

    assert response.json()["fields"].keys() == {field}


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"\xff\xfe",
        b"[" * 100_000,
        b'{"\\ud800": 1}',
        b'{"email": NaN}',
        b'{"email": 1e999999}',
        b"9" * 9_999,
    ],
    ids=["truncated", "not UTF-8", "deep nesting", "surrogate key", "NaN", "huge exponent", "huge integer"],
)
async def test_malformed_body_is_refused(client, content):
    assert (await post_login_body(client, content)).json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("excess_byte_count", "expected_code"), [(0, "invalid_credentials"), (1, "body_too_large")]
)
async def test_body_limit_is_one_megabyte(client, excess_byte_count, expected_code):
    content = json.dumps(LOGIN_BODY).ljust(MAX_BODY_SIZE_BYTES + excess_byte_count)

    assert (await post_login_body(client, content)).json()["code"] == expected_code


async def test_oversized_stream_is_not_read_to_its_end(client):
    chunks = iter([b" " * MAX_BODY_SIZE_BYTES] * 5)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await post_login_body(client, stream_chunks())

    assert (response.status_code, len(list(chunks))) == (413, 3)


@pytest.mark.parametrize(
    ("path", "cursor"),
    [
        ("/notifications", "é"),
        ("/notifications", "abc"),
        ("/notifications", encode_cursor(("0001-01-01T00:00:00+14:00", NIL_UUID))),
        ("/notifications", encode_cursor(("2027-01-01T00:00:00", NIL_UUID))),
        ("/users", encode_cursor(("a\x00", NIL_UUID))),
    ],
)
async def test_broken_cursor_is_refused(client, employee, path, cursor):
    response = await client.get(path, params={"cursor": cursor}, headers=get_auth_headers(employee))

    assert response.json()["fields"] == {"cursor": "invalid_cursor"}


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (1, 200), (100, 200), (101, 422)])
async def test_page_size_is_from_1_to_100(client, employee, limit, expected_status):
    response = await client.get("/users", params={"limit": limit}, headers=get_auth_headers(employee))

    assert response.status_code == expected_status


async def test_unknown_path_has_an_error_code(client):
    assert get_error(await client.get("/missing")) == (404, "not_found")


@pytest.mark.parametrize("path", ["/health", "/me", "/missing"])
async def test_response_has_the_security_headers(client, path):
    headers = (await client.get(path)).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert "max-age" in headers["Strict-Transport-Security"]


async def test_database_outage_returns_503(client, unreachable_database):
    assert get_error(await log_in(client, "a@example.com")) == (503, "service_unavailable")


async def test_requests_recover_after_pooled_connections_are_cut(app, client, session, database_url):
    engine = create_pooled_engine(f"{database_url}?application_name=cut", pool_size=1)
    app.state.session_factory = create_session_factory(engine)
    headers = get_bearer_headers(encode_token(app.state.settings, device_id=uuid4(), session_id=uuid4()))
    await client.get("/me", headers=headers)
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
            " WHERE application_name = 'cut' AND datname = current_database()"
        )
    )

    status_codes = [(await client.get("/me", headers=headers)).status_code for _ in range(2)]

    await engine.dispose()
    assert status_codes == [503, 401]


async def test_liveness_survives_a_database_outage(client, unreachable_database):
    assert (await client.get("/health")).status_code == 200


async def test_readiness_fails_without_the_database(app, client, unreachable_database):
    async with serve_app(app):
        assert (await client.get("/health/ready")).status_code == 503


async def test_readiness_fails_without_the_event_listener(client):
    assert (await client.get("/health/ready")).status_code == 503


async def test_readiness_succeeds_on_a_started_server(app, client):
    async with serve_app(app):
        assert (await client.get("/health/ready")).status_code == 200
