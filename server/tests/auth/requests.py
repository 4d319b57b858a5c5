from sqlalchemy import select

from countersign.audit.models import AuditEntry
from dev.accounts import PASSWORD
from dev.settings import FIXED_CODE
from tests.factories import get_bearer_headers

WRONG_CODE = "000000"
WRONG_PASSWORD = f"not-{PASSWORD}"
NEW_PASSWORD = f"new-{PASSWORD}"


async def log_in(client, email, *, password=PASSWORD, device_secret=None):
    device = {"label": "Pixel 9", "platform": "android"}
    body = {"email": email, "password": password, "device": device, "deviceSecret": device_secret}
    return await client.post("/auth/login", json=body)


async def request_challenge(client, user, *, password=PASSWORD):
    return (await log_in(client, user.email, password=password)).json()["challenge"]


async def verify_code(client, challenge, *, code=FIXED_CODE, trust=False):
    return await client.post("/auth/verify", json={"challenge": challenge, "code": code, "trust": trust})


async def resend_code(client, challenge):
    return await client.post("/auth/resend", json={"challenge": challenge})


async def sign_in(client, user, *, password=PASSWORD, trust=True):
    """Return {"token", "deviceSecret"} of a new device."""
    challenge = await request_challenge(client, user, password=password)
    return (await verify_code(client, challenge, trust=trust)).json()


async def get_profile(client, token):
    return await client.get("/me", headers=get_bearer_headers(token))


async def change_password(client, token, *, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/password", json=body, headers=get_bearer_headers(token))


async def list_audit_actions(session):
    return list(await session.scalars(select(AuditEntry.action).order_by(AuditEntry.created_at)))
