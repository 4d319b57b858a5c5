import re
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Response
from pydantic import BaseModel, field_validator

from countersign.administration.errors import RefusalError
from countersign.auth.challenges import CodeSenderDependency, resend_code
from countersign.auth.errors import ChallengeExpiredError, TooManyAttemptsError
from countersign.auth.passwords import change_password
from countersign.auth.schemas import DeviceDescription, EmailText, PasswordText
from countersign.auth.sessions import issue_token, sign_out
from countersign.auth.sign_in import finish_sign_in, start_sign_in, verify_credentials
from countersign.core.errors import DomainError
from countersign.core.settings import Settings, SettingsDependency
from countersign.devices.models import Device, DevicePlatform
from countersign.users.models import Role
from countersign.workspace.context import (
    REFUSALS,
    TOKEN_KEY,
    PageContext,
    RedirectRequiredError,
    SignedInPage,
    SignedOutPage,
    redirect,
)
from countersign.workspace.messages import convert_domain_error

CHALLENGE_KEY = "challenge"
EMAIL_KEY = "email"
DEVICE_COOKIE = "__Secure-workspace-device"
DEVICE_COOKIE_LIFETIME = timedelta(days=365)
BROWSER = DeviceDescription(label="Workspace in a browser", platform=DevicePlatform.WEB)

router = APIRouter()


class CredentialsInput(BaseModel):
    email: EmailText
    password: PasswordText


class CodeInput(BaseModel):
    code: str
    trust: bool = False

    @field_validator("code")
    @classmethod
    def normalize_code(cls, code: str) -> str:
        digits = re.sub(r"[\s-]", "", code)
        if not re.fullmatch(r"[0-9]{6}", digits):
            raise ValueError("Enter the 6 digits from the email.")
        return digits


class PasswordInput(BaseModel):
    current_password: PasswordText
    new_password: PasswordText
    repeated_password: PasswordText


def get_challenge_id(page: PageContext) -> UUID:
    if CHALLENGE_KEY not in page.request.session:
        raise RedirectRequiredError("/admin/sign-in")
    return UUID(page.request.session[CHALLENGE_KEY])


async def enter_workspace(page: PageContext, settings: Settings, device: Device) -> Response:
    # Clearing also replaces the CSRF token that was issued before sign-in.
    page.request.session.clear()
    page.request.session[TOKEN_KEY] = issue_token(settings, device)
    return await page.commit_and_redirect("/admin/")


@router.get("/sign-in")
async def show_sign_in(page: SignedOutPage) -> Response:
    return page.render("sign_in/credentials.html")


@router.post("/sign-in")
async def submit_credentials(
    page: SignedOutPage, settings: SettingsDependency, sender: CodeSenderDependency
) -> Response:
    try:
        credentials = page.parse_form(CredentialsInput)
        user = await verify_credentials(page.session, email=credentials.email, password=credentials.password)
        if user.role is not Role.ADMIN:
            await page.session.commit()
            raise RefusalError("This account is not an administrator. Use the Countersign app on your phone.")
        device_secret = page.request.cookies.get(DEVICE_COOKIE)
        result = await start_sign_in(
            page.session, sender, user, description=BROWSER, device_secret=device_secret
        )
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_sign_in(page)
    if isinstance(result, Device):
        return await enter_workspace(page, settings, result)
    page.request.session.update({CHALLENGE_KEY: str(result.id), EMAIL_KEY: user.email})
    return await page.commit_and_redirect("/admin/code")


@router.get("/code")
async def show_code(page: SignedOutPage) -> Response:
    get_challenge_id(page)
    return page.render("sign_in/code.html", email=page.request.session[EMAIL_KEY])


@router.post("/code")
async def submit_code(page: SignedOutPage, settings: SettingsDependency) -> Response:
    challenge_id = get_challenge_id(page)
    try:
        entry = page.parse_form(CodeInput)
        device, device_secret = await finish_sign_in(
            page.session, challenge_id=challenge_id, code=entry.code, should_trust=entry.trust
        )
    except REFUSALS as error:
        return await reject_code(page, error)
    response = await enter_workspace(page, settings, device)
    if device_secret:
        max_age = int(DEVICE_COOKIE_LIFETIME.total_seconds())
        response.set_cookie(
            DEVICE_COOKIE,
            device_secret,
            max_age,
            path="/admin",
            secure=True,
            httponly=True,
            samesite="strict",
        )
    return response


@router.post("/code/resend")
async def submit_resend(page: SignedOutPage, sender: CodeSenderDependency) -> Response:
    try:
        await resend_code(page.session, sender, get_challenge_id(page))
    except REFUSALS as error:
        return await reject_code(page, error)
    return await page.commit_and_redirect("/admin/code", "We sent you a new code.")


async def reject_code(page: PageContext, error: RefusalError | DomainError) -> Response:
    if isinstance(error, ChallengeExpiredError | TooManyAttemptsError):
        return redirect(page.request, "/admin/sign-in", convert_domain_error(error).message, "danger")
    await page.reject_form(error)
    return await show_code(page)


@router.get("/password")
async def show_password(page: SignedInPage) -> Response:
    return page.render("sign_in/password.html", is_temporary=page.administrator.must_change_password)


@router.post("/password")
async def submit_password(page: SignedInPage) -> Response:
    try:
        entry = page.parse_form(PasswordInput)
        if entry.new_password != entry.repeated_password:
            raise RefusalError("The two passwords differ.", field="repeated_password")
        await change_password(
            page.session,
            page.device,
            current_password=entry.current_password,
            new_password=entry.new_password,
        )
    except REFUSALS as error:
        await page.reject_form(error)
        return await show_password(page)
    return await page.commit_and_redirect("/admin/", "Your password is saved.")


@router.post("/sign-out")
async def submit_sign_out(page: SignedInPage) -> Response:
    await sign_out(page.session, page.device)
    page.request.session.clear()
    return await page.commit_and_redirect("/admin/sign-in", "You are signed out.")
