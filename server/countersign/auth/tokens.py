from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from countersign.auth.errors import SessionEndedError, TokenExpiredError
from countersign.core.clock import get_now
from countersign.core.settings import Settings

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    device_id: UUID
    session_id: UUID
    expires_at: datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, *, device_id: UUID, session_id: UUID) -> str:
    payload = {"sub": str(device_id), "sid": str(session_id), "exp": get_now() + TOKEN_LIFETIME}
    return jwt.encode(payload, load_signing_key(settings), algorithm=ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.ExpiredSignatureError as error:
        raise TokenExpiredError from error
    except jwt.InvalidTokenError as error:
        raise SessionEndedError from error
    return TokenClaims(
        device_id=UUID(payload["sub"]),
        session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
