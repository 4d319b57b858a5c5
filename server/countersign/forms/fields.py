"""Definitions of the 14 field types, and the values that they hold."""

from collections.abc import Iterable
from datetime import date
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StrictBool, StrictInt, StringConstraints, model_validator

from countersign.core.schemas import ApiModel, NameText, StorableText

MAX_COLUMN_COUNT = 20
MAX_CHOICE_COUNT = 500

# The app's form library ignores these property names, so it could not fill such a field.
RESERVED_KEYS = ("constructor", "prototype")


def check_key_is_not_reserved(key: str) -> str:
    if key in RESERVED_KEYS:
        raise ValueError(f"{key!r} is reserved")
    return key


FieldKey = Annotated[
    str,
    StringConstraints(pattern=r"^[A-Za-z][A-Za-z0-9_]*$", max_length=64),
    AfterValidator(check_key_is_not_reserved),
]

TableRow = dict[StorableText, StorableText]
FieldValue = StorableText | StrictBool | StrictInt | list[StorableText] | list[TableRow] | None
FormValues = dict[StorableText, FieldValue]


def check_unique(values: Iterable[str]) -> None:
    seen_values: set[str] = set()
    for value in values:
        if value in seen_values:
            raise ValueError(f"{value!r} appears more than once")
        seen_values.add(value)


def validate_choices(choices: list[str]) -> list[str]:
    check_unique(choices)
    return choices


Choices = Annotated[
    list[NameText], Field(min_length=1, max_length=MAX_CHOICE_COUNT), AfterValidator(validate_choices)
]


class BaseField(ApiModel):
    key: FieldKey
    label: NameText
    required: bool


class TextField(BaseField):
    type: Literal["text"]


class LongTextField(BaseField):
    type: Literal["longtext"]


class NumberField(BaseField):
    type: Literal["number"]


class EmailField(BaseField):
    type: Literal["email"]


class DateField(BaseField):
    type: Literal["date"]
    min: date | None
    max: date | None

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.min and self.max and self.min > self.max:
            raise ValueError(f"min {self.min} is after max {self.max}")
        return self


class TimeField(BaseField):
    type: Literal["time"]


class DropdownField(BaseField):
    type: Literal["dropdown"]
    choices: Choices


class MultiselectField(BaseField):
    type: Literal["multiselect"]
    choices: Choices


class CheckboxField(BaseField):
    type: Literal["checkbox"]


class FileField(BaseField):
    type: Literal["file"]


class ImageField(BaseField):
    type: Literal["image"]


class SignatureField(BaseField):
    type: Literal["signature"]


class RatingField(BaseField):
    type: Literal["rating"]


class TableColumn(ApiModel):
    key: FieldKey
    label: NameText
    type: Literal["text", "number", "date"]


class TableField(BaseField):
    type: Literal["table"]
    columns: list[TableColumn] = Field(min_length=1, max_length=MAX_COLUMN_COUNT)

    @model_validator(mode="after")
    def validate_column_keys(self) -> Self:
        check_unique(column.key for column in self.columns)
        return self

    def get_number_column_keys(self) -> list[str]:
        return [column.key for column in self.columns if column.type == "number"]


AttachmentField = FileField | ImageField | SignatureField

FormField = Annotated[
    TextField
    | LongTextField
    | NumberField
    | EmailField
    | DateField
    | TimeField
    | DropdownField
    | MultiselectField
    | CheckboxField
    | FileField
    | ImageField
    | SignatureField
    | RatingField
    | TableField,
    Field(discriminator="type"),
]
