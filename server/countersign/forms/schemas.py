from enum import StrEnum
from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from countersign.core.schemas import ApiModel, DecimalString, NameText, ShortText
from countersign.forms.fields import FieldKey, FormField, NumberField, TableField, check_unique
from countersign.forms.numbers import MAX_FRACTION_DIGIT_COUNT, MAX_INTEGER_DIGIT_COUNT

MAX_FIELD_COUNT = 200
MAX_STEP_COUNT = 20


class FormIcon(StrEnum):
    RECEIPT = "receipt"
    CART = "cart"
    AIRPLANE = "airplane"
    DOCUMENT = "document"
    LAPTOP = "laptop"
    PEOPLE = "people"
    CASH = "cash"
    CONSTRUCT = "construct"
    SCHOOL = "school"
    STAR = "star"


class StepCondition(ApiModel):
    """The step applies only if a number field, or the total of a table column, is above `threshold`."""

    field_key: FieldKey
    column_key: FieldKey | None = None
    threshold: DecimalString = Field(
        max_digits=MAX_INTEGER_DIGIT_COUNT + MAX_FRACTION_DIGIT_COUNT, decimal_places=MAX_FRACTION_DIGIT_COUNT
    )


class ChainStep(ApiModel):
    approver: Literal["manager"] | UUID
    condition: StepCondition | None = None


def list_amount_sources(fields: list[FormField]) -> list[tuple[str, str | None]]:
    """Return each (field_key, column_key) that a StepCondition may refer to."""
    sources: list[tuple[str, str | None]] = []
    for field in fields:
        if field.required and isinstance(field, NumberField):
            sources.append((field.key, None))
        if field.required and isinstance(field, TableField):
            sources.extend((field.key, column_key) for column_key in field.get_number_column_keys())
    return sources


def find_invalid_condition_position(fields: list[FormField], chain: list[ChainStep]) -> int | None:
    """Return the 1-based position of the first step whose condition refers to no amount source."""
    sources = list_amount_sources(fields)
    for position, step in enumerate(chain, start=1):
        if step.condition and (step.condition.field_key, step.condition.column_key) not in sources:
            return position
    return None


class FormDefinition(ApiModel):
    """Everything that an administrator publishes as one version of a form."""

    name: NameText
    description: ShortText = ""
    category: NameText
    icon: FormIcon
    fields: list[FormField] = Field(min_length=1, max_length=MAX_FIELD_COUNT)
    chain: list[ChainStep] = Field(min_length=1, max_length=MAX_STEP_COUNT)

    @model_validator(mode="after")
    def validate_field_keys(self) -> Self:
        check_unique(field.key for field in self.fields)
        return self

    @model_validator(mode="after")
    def validate_conditions(self) -> Self:
        if position := find_invalid_condition_position(self.fields, self.chain):
            raise ValueError(
                f"The condition of step {position} must refer to a required number field "
                "or to a number column of a required table"
            )
        return self


class FormSummary(ApiModel):
    id: UUID
    name: str
    description: str
    category: str
    icon: FormIcon
    is_active: bool


class FormDetail(FormSummary):
    version: int
    fields: list[FormField]
    route_field_keys: list[str] = Field(description="Keys of the fields whose values change the route.")
