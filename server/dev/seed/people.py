from datetime import timedelta
from uuid import NAMESPACE_DNS, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.auth.hashing import hash_secret
from countersign.core.clock import get_now
from countersign.core.settings import Settings
from countersign.users.models import Organization, Role, User
from dev.accounts import ACCOUNTS, PASSWORD
from dev.seed.company import Company

REPORTS_BY_MANAGER = {
    "director": ("manager", "finance", "operations", "admin"),
    "manager": ("employee", "colleague", "designer", "analyst", "consultant", "disabled"),
    "finance": ("accountant", "payroll"),
    "operations": ("technician", "coordinator"),
}


async def seed_people(session: AsyncSession, settings: Settings) -> Company:
    organization = Organization(name="Alder & Co.", time_zone="Europe/London")
    password_hash = await hash_secret(PASSWORD)
    users = {
        key: User(
            # Stable ids keep a phone's cache and drafts valid after the database is reset.
            id=uuid5(NAMESPACE_DNS, account["email"]),
            organization=organization,
            name=account["name"],
            email=account["email"],
            role=Role.MANAGER if key in REPORTS_BY_MANAGER else Role.EMPLOYEE,
            is_active=key != "disabled",
            password_hash=password_hash,
            created_at=get_now() - timedelta(days=400),
        )
        for key, account in ACCOUNTS.items()
    }
    users["admin"].role = Role.ADMIN
    session.add_all(users.values())
    await session.flush()

    for manager_key, report_keys in REPORTS_BY_MANAGER.items():
        for report_key in report_keys:
            users[report_key].manager_id = users[manager_key].id
    organization.fallback_approver_id = users["admin"].id
    await session.flush()
    return Company(settings=settings, organization=organization, users=users)
