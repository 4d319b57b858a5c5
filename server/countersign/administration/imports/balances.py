"""Sets entitlements. Used and pending days always come from leave requests."""

from dataclasses import dataclass, field, replace

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.imports.people import EMAIL_ALIASES
from countersign.administration.imports.plans import Change, Plan, Upload
from countersign.administration.imports.tables import Column, Row, check_cells_are_filled
from countersign.administration.leave.balances import (
    Balance,
    BalanceKey,
    load_balances,
    lock_all_users,
    save_entitlements,
)
from countersign.administration.values import format_days, parse_days, parse_year
from countersign.leave.models import LeaveType
from countersign.leave.queries import list_leave_types
from countersign.users.models import User
from countersign.users.queries import normalize_email

COLUMNS = (
    Column("email", "Email", "Of someone who is already in Countersign.", EMAIL_ALIASES, is_required=True),
    Column("leave_type", "Leave type", "The name of one of your leave types.", ("Type",), is_required=True),
    Column(
        "days",
        "Days",
        "The whole entitlement for the year, such as 25 or 12.5.",
        ("Entitled", "Entitlement", "Entitled days", "Allowance"),
        is_required=True,
    ),
    Column("year", "Year", "Optional."),
)


@dataclass
class BalancePlan(Plan):
    previous: dict[BalanceKey, Balance] = field(default_factory=dict)
    changed: dict[BalanceKey, Balance] = field(default_factory=dict)


async def plan_balances(session: AsyncSession, administrator: User, upload: Upload) -> BalancePlan:
    users = await session.scalars(select(User).where(User.organization_id == administrator.organization_id))
    users_by_email = {user.email: user for user in users}
    types_by_name = {
        item.name.casefold(): item for item in await list_leave_types(session, administrator.organization_id)
    }

    plan = BalancePlan()
    entries: dict[BalanceKey, tuple[Row, User, LeaveType]] = {}
    for row in upload.table.rows:
        with plan.collect_problem(row):
            check_cells_are_filled(row, COLUMNS)
            user = users_by_email.get(normalize_email(row.cells["email"]))
            leave_type = types_by_name.get(row.cells["leave_type"].casefold())
            if user is None:
                raise ValueError(f"Nobody has the email “{row.cells['email']}”. Import people first.")
            if leave_type is None:
                raise ValueError(f"There is no leave type “{row.cells['leave_type']}”. Add it under Leave.")
            key = BalanceKey(user.id, leave_type.id, parse_year(row.cells.get("year") or str(upload.year)))
            if key in entries:
                raise ValueError(f"This balance is also in row {entries[key][0].number}.")
            entries[key] = (row, user, leave_type)

    plan.previous = await load_balances(session, administrator, {key.year for key in entries})
    for key, (row, user, leave_type) in entries.items():
        with plan.collect_problem(row):
            add_change(plan, key, row, user, leave_type)
    return plan


def add_change(plan: BalancePlan, key: BalanceKey, row: Row, user: User, leave_type: LeaveType) -> None:
    days = parse_days(row.cells["days"])
    previous = plan.previous.get(key)
    if previous and previous.entitled == days:
        plan.unchanged_count += 1
        return
    balance = replace(previous or Balance(), entitled=days)
    plan.changed[key] = balance
    description = f"{leave_type.name} {key.year} · {format_days(days)} {'day' if days == 1 else 'days'}"
    if previous:
        description += f", was {format_days(previous.entitled)}"
    if balance.available < 0:
        description += f" · overdrawn, with {format_days(balance.used + balance.pending)} used or pending"
    plan.changes.append(Change(row.number, user.name, description, is_new=previous is None))


async def import_balances(session: AsyncSession, administrator: User, upload: Upload) -> int:
    """Return the number of rows that changed something."""
    await lock_all_users(session, administrator)
    plan = await plan_balances(session, administrator, upload)
    plan.check_no_problems()
    await save_entitlements(
        session,
        administrator,
        previous=plan.previous,
        changed=plan.changed,
        reason=f"Import of {upload.file_name}",
    )
    return len(plan.changes)
