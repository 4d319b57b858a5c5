"""Read the values of a form. These functions accept drafts, whose values may be invalid."""

from decimal import Decimal

from countersign.core.schemas import MAX_SHORT_TEXT_LENGTH
from countersign.forms.fields import AttachmentField, FieldValue, FormField, FormValues, TableField, TextField
from countersign.forms.numbers import compute_total, parse_number
from countersign.forms.schemas import StepCondition


def is_blank(value: object) -> bool:
    if isinstance(value, str):
        return not value.strip()
    if isinstance(value, list):
        return all(isinstance(row, dict) and is_blank(row) for row in value)
    if isinstance(value, dict):
        return all(is_blank(cell) for cell in value.values())
    return value is None


def remove_blank_rows(value: FieldValue) -> FieldValue:
    rows = [row for row in value if isinstance(row, dict)] if isinstance(value, list) else []
    return [row for row in rows if not is_blank(row)] if rows else value


def remove_blank_values(values: FormValues) -> FormValues:
    """Return `values` without blank fields and blank table rows."""
    return {key: remove_blank_rows(value) for key, value in values.items() if not is_blank(value)}


def compute_column_total(rows: object, column_key: str) -> Decimal:
    if not isinstance(rows, list):
        return compute_total([])
    return compute_total(row.get(column_key) for row in rows if isinstance(row, dict))


def is_condition_met(condition: StepCondition, values: FormValues) -> bool:
    value = values.get(condition.field_key)
    if condition.column_key is None:
        return parse_number(value) > condition.threshold
    return compute_column_total(value, condition.column_key) > condition.threshold


def get_title(fields: list[FormField], values: FormValues) -> str | None:
    """Return the value of the first text field."""
    value = next((values.get(field.key) for field in fields if isinstance(field, TextField)), None)
    if not isinstance(value, str):
        return None
    return value.strip()[:MAX_SHORT_TEXT_LENGTH] or None


def compute_total_amount(fields: list[FormField], values: FormValues) -> Decimal | None:
    """Return the first table total: that of the first number column of a table that has rows."""
    for field in fields:
        if isinstance(field, TableField) and not is_blank(values.get(field.key)):
            column_keys = field.get_number_column_keys()
            if column_keys:
                return compute_column_total(values[field.key], column_keys[0])
    return None


def list_attachment_references(fields: list[FormField], values: FormValues) -> set[tuple[str, str]]:
    """Return (field_key, attachment_id) for each attachment that `values` refers to."""
    references: set[tuple[str, str]] = set()
    for field in fields:
        value = values.get(field.key)
        if isinstance(field, AttachmentField) and not is_blank(value):
            items = value if isinstance(value, list) else [value]
            references.update((field.key, item) for item in items if isinstance(item, str))
    return references
