"""Substring search that ignores case and accents, on SQL functions of the first migration."""

from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, Index, SQLColumnExpression, Text, func, literal_column

from countersign.core.schemas import STORABLE

SearchTextQuery = Annotated[str, Query(alias="searchText", max_length=200), STORABLE]


def contains_search_text(
    column: SQLColumnExpression[str], search_text: str | SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """An index from create_search_index serves this condition."""
    return func.normalize_search_text(column, type_=Text).like(func.build_search_pattern(search_text))


def create_search_index(index_name: str, *, column_name: str) -> Index:
    return Index(
        index_name,
        func.normalize_search_text(literal_column(column_name)).label("search_text"),
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
