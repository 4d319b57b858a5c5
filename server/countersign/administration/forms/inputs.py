"""What the editor's pages post, and its conversion to the types of the forms package."""

import re
import secrets
from datetime import date
from decimal import Decimal
from typing import Annotated, Literal

from babel.numbers import NumberFormatError, parse_decimal
from pydantic import BaseModel, Field, StringConstraints, TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.administration.errors import RefusalError
from countersign.administration.forms.definitions import DraftDefinition, ListAction, apply_list_action
from countersign.administration.people.queries import resolve_person
from countersign.administration.values import Name, clean_text
from countersign.core.schemas import MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH, NameText
from countersign.forms.fields import (
    MAX_CHOICE_COUNT,
    MAX_COLUMN_COUNT,
    FieldKey,
    FormField,
    TableColumn,
)
from countersign.forms.numbers import get_number_error
from countersign.forms.schemas import ChainStep, FormIcon, StepCondition
from countersign.users.models import User

ColumnType = Literal["text", "number", "date"]
FORM_FIELD: TypeAdapter[FormField] = TypeAdapter(FormField)


def generate_key() -> str:
    """A random key never matches the values that old flows and drafts hold for a removed field."""
    return f"k{secrets.token_hex(6)}"


class DetailsInput(BaseModel):
    name: Name
    description: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=MAX_SHORT_TEXT_LENGTH)
    ] = ""
    category: NameText
    icon: FormIcon


class ColumnInput(BaseModel):
    key: FieldKey = Field(default_factory=generate_key)
    label: str = ""
    type: ColumnType = "text"


class ColumnsInput(BaseModel):
    """The rows of the column editor as parallel lists, and the button among them that was pressed."""

    column_key: list[FieldKey] = []
    column_label: list[str] = []
    column_type: list[ColumnType] = []
    column_action: (
        Annotated[str, StringConstraints(pattern=r"^(add|(up|down|remove):[0-9]{1,2})$")] | None
    ) = None

    def build_columns(self) -> list[ColumnInput]:
        rows = zip(self.column_key, self.column_label, self.column_type, strict=False)
        columns = [ColumnInput(key=key, label=label, type=column_type) for key, label, column_type in rows]
        if self.column_action == "add":
            columns.append(ColumnInput())
        elif self.column_action:
            action, index = self.column_action.split(":")
            apply_list_action(columns, int(index), ListAction(action))
        return columns


class ArrangementInput(BaseModel):
    action: ListAction
    revision: str


class FieldInput(BaseModel):
    label: NameText
    required: bool = False
    choices: str = ""
    min: date | None = None
    max: date | None = None


class StepInput(BaseModel):
    revision: str
    approver_kind: Literal["manager", "person"]
    approver: str = ""
    amount: str = ""
    threshold: str = ""


def build_field(*, key: str, field_type: str, field: FieldInput, columns: list[ColumnInput]) -> FormField:
    attributes: dict[str, object] = {
        "type": field_type,
        "key": key,
        "label": field.label,
        "required": field.required,
    }
    if field_type in ("dropdown", "multiselect"):
        attributes["choices"] = parse_choices(field.choices)
    if field_type == "date":
        if field.min and field.max and field.min > field.max:
            raise RefusalError("The latest date is before the earliest date.", field="max")
        attributes |= {"min": field.min, "max": field.max}
    if field_type == "table":
        attributes["columns"] = build_table_columns(columns)
    return FORM_FIELD.validate_python(attributes)


def parse_choices(text: str) -> list[str]:
    choices = list(dict.fromkeys(filter(None, map(clean_text, text.splitlines()))))
    if not 1 <= len(choices) <= MAX_CHOICE_COUNT:
        raise RefusalError(f"Enter 1 to {MAX_CHOICE_COUNT} choices, one on each line.", field="choices")
    if any(len(choice) > MAX_NAME_LENGTH for choice in choices):
        raise RefusalError(f"Keep each choice within {MAX_NAME_LENGTH} characters.", field="choices")
    return choices


def build_table_columns(columns: list[ColumnInput]) -> list[TableColumn]:
    labels = [clean_text(column.label) for column in columns]
    if not 1 <= len({column.key for column in columns}) == len(columns) <= MAX_COLUMN_COUNT:
        raise RefusalError(f"A table needs 1 to {MAX_COLUMN_COUNT} columns.", field="columns")
    if not all(1 <= len(label) <= MAX_NAME_LENGTH for label in labels):
        raise RefusalError(
            f"Give each column a heading of up to {MAX_NAME_LENGTH} characters.", field="columns"
        )
    if len({label.casefold() for label in labels}) < len(labels):
        raise RefusalError("Give each column a different heading.", field="columns")
    return [
        TableColumn(key=column.key, label=label, type=column.type)
        for column, label in zip(columns, labels, strict=True)
    ]


def format_amount_source(field_key: str, column_key: str | None) -> str:
    return f"{field_key}.{column_key}" if column_key else field_key


async def build_step(
    session: AsyncSession, administrator: User, definition: DraftDefinition, step: StepInput
) -> ChainStep:
    condition = build_condition(definition, step) if step.amount else None
    if step.threshold.strip() and condition is None:
        raise RefusalError("Choose the amount to compare, or clear the threshold.", field="amount")
    if step.approver_kind == "manager":
        return ChainStep(approver="manager", condition=condition)
    approver = await resolve_person(session, administrator, step.approver, field="approver")
    return ChainStep(approver=approver.id, condition=condition)


def build_condition(definition: DraftDefinition, step: StepInput) -> StepCondition:
    sources = {format_amount_source(*source): source for source in definition.get_amount_labels()}
    if step.amount not in sources:
        raise RefusalError("Choose an amount from the list.", field="amount")
    field_key, column_key = sources[step.amount]
    return StepCondition(
        field_key=field_key, column_key=column_key, threshold=parse_threshold(step.threshold)
    )


def parse_threshold(text: str) -> Decimal:
    refusal = RefusalError("Enter an amount such as 1500 or 1,500.50.", field="threshold")
    if not re.fullmatch(r"[\d.,]+", text.strip()):
        raise refusal
    if re.fullmatch(r"[1-9]\d{0,2}\.\d{3}", text.strip()):
        # Many locales write 1500 as "1.500", which the English reading would make 1.5.
        raise refusal
    try:
        # strict refuses "12,50", which would otherwise be read as 1250.
        threshold = parse_decimal(text.strip(), locale="en", strict=True)
    except NumberFormatError as error:
        raise refusal from error
    if get_number_error(f"{threshold:f}"):
        raise refusal
    return threshold
