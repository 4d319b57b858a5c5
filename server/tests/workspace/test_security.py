import re
from uuid import uuid4

import pytest

from countersign.workspace.application import PAGE_MODULES
from tests.factories import create_organization, create_user
from tests.flows.factories import create_pending_flow
from tests.forms.factories import create_published_form
from tests.leave.factories import create_leave_type
from tests.workspace.browser import get_path, get_text

SIGNED_OUT_PATHS = ("/sign-in", "/code", "/code/resend")
ROUTES = [
    (method, route.path)
    for module in PAGE_MODULES
    for route in module.router.routes
    for method in route.methods
]
PROTECTED_ROUTES = [(method, path) for method, path in ROUTES if path not in SIGNED_OUT_PATHS]
PARAMETERS = {"key": "purpose", "index": 0, "kind": "people", "day": "2027-05-01"}


def fill_path(path, **ids):
    return re.sub(r"\{(\w+)\}", lambda match: str((PARAMETERS | ids).get(match[1], uuid4())), path)


async def send_request(browser, method, path, **values):
    return await browser.get(path) if method == "GET" else await browser.post(path, **values)


@pytest.fixture
async def create_ids(session):
    async def create(organization):
        manager = await create_user(session, organization)
        user = await create_user(session, organization, name="<b>Bold</b>", manager=manager)
        form = await create_published_form(session, manager, name="<b>Bold</b>")
        leave_type = await create_leave_type(session, organization, name="<b>Bold</b>")
        flow = await create_pending_flow(session, user, form)
        return {"user_id": user.id, "form_id": form.id, "leave_type_id": leave_type.id, "flow_id": flow.id}

    return create


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_signed_out_request_goes_to_sign_in(signed_out_browser, method, path):
    assert get_path(await send_request(signed_out_browser, method, fill_path(path))) == "/sign-in"


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_session_of_a_non_administrator_goes_to_sign_in(signed_out_browser, manager, method, path):
    browser = signed_out_browser.use_session_of(manager)

    assert get_path(await send_request(browser, method, fill_path(path))) == "/sign-in"


@pytest.mark.parametrize("path", [path for method, path in ROUTES if method == "POST"])
async def test_post_with_a_wrong_csrf_token_is_refused(browser, path):
    assert (await browser.post(fill_path(path), csrf_token="wröng")).status_code == 403


@pytest.mark.parametrize(("method", "path"), [route for route in ROUTES if "_id}" in route[1]])
async def test_object_of_another_organization_answers_404(browser, session, create_ids, method, path):
    ids = await create_ids(await create_organization(session))

    response = await send_request(browser, method, fill_path(path, **ids), action="up", revision="0")

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_request_without_input_is_no_server_error(browser, organization, create_ids, method, path):
    ids = await create_ids(organization)

    assert (await send_request(browser, method, fill_path(path, **ids))).status_code < 500


@pytest.mark.parametrize("path", [path for method, path in ROUTES if method == "GET"])
async def test_page_has_no_inline_code_and_no_unescaped_text(browser, organization, create_ids, path):
    response = await browser.get(fill_path(path, **await create_ids(organization)))

    is_html = response.headers["content-type"].startswith("text/html")
    assert not is_html or not re.search(r"<b>|<style|<script(?![^>]* src=)| (style|on\w+)=", response.text)


async def test_pages_allow_only_their_own_origin(browser):
    policy = (await browser.get("/")).headers["content-security-policy"]

    assert policy.startswith("default-src 'self';")
    assert "unsafe" not in policy


async def test_deactivated_administrator_goes_to_sign_in(browser, session, administrator):
    administrator.is_active = False
    await session.flush()

    assert get_path(await browser.get("/")) == "/sign-in"


async def test_oversized_upload_names_the_limit(browser):
    response = await browser.upload("people", b"x" * (22 * 1024 * 1024))

    assert response.status_code == 413
    assert "20 MB" in get_text(response)


@pytest.mark.parametrize(
    "path",
    [
        "/people?search=%00",
        "/people?cursor=x",
        "/leave/holidays?year=9999",
        "/records/audit?until=9999-12-31",
    ],
)
async def test_malformed_query_gets_an_error_page(browser, path):
    assert "This page isn’t here" in get_text(await browser.get(path))


async def test_refusal_never_redirects_to_another_host(browser, client, administrator):
    response = await client.post(
        f"/admin/people/{administrator.id}/temporary-password",
        data={"csrf_token": browser.csrf_token},
        headers={"Referer": "https://other.example/admin/people"},
    )

    assert response.headers["location"] == "/admin/people"


def test_workspace_is_not_in_the_openapi_document(app):
    assert not [path for path in app.openapi()["paths"] if path.startswith("/admin")]
