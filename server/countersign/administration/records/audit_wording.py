"""Converts the action and the stored details of an audit entry to text for the administrator."""

import re
from collections.abc import Mapping
from datetime import date
from decimal import Decimal

from pydantic.alias_generators import to_snake

from countersign.administration.people.editing import LANGUAGE_NAMES
from countersign.administration.values import format_days

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")

# Any other action is its own title: "flow.submitted" becomes "Flow submitted".
TITLES_BY_ACTION = {
    "user.created": "Person added",
    "user.updated": "Profile changed",
    "user.deactivated": "Person deactivated",
    "user.reactivated": "Person reactivated",
    "user.signed_in": "Signed in",
    "user.signed_out": "Signed out",
    "user.password_rejected": "Wrong password entered",
    "user.code_rejected": "Wrong code entered",
    "user.password_changed": "Password changed",
    "user.password_reset": "Password reset",
    "user.temporary_password_issued": "Temporary password issued",
    "form.flows_exported": "Completed flows exported",
    "inbox_digest.sent": "Reminder sent",
}
# In display order, because JSONB does not keep the order of keys. Any other key follows, as its own label.
LABELS_BY_KEY = {
    "name": "Name",
    "position": "Step",
    "assignee_id": "Approver",
    "from_user_id": "From",
    "to_user_id": "To",
    "delegator_id": "Away",
    "delegate_id": "Delegate",
    "leave_type_id": "Leave type",
    "year": "Year",
    "entitled": "Entitlement",
    "start": "From",
    "end": "To",
    "days": "Days",
    "default_entitlement": "Days a year",
    "max_carry_over": "Most days carried over",
    "allow_half_day": "Half days",
    "successor_id": "Approvals taken over by",
    "was_fallback": "Was the fallback approver",
    "item_count": "Waiting requests",
}
WORDS_BY_KEY: dict[str, Mapping[str, str]] = {
    "role": {"admin": "Administrator", "manager": "Member", "employee": "Member"},
    "language": {language.value: name for language, name in LANGUAGE_NAMES.items()},
    "changed": {"chain": "approval steps"},
    "weekend_days": {"1": "Mon", "2": "Tue", "3": "Wed", "4": "Thu", "5": "Fri", "6": "Sat", "7": "Sun"},
}
DATE_KEYS = ("date", "start", "end")
DAY_COUNT_KEYS = ("days", "entitled", "default_entitlement", "max_carry_over")
# The subject of a flow's entry already has these.
FLOW_SUBJECT_KEYS = ("number", "form_name")


def describe_action(action: str) -> str:
    return TITLES_BY_ACTION.get(action) or re.sub(r"[._]", " ", action).capitalize()


def describe_details(
    details: Mapping[str, object], names: Mapping[str, str], *, subject: str | None
) -> list[str]:
    """Return "Label: value" for each detail that adds to `subject`. `names` maps ids to names."""
    values = {to_snake(key): value for key, value in details.items() if value is not None}
    for key in ("entitled", "days"):
        if f"previous_{key}" in values:
            values[key] = {"from": values.pop(f"previous_{key}"), "to": values[key]}
    if values.get("name") == subject:
        values.pop("name", None)

    ordered_keys = [key for key in LABELS_BY_KEY if key in values]
    ordered_keys += [key for key in values if key not in LABELS_BY_KEY]
    return [
        f"{get_label(key)}: {describe_value(key, values[key], names)}"
        for key in ordered_keys
        if key not in FLOW_SUBJECT_KEYS and not is_unnamed_id(values[key], names)
    ]


def is_unnamed_id(value: object, names: Mapping[str, str]) -> bool:
    return isinstance(value, str) and UUID_PATTERN.fullmatch(value) is not None and value not in names


def get_label(key: str) -> str:
    return (
        LABELS_BY_KEY.get(key) or key.removeprefix("is_").removesuffix("_id").replace("_", " ").capitalize()
    )


def describe_value(key: str, value: object, names: Mapping[str, str]) -> str:
    match value:
        case {"from": previous, "to": current}:
            return f"{describe_value(key, previous, names)} → {describe_value(key, current, names)}"
        case list():
            return ", ".join(describe_value(key, item, names) for item in value) or "none"
        case bool():
            return "yes" if value else "no"
        case None:
            return "none"
        case _:
            return describe_text(key, str(value), names)


def describe_text(key: str, text: str, names: Mapping[str, str]) -> str:
    if key in DATE_KEYS:
        day = date.fromisoformat(text)
        return f"{day.day} {day:%b %Y}"
    if key in DAY_COUNT_KEYS:
        return format_days(Decimal(text))
    return WORDS_BY_KEY.get(key, names).get(text, text)
