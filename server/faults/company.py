"""The organization that the workload runs in."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.auth.hashing import hash_secret
from countersign.auth.sessions import issue_token
from countersign.core.dates import MAX_YEAR, MIN_YEAR
from countersign.core.settings import Settings
from countersign.devices.models import Device, DevicePlatform
from countersign.forms.publishing import create_form
from countersign.forms.schemas import FormDefinition
from countersign.leave.models import LeaveBalance, LeaveType
from countersign.users.models import Organization, User
from dev.accounts import PASSWORD

EMPLOYEE_COUNT = 8
# Each sign-in uses another account, so that a late mail is never mistaken for the current code.
SIGN_IN_ACCOUNT_COUNT = 1_000
FIELDS = [
    {"key": "purpose", "label": "Purpose", "type": "text", "required": True},
    {"key": "receipts", "label": "Receipts", "type": "file", "required": False},
]


@dataclass(frozen=True)
class Account:
    email: str
    token: str


@dataclass(frozen=True)
class Company:
    """Each employee reports to manager. The form's chain is manager, then finance."""

    employees: list[Account]
    manager: Account
    finance: Account
    sign_in_emails: list[str]
    form_id: UUID
    leave_type_id: UUID


async def create_account(session: AsyncSession, settings: Settings, user: User) -> Account:
    device = Device(user=user, label="Phone", platform=DevicePlatform.IOS, session_id=uuid4())
    session.add(device)
    await session.flush()
    return Account(email=user.email, token=issue_token(settings, device))


async def create_leave_type(session: AsyncSession, employees: list[User]) -> LeaveType:
    leave_type = LeaveType(organization_id=employees[0].organization_id, name="Annual leave")
    session.add(leave_type)
    await session.flush()
    session.add_all(
        LeaveBalance(user_id=employee.id, leave_type_id=leave_type.id, year=year, entitled=Decimal(366))
        for employee in employees
        for year in range(MIN_YEAR, MAX_YEAR + 1)
    )
    return leave_type


async def create_company(session: AsyncSession, settings: Settings) -> Company:
    # Without weekend days, the days of a request are its calendar days.
    organization = Organization(name="Fault test", time_zone="UTC", weekend_days=[])
    password_hash = await hash_secret(PASSWORD)

    def add_user(name: str, manager: User | None = None) -> User:
        user = User(name=name, email=f"{name}@example.com", password_hash=password_hash)
        user.organization, user.manager = organization, manager
        session.add(user)
        return user

    manager, finance = add_user("manager"), add_user("finance")
    employees = [add_user(f"employee{index}", manager) for index in range(EMPLOYEE_COUNT)]
    sign_in_emails = [add_user(f"user{index}").email for index in range(SIGN_IN_ACCOUNT_COUNT)]
    await session.flush()

    chain = [{"approver": "manager"}, {"approver": finance.id}]
    definition = {"name": "Claim", "category": "Finance", "icon": "receipt", "fields": FIELDS, "chain": chain}
    return Company(
        employees=[await create_account(session, settings, employee) for employee in employees],
        manager=await create_account(session, settings, manager),
        finance=await create_account(session, settings, finance),
        sign_in_emails=sign_in_emails,
        form_id=(await create_form(session, manager, FormDefinition.model_validate(definition))).id,
        leave_type_id=(await create_leave_type(session, employees)).id,
    )
