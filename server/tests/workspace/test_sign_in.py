from datetime import timedelta

import pytest

from countersign.auth.hashing import hash_secret
from countersign.auth.throttling import MAX_ATTEMPT_COUNT
from countersign.core.clock import get_now
from countersign.users.models import Role
from dev.accounts import PASSWORD
from dev.settings import get_fixed_code
from tests.workspace.browser import get_field_error, get_input_value, get_path, get_text

NEW_PASSWORD = "maple-river-2041"


@pytest.fixture
async def browser(signed_out_browser, session, administrator):
    administrator.password_hash = await hash_secret(PASSWORD)
    await session.flush()
    await signed_out_browser.get("/sign-in")
    return signed_out_browser


async def sign_in(browser, user, **code_options):
    await browser.post("/sign-in", email=user.email, password=PASSWORD)
    return await browser.post("/code", code=get_fixed_code(), **code_options)


async def make_password_temporary(session, user):
    user.temporary_password_expires_at = get_now() + timedelta(days=1)
    await session.flush()


async def test_password_and_code_open_the_home_page(browser, administrator):
    assert get_path(await sign_in(browser, administrator)) == "/"


async def test_password_alone_opens_no_page(browser, administrator):
    await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert get_path(await browser.get("/people")) == "/sign-in"


async def test_wrong_password_keeps_the_email_and_never_echoes_the_password(browser, administrator):
    response = await browser.post("/sign-in", email=administrator.email, password="wrong-password-1")

    assert "don’t match" in get_text(response)
    assert get_input_value(response, "email") == administrator.email
    assert "wrong-password-1" not in response.text


async def test_throttled_sign_in_names_the_delay(browser, administrator):
    for _ in range(MAX_ATTEMPT_COUNT):
        await browser.post("/sign-in", email=administrator.email, password="wrong")

    response = await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert "Try again in 15 min" in get_text(response)


async def test_employee_is_refused_and_gets_no_code(browser, session, administrator, task_queue):
    administrator.role = Role.EMPLOYEE
    await session.flush()

    response = await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert "not an administrator" in get_text(response)
    assert task_queue.calls == []


async def test_pasted_code_may_contain_spaces(browser, administrator):
    await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    response = await browser.post("/code", code=f" {get_fixed_code()[:3]} {get_fixed_code()[3:]}")

    assert get_path(response) == "/"


async def test_wrong_code_says_how_many_attempts_are_left(browser, administrator):
    await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    response = await browser.post("/code", code="000000")

    assert get_field_error(response, "code") == "That code is wrong. Attempts left: 4."


async def test_fifth_wrong_code_returns_to_sign_in(browser, administrator):
    await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    responses = [await browser.post("/code", code="000000") for _ in range(5)]

    assert get_path(responses[-1]) == "/sign-in"
    assert "Too many wrong codes" in get_text(responses[-1])


async def test_early_resend_says_how_long_to_wait(browser, administrator):
    await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert "You can ask for a new code in" in get_text(await browser.post("/code/resend"))


async def test_trusted_browser_skips_the_code(browser, administrator):
    await sign_in(browser, administrator, trust="on")
    await browser.post("/sign-out")

    response = await browser.post("/sign-in", email=administrator.email, password=PASSWORD)

    assert get_path(response) == "/"


async def test_cookies_are_secure_and_hidden_from_scripts(browser, administrator):
    response = await sign_in(browser, administrator, trust="on")

    cookies = [cookie.lower() for cookie in response.history[0].headers.get_list("set-cookie")]
    assert len(cookies) == 2
    assert all("; secure" in cookie and "httponly" in cookie and "samesite" in cookie for cookie in cookies)


async def test_sign_in_replaces_the_csrf_token(browser, administrator):
    signed_out_token = browser.csrf_token

    await sign_in(browser, administrator)

    assert browser.csrf_token != signed_out_token


async def test_copied_cookie_is_useless_after_sign_out(browser, client, administrator):
    await sign_in(browser, administrator)
    cookie_header = "; ".join(f"{name}={value}" for name, value in client.cookies.items())
    await browser.post("/sign-out")

    response = await client.get("/admin/people", headers={"Cookie": cookie_header})

    assert response.headers["location"] == "/admin/sign-in"


async def test_temporary_password_blocks_every_other_page(browser, session, administrator):
    await make_password_temporary(session, administrator)
    await sign_in(browser, administrator)

    assert get_path(await browser.get("/people")) == "/password"


async def test_replacing_the_temporary_password_opens_the_workspace(browser, session, administrator):
    await make_password_temporary(session, administrator)
    await sign_in(browser, administrator)

    response = await browser.post(
        "/password", current_password=PASSWORD, new_password=NEW_PASSWORD, repeated_password=NEW_PASSWORD
    )

    assert get_path(response) == "/"


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"current_password": "wrong"}, "current_password"),
        ({"new_password": "short", "repeated_password": "short"}, "new_password"),
        ({"repeated_password": "another-password-1"}, "repeated_password"),
    ],
)
async def test_refused_password_change_marks_the_field(browser, administrator, values, field):
    await sign_in(browser, administrator)
    valid_values = {
        "current_password": PASSWORD,
        "new_password": NEW_PASSWORD,
        "repeated_password": NEW_PASSWORD,
    }

    response = await browser.post("/password", **valid_values | values)

    assert get_field_error(response, field)
