import csv
import io
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from countersign.administration.csv_export import escape_formula, stream_csv, unescape_formula


async def iterate_rows(rows):
    for row in rows:
        yield row


async def export_rows(rows):
    content = b"".join([chunk async for chunk in stream_csv(["Value"], iterate_rows(rows))])
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"), newline="")))[1:]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", "  =1", "＝1"])
async def test_text_that_starts_like_a_formula_gets_an_apostrophe(text):
    assert await export_rows([[text]]) == [[f"'{text}"]]


async def test_negative_number_stays_a_number():
    assert await export_rows([[Decimal("-12.50")]]) == [["-12.50"]]


@given(st.text(alphabet="'=+-@ \ta"))
def test_unescape_reverses_escape(text):
    assert unescape_formula(escape_formula(text)) == text


async def test_large_export_is_sent_in_bounded_chunks():
    rows = iterate_rows([["x" * 100]] * 5000)

    chunk_sizes = [len(chunk) async for chunk in stream_csv(["Value"], rows)]

    assert max(chunk_sizes) < 70_000 < sum(chunk_sizes)
