"""Substring search that ignores case and accents, on SQL functions of the first migration."""

from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func

from countersign.core.schemas import STORABLE

SearchTextQuery = Annotated[str, Query(alias="searchText", max_length=200), STORABLE]


def contains_search_text(
    column: SQLColumnExpression[str], search_text: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """A gin_trgm_ops index on normalize_search_text(column) serves this condition."""
    return func.normalize_search_text(column, type_=Text).like(func.build_search_pattern(search_text))
