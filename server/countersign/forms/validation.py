"""Validate submitted values. Errors are codes by path: `key`, or `key.row_index.column_key` for a cell."""

import re
from collections.abc import Callable
from datetime import date

from countersign.core.schemas import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH
from countersign.forms.fields import (
    CheckboxField,
    DateField,
    DropdownField,
    FileField,
    FormField,
    FormValues,
    ImageField,
    MultiselectField,
    RatingField,
    TableField,
)
from countersign.forms.numbers import get_number_error
from countersign.forms.values import is_blank

MAX_ROW_COUNT = 500
MAX_RATING = 5
EMAIL_PATTERN = re.compile(r"[^\s@]+@[^\s@.]+(\.[^\s@.]+)+")
DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")
TIME_PATTERN = re.compile(r"([01][0-9]|2[0-3]):[0-5][0-9]")


def get_text_error(text: str) -> str | None:
    return "too_long" if len(text) > MAX_SHORT_TEXT_LENGTH else None


def get_long_text_error(text: str) -> str | None:
    return "too_long" if len(text) > MAX_LONG_TEXT_LENGTH else None


def get_email_error(text: str) -> str | None:
    return get_text_error(text) or (None if EMAIL_PATTERN.fullmatch(text) else "invalid_email")


def get_time_error(text: str) -> str | None:
    return None if TIME_PATTERN.fullmatch(text) else "invalid_time"


def get_date_error(text: str, *, min_date: date | None = None, max_date: date | None = None) -> str | None:
    # date.fromisoformat alone also accepts "20270304" and "2027-W09-4".
    if not DATE_PATTERN.fullmatch(text):
        return "invalid_date"
    try:
        value = date.fromisoformat(text)
    except ValueError:
        return "invalid_date"
    if min_date and value < min_date:
        return "date_too_early"
    if max_date and value > max_date:
        return "date_too_late"
    return None


STRING_VALIDATORS: dict[str, Callable[[str], str | None]] = {
    "text": get_text_error,
    "longtext": get_long_text_error,
    "number": get_number_error,
    "email": get_email_error,
    "date": get_date_error,
    "time": get_time_error,
    "signature": get_text_error,
}


def is_unique_string_list(items: list[object]) -> bool:
    return all(isinstance(item, str) for item in items) and len(set(items)) == len(items)


def get_value_error(field: FormField, value: object) -> str | None:
    """Return the error code of a value that is not blank. Table cells are not checked."""
    match field, value:
        case CheckboxField(), bool(is_ticked):
            return "required" if field.required and not is_ticked else None
        case RatingField(), int(rating) if not isinstance(rating, bool):
            return None if 1 <= rating <= MAX_RATING else "invalid_rating"
        case DateField(min=min_date, max=max_date), str(text):
            return get_date_error(text, min_date=min_date, max_date=max_date)
        case DropdownField(choices=choices), str(choice):
            return None if choice in choices else "invalid_choice"
        case MultiselectField(choices=choices), list(items) if is_unique_string_list(items):
            return None if set(items) <= set(choices) else "invalid_choice"
        case FileField() | ImageField(), list(items) if is_unique_string_list(items):
            return None
        case TableField(), list(rows) if all(isinstance(row, dict) for row in rows):
            return "too_many_rows" if len(rows) > MAX_ROW_COUNT else None
        case _, str(text) if field.type in STRING_VALIDATORS:
            return STRING_VALIDATORS[field.type](text)
        case _:
            return "invalid_type"


def get_cell_errors(field: TableField, rows: list[dict[str, str]]) -> dict[str, str]:
    validators = {column.key: STRING_VALIDATORS[column.type] for column in field.columns}
    errors: dict[str, str] = {}
    for row_index, row in enumerate(rows):
        for column_key, cell in row.items():
            if is_blank(cell):
                continue
            error = validators[column_key](cell) if column_key in validators else "unknown_field"
            if error:
                errors[f"{field.key}.{row_index}.{column_key}"] = error
    return errors


def get_field_errors(field: FormField, value: object) -> dict[str, str]:
    if is_blank(value):
        return {field.key: "required"} if field.required else {}
    if error := get_value_error(field, value):
        return {field.key: error}
    if isinstance(field, TableField) and isinstance(value, list):
        return get_cell_errors(field, value)
    return {}


def get_unknown_key_errors(fields: list[FormField], values: FormValues) -> dict[str, str]:
    field_keys = {field.key for field in fields}
    return {key: "unknown_field" for key in values if key not in field_keys}


def validate_values(fields: list[FormField], values: FormValues) -> dict[str, str]:
    errors = get_unknown_key_errors(fields, values)
    for field in fields:
        errors |= get_field_errors(field, values.get(field.key))
    return errors
