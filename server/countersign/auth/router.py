from fastapi import APIRouter

from countersign.auth import challenges, passwords, sign_in
from countersign.auth.challenges import CodeSenderDependency
from countersign.auth.dependencies import CurrentDevice
from countersign.auth.models import Challenge
from countersign.auth.schemas import (
    ChallengeResponse,
    ChangePasswordRequest,
    ForgotPasswordRequest,
    LoginRequest,
    ResendRequest,
    ResetPasswordRequest,
    TokenResponse,
    VerifyRequest,
    VerifyResponse,
)
from countersign.auth.sessions import issue_token, sign_out
from countersign.core.database import SessionDependency
from countersign.core.settings import SettingsDependency

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(
    body: LoginRequest, session: SessionDependency, settings: SettingsDependency, sender: CodeSenderDependency
) -> TokenResponse | ChallengeResponse:
    user = await sign_in.verify_credentials(session, email=body.email, password=body.password)
    result = await sign_in.start_sign_in(
        session, sender, user, description=body.device, device_secret=body.device_secret
    )
    await session.commit()
    if isinstance(result, Challenge):
        return ChallengeResponse(challenge=result.id)
    return TokenResponse(token=issue_token(settings, result))


@router.post("/verify")
async def verify_code(
    body: VerifyRequest, session: SessionDependency, settings: SettingsDependency
) -> VerifyResponse:
    device, device_secret = await sign_in.finish_sign_in(
        session, challenge_id=body.challenge, code=body.code, should_trust=body.trust
    )
    await session.commit()
    return VerifyResponse(token=issue_token(settings, device), device_secret=device_secret)


@router.post("/resend", status_code=204)
async def resend_code(body: ResendRequest, session: SessionDependency, sender: CodeSenderDependency) -> None:
    await challenges.resend_code(session, sender, body.challenge)
    await session.commit()


@router.post("/refresh")
async def refresh_token(device: CurrentDevice, settings: SettingsDependency) -> TokenResponse:
    """The previous token stays valid until it expires, so requests in flight succeed."""
    return TokenResponse(token=issue_token(settings, device))


@router.post("/logout", status_code=204)
async def log_out(device: CurrentDevice, session: SessionDependency) -> None:
    await sign_out(session, device)
    await session.commit()


@router.post("/password", status_code=204)
async def change_password(
    body: ChangePasswordRequest, device: CurrentDevice, session: SessionDependency
) -> None:
    await passwords.change_password(
        session, device, current_password=body.current_password, new_password=body.new_password
    )
    await session.commit()


@router.post("/forgot")
async def request_password_reset(
    body: ForgotPasswordRequest, session: SessionDependency, sender: CodeSenderDependency
) -> ChallengeResponse:
    challenge = await passwords.start_password_reset(
        session, sender, email=body.email, device_secret=body.device_secret
    )
    await session.commit()
    return ChallengeResponse(challenge=challenge.id)


@router.post("/reset")
async def reset_password(
    body: ResetPasswordRequest, session: SessionDependency, settings: SettingsDependency
) -> TokenResponse:
    device = await passwords.finish_password_reset(
        session, challenge_id=body.challenge, code=body.code, new_password=body.new_password
    )
    await session.commit()
    return TokenResponse(token=issue_token(settings, device))
