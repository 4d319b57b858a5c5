"""Keyset pagination: a cursor encodes the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import DateTime, Uuid, bindparam, tuple_

from countersign.core.errors import InvalidRequestError
from countersign.core.schemas import ApiModel, StorableText

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

Item = TypeVar("Item")
Row = TypeVar("Row")
SortKey = TypeVar("SortKey")

CursorTime = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(9000, 1, 1, tzinfo=UTC))
]
TIME_CURSOR: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[CursorTime, UUID])
TEXT_CURSOR: TypeAdapter[tuple[str, UUID]] = TypeAdapter(tuple[StorableText, UUID])
# The decoded TIME_CURSOR, for a statement that is built once.
TIME_CURSOR_PARAMETERS = tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid)
)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@dataclass(frozen=True)
class PageParameters:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE

    @property
    def row_limit(self) -> int:
        """The LIMIT of the query: the extra row tells whether a next page exists."""
        return self.limit + 1


async def get_page_parameters(
    cursor: Annotated[str | None, Query(max_length=2_000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageParameters:
    return PageParameters(cursor=cursor, limit=limit)


PageDependency = Annotated[PageParameters, Depends(get_page_parameters)]


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKey]) -> SortKey:
    try:
        return sort_key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidRequestError(
            "cursor is not a nextCursor value of this list", fields={"cursor": "invalid_cursor"}
        ) from error


def build_page(
    rows: Sequence[Row],
    parameters: PageParameters,
    *,
    build_item: Callable[[Row], Item],
    get_sort_key: Callable[[Row], tuple[object, ...]],
) -> Page[Item]:
    """Build a page from the rows of a query that was limited to parameters.row_limit."""
    page_rows = rows[: parameters.limit]
    has_next_page = len(rows) > parameters.limit
    return Page(
        items=[build_item(row) for row in page_rows],
        next_cursor=encode_cursor(get_sort_key(page_rows[-1])) if has_next_page else None,
    )
