import re
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, PlainSerializer, StringConstraints, WithJsonSchema
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_NAME_LENGTH = 200
MAX_SHORT_TEXT_LENGTH = 500
MAX_COMMENT_LENGTH = 2_000
MAX_LONG_TEXT_LENGTH = 10_000

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def check_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise PydanticCustomError("invalid_character", "Text must not contain NUL or a lone surrogate")
    return text


def format_decimal(value: Decimal) -> str:
    return format(value, "f")


STORABLE = AfterValidator(check_storable_text)

StorableText = Annotated[str, STORABLE]
ShortText = Annotated[str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH), STORABLE]
CommentText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_COMMENT_LENGTH), STORABLE
]
NameText = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH), STORABLE
]

DecimalString = Annotated[
    Decimal, PlainSerializer(format_decimal, when_used="json"), WithJsonSchema({"type": "string"})
]
