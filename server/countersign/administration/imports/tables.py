"""Reads the rows under the header of a CSV or XLSX file as text."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import islice
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile
from zlib import error as ZlibError  # noqa: N812

from openpyxl import load_workbook
from pydantic import BaseModel

from countersign.administration.csv_export import unescape_formula
from countersign.administration.errors import UnreadableFileError
from countersign.administration.values import clean_text

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 10 * MAX_FILE_BYTES
MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
HEADER_SEARCH_ROW_COUNT = 30
CSV_DELIMITERS = ",;\t|"

NumberedCells = tuple[int, list[str]]


@dataclass(frozen=True)
class Column:
    key: str
    label: str
    description: str
    aliases: tuple[str, ...] = ()
    is_required: bool = False


class Row(BaseModel):
    number: int
    # By column key. A column that the file lacks is absent; an empty cell is "".
    cells: dict[str, str]


class Table(BaseModel):
    rows: list[Row]
    ignored_headers: list[str] = []


def check_cells_are_filled(row: Row, columns: Sequence[Column]) -> None:
    for column in columns:
        if column.is_required and not row.cells[column.key]:
            raise ValueError(f"The “{column.label}” cell is empty.")


def decode_text(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        row_number = len(error.object[: error.end].splitlines())
        raise UnreadableFileError(
            f"Row {row_number} has a character that is not UTF-8. Save the file as “CSV UTF-8” or as .xlsx."
        ) from error
    if "\0" in text:
        row_number = text.count("\n", 0, text.index("\0")) + 1
        raise UnreadableFileError(f"Row {row_number} is not text. Save the file as “CSV UTF-8” or as .xlsx.")
    return text


def read_csv_table(content: bytes, columns: Sequence[Column]) -> Table:
    text = decode_text(content)
    return find_table((read_csv_rows(text, delimiter) for delimiter in CSV_DELIMITERS), columns)


def read_xlsx_table(content: bytes, columns: Sequence[Column]) -> Table:
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            if sum(member.file_size for member in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise UnreadableFileError("The workbook is too large once unpacked. Save the sheet as CSV.")
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        sheets = (
            # Some programs store a wrong sheet size; explicit bounds read every row regardless.
            sheet.iter_rows(max_row=2 * MAX_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True)
            for sheet in workbook.worksheets
            if sheet.sheet_state == "visible"
        )
        return find_table(map(read_sheet_rows, sheets), columns)
    # openpyxl has no error type of its own for a damaged workbook.
    except (BadZipFile, ZlibError, ParseError, LookupError, ValueError, TypeError, OSError) as error:
        raise UnreadableFileError(
            "This is not a readable .xlsx workbook. Remove any password and save it again."
        ) from error


def read_csv_rows(text: str, delimiter: str) -> Iterator[NumberedCells]:
    # The appended blank line is an empty last row, unless an open quote swallows it with the rows before it.
    reader = csv.reader(io.StringIO(text + "\n\n", newline=""), delimiter=delimiter, skipinitialspace=True)
    row_number = 0
    cells: list[str] = []
    try:
        for row_number, cells in enumerate(reader, start=1):
            yield row_number, [clean_text(unescape_formula(cell)) for cell in cells]
    except csv.Error as error:
        raise UnreadableFileError(f"Row {row_number + 1} has a quote that is never closed.") from error
    if cells:
        raise UnreadableFileError(f"Row {row_number} has a quote that is never closed.")


def read_sheet_rows(rows: Iterable[Sequence[object]]) -> Iterator[NumberedCells]:
    for row_number, values in enumerate(rows, start=1):
        yield row_number, ["" if value is None else format_cell(value) for value in values]


def format_cell(value: object) -> str:
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, float):
        # A spreadsheet shows 15 significant digits; the rest is binary rounding noise.
        return f"{value:.15g}"
    return clean_text(unescape_formula(str(value)))


def find_table(candidates: Iterable[Iterator[NumberedCells]], columns: Sequence[Column]) -> Table:
    """Read the first of `candidates` (sheets, or one text split by each delimiter) that has the header."""
    required_columns = [column for column in columns if column.is_required]
    keys_by_header = {
        normalize_header(header): column.key
        for column in columns
        for header in (column.label, *column.aliases)
    }
    for rows in candidates:
        for row_number, headers in islice(rows, HEADER_SEARCH_ROW_COUNT):
            keys = [keys_by_header.get(normalize_header(header)) for header in headers]
            if all(column.key in keys for column in required_columns):
                check_unique_headers(row_number, headers, keys)
                return read_body(rows, headers, keys)
    labels = ", ".join(f"“{column.label}”" for column in required_columns)
    raise UnreadableFileError(f"No header row was found. The file needs a row with the headings {labels}.")


def normalize_header(header: str) -> str:
    return re.sub(r"[\W_]", "", header.casefold())


def check_unique_headers(row_number: int, headers: list[str], keys: list[str | None]) -> None:
    for index, key in enumerate(keys):
        if key and keys.index(key) != index:
            raise UnreadableFileError(
                f"Row {row_number}: the columns “{headers[keys.index(key)]}” and “{headers[index]}” "
                "mean the same. Remove one of them."
            )


def read_body(rows: Iterator[NumberedCells], headers: list[str], keys: list[str | None]) -> Table:
    body: list[Row] = []
    for row_number, cells in rows:
        if not any(cells) or cells == headers:
            continue
        if len(body) == MAX_ROW_COUNT:
            raise UnreadableFileError(f"The file has more than {MAX_ROW_COUNT:,} rows. Split it into parts.")
        if any(cells[len(headers) :]):
            raise UnreadableFileError(
                f"Row {row_number} has more cells than the header. "
                "Put quotes around any value that contains the separator."
            )
        cells += [""] * (len(keys) - len(cells))
        body.append(Row(number=row_number, cells={key: cells[i] for i, key in enumerate(keys) if key}))
    if not body:
        raise UnreadableFileError("The file has no rows under its header.")
    ignored_headers = [header for header, key in zip(headers, keys, strict=True) if header and not key]
    return Table(rows=body, ignored_headers=ignored_headers)
