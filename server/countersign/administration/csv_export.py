"""Streamed CSV output whose text cells cannot become spreadsheet formulas."""

import codecs
import csv
import io
import re
from collections.abc import AsyncIterable, AsyncIterator, Sequence
from datetime import date
from decimal import Decimal

Cell = str | int | Decimal | date | None
CsvChunks = AsyncIterator[bytes]

CHUNK_CHARACTER_COUNT = 64 * 1024

# Leading apostrophes are part of the pattern so that unescape_formula is the exact inverse.
FORMULA_PATTERN = re.compile(r"'*(\s*[=+\-@＝＋－＠]|[\t\r\n])")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text.removeprefix("'") if FORMULA_PATTERN.match(text) else text


async def stream_csv(header: Sequence[str], rows: AsyncIterable[Sequence[Cell]] | None = None) -> CsvChunks:
    # Excel reads a file without the BOM in the system's legacy code page.
    yield codecs.BOM_UTF8
    buffer = io.StringIO()
    # Quoting all text keeps "a;=1+1" in one cell where the spreadsheet's separator is a semicolon.
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(map(escape_formula, header))
    if rows is not None:
        async for row in rows:
            writer.writerow(escape_formula(cell) if isinstance(cell, str) else cell for cell in row)
            if buffer.tell() >= CHUNK_CHARACTER_COUNT:
                yield buffer.getvalue().encode()
                buffer.seek(0)
                buffer.truncate()
    yield buffer.getvalue().encode()
