"""Adds and updates people by email. A column that the file lacks leaves that attribute as it is."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from graphlib import TopologicalSorter
from uuid import UUID, uuid4

from sqlalchemy import Text, any_, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.changes import execute_in_batches, record_changes
from countersign.administration.handover import change_approvers
from countersign.administration.imports.plans import Change, Plan, Problem, Upload
from countersign.administration.imports.tables import Column, Row
from countersign.administration.people.editing import (
    LANGUAGE_NAMES,
    LAST_ADMINISTRATOR_MESSAGE,
    choose_role,
    update_users,
)
from countersign.administration.people.hierarchy import find_cycle_members
from countersign.administration.values import clean_text, parse_boolean, parse_email, parse_name
from countersign.users.models import Language, Role, User
from countersign.users.queries import normalize_email

EMAIL_ALIASES = ("Email address", "Work email", "Employee email", "Mail")
COLUMNS = (
    Column("name", "Name", "Or two columns, First name and Last name.", ("Full name", "Employee name")),
    Column("first_name", "First name", "", ("Given name", "Forename")),
    Column("last_name", "Last name", "", ("Surname", "Family name")),
    Column(
        "email", "Email", "Someone who already has this address is updated.", EMAIL_ALIASES, is_required=True
    ),
    Column(
        "manager",
        "Manager",
        "The email or name of anyone in the file or in Countersign. Empty means no manager.",
        ("Manager email", "Manager's email", "Line manager", "Reports to", "Supervisor"),
    ),
    Column("is_administrator", "Administrator", "Yes or no.", ("Admin",)),
    Column("language", "Language", "English or Vietnamese, for the invitation."),
    Column("is_active", "Active", "Yes or no. It applies to new people only."),
)
LANGUAGES_BY_WORD = {
    word.casefold(): language for language, name in LANGUAGE_NAMES.items() for word in (language.value, name)
}


@dataclass(frozen=True)
class Account:
    """The importable attributes of a User."""

    id: UUID
    email: str
    name: str = ""
    manager_id: UUID | None = None
    role: Role = Role.EMPLOYEE
    language: Language = Language.ENGLISH
    is_active: bool = True


@dataclass
class PeoplePlan(Plan):
    new_accounts: list[Account] = field(default_factory=list)
    updated_accounts: dict[User, Account] = field(default_factory=dict)


async def plan_people(session: AsyncSession, administrator: User, upload: Upload) -> PeoplePlan:
    is_own = User.organization_id == administrator.organization_id
    users = (await session.scalars(select(User).where(is_own))).all()
    emails = [normalize_email(row.cells["email"]) for row in upload.table.rows]
    foreign_emails = await session.scalars(
        select(User.email).where(~is_own, User.email == any_(literal(emails, ARRAY(Text))))
    )
    # Validating thousands of addresses takes seconds, which would stall the event loop.
    return await asyncio.to_thread(build_plan, upload.table.rows, users, set(foreign_emails))


async def import_people(session: AsyncSession, administrator: User, upload: Upload) -> int:
    """Return the number of rows that changed something."""
    plan = await plan_people(session, administrator, upload)
    plan.check_no_problems()
    await insert_accounts(session, administrator, plan.new_accounts)
    async with change_approvers(session, administrator):
        await update_users(
            session, administrator, {user: vars(new) for user, new in plan.updated_accounts.items()}
        )
    return len(plan.changes)


async def insert_accounts(session: AsyncSession, administrator: User, accounts: list[Account]) -> None:
    accounts_by_id: dict[UUID | None, Account] = {account.id: account for account in accounts}
    # Each manager is inserted before their reports, which the foreign key requires.
    sorted_ids = TopologicalSorter({account.id: [account.manager_id] for account in accounts}).static_order()
    rows = (
        {"organization_id": administrator.organization_id, **vars(accounts_by_id[user_id])}
        for user_id in sorted_ids
        if user_id in accounts_by_id
    )
    await execute_in_batches(session, insert(User), rows)
    audited_changes = (
        (account.id, {"email": account.email, "role": account.role, "manager_id": account.manager_id})
        for account in accounts
    )
    await record_changes(session, administrator, "user.created", audited_changes)


def build_account(user: User) -> Account:
    return Account(user.id, user.email, user.name, user.manager_id, user.role, user.language, user.is_active)


def build_plan(rows: list[Row], users: Sequence[User], foreign_emails: set[str]) -> PeoplePlan:
    plan = PeoplePlan()
    users_by_email = {user.email: user for user in users}
    accounts = {user.email: build_account(user) for user in users}
    rows_by_email: dict[str, Row] = {}
    for row in rows:
        with plan.collect_problem(row):
            email = parse_email(row.cells["email"])
            if email in rows_by_email:
                raise ValueError(f"{email} is also in row {rows_by_email[email].number}.")
            if email in foreign_emails:
                raise ValueError(f"An account in another organization already uses {email}.")
            rows_by_email[email] = row
            account = accounts.setdefault(email, Account(uuid4(), email))
            accounts[email] = read_account(row.cells, account, is_new=email not in users_by_email)
    assign_managers(plan, rows_by_email, accounts)
    check_an_administrator_remains(plan, rows_by_email, users, accounts)

    names_by_id = {account.id: account.name for account in accounts.values()}
    for email, row in rows_by_email.items():
        add_change(plan, row, users_by_email.get(email), accounts[email], names_by_id)
    return plan


def read_account(cells: dict[str, str], account: Account, *, is_new: bool) -> Account:
    name = cells.get("name") or f"{cells.get('first_name', '')} {cells.get('last_name', '')}".strip()
    if is_new or name not in ("", clean_text(account.name)):
        account = replace(account, name=parse_name(name))
    if text := cells.get("is_administrator"):
        account = replace(account, role=choose_role(account.role, is_administrator=parse_boolean(text)))
    if text := cells.get("language"):
        if text.casefold() not in LANGUAGES_BY_WORD:
            raise ValueError(f"“{text}” is not English or Vietnamese.")
        account = replace(account, language=LANGUAGES_BY_WORD[text.casefold()])
    if text := cells.get("is_active"):
        if not is_new and parse_boolean(text) != account.is_active:
            raise ValueError(f"An import cannot deactivate or reactivate {account.name}. Use their page.")
        account = replace(account, is_active=parse_boolean(text))
    return account


def assign_managers(plan: Plan, rows_by_email: dict[str, Row], accounts: dict[str, Account]) -> None:
    accounts_by_reference: dict[str, list[Account]] = defaultdict(list)
    for account in accounts.values():
        for reference in {account.email.casefold(), account.name.casefold()}:
            accounts_by_reference[reference].append(account)
    for email, row in rows_by_email.items():
        if "manager" in row.cells:
            with plan.collect_problem(row):
                manager_id = find_manager_id(row.cells["manager"], accounts_by_reference)
                accounts[email] = replace(accounts[email], manager_id=manager_id)

    manager_ids = {account.id: account.manager_id for account in accounts.values()}
    cycle_members = find_cycle_members(manager_ids, manager_ids)
    plan.problems += [
        Problem(row.number, f"{accounts[email].name} would end up reporting to themselves.")
        for email, row in rows_by_email.items()
        if accounts[email].id in cycle_members
    ]


def find_manager_id(reference: str, accounts_by_reference: dict[str, list[Account]]) -> UUID | None:
    if not reference:
        return None
    matches = accounts_by_reference[reference.casefold()]
    if not matches:
        raise ValueError(f"The manager “{reference}” is neither in the file nor in Countersign.")
    if len(matches) > 1:
        raise ValueError(f"Several people are called “{reference}”. Use the manager’s email address.")
    return matches[0].id


def check_an_administrator_remains(
    plan: Plan, rows_by_email: dict[str, Row], users: Sequence[User], accounts: dict[str, Account]
) -> None:
    # A new account has no password yet, so it cannot stand in for the existing administrators.
    if not any(user.is_active and accounts[user.email].role is Role.ADMIN for user in users):
        plan.problems += [
            Problem(rows_by_email[user.email].number, LAST_ADMINISTRATOR_MESSAGE)
            for user in users
            if user.is_active and user.role is Role.ADMIN
        ]


def add_change(
    plan: PeoplePlan, row: Row, user: User | None, account: Account, names_by_id: dict[UUID, str]
) -> None:
    previous = build_account(user) if user else Account(account.id, account.email, account.name)
    if user is None:
        plan.new_accounts.append(account)
    elif account != previous:
        plan.updated_accounts[user] = account
    else:
        plan.unchanged_count += 1
        return

    notes = [account.email]
    if account.name != previous.name:
        notes.append(f"was {previous.name}")
    if account.manager_id != previous.manager_id:
        notes.append(f"reports to {names_by_id[account.manager_id] if account.manager_id else 'nobody'}")
    if account.role != previous.role:
        notes.append(
            "becomes an administrator" if account.role is Role.ADMIN else "no longer an administrator"
        )
    if account.language != previous.language:
        notes.append(LANGUAGE_NAMES[account.language])
    if account.is_active != previous.is_active:
        notes.append("deactivated")
    plan.changes.append(Change(row.number, account.name, " · ".join(notes), is_new=user is None))
