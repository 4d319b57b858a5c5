import io
from datetime import date

import pytest
from openpyxl import Workbook

from countersign.administration.errors import UnreadableFileError
from countersign.administration.imports.tables import MAX_ROW_COUNT, Column, read_csv_table, read_xlsx_table

COLUMNS = [
    Column("name", "Name", "", is_required=True),
    Column("email", "Email", "", aliases=("Work email",), is_required=True),
]
EXPECTED_CELLS = [{"name": "Zoë Ng", "email": "zoe@alder.example"}]


def create_workbook(*sheets):
    workbook = Workbook()
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("Name,Email\nZoë Ng,zoe@alder.example\n", id="clean"),
        pytest.param("\ufeffName,Email\r\nZoë Ng,zoe@alder.example\r\n", id="BOM and CRLF"),
        pytest.param("Name;Email\nZoë Ng;zoe@alder.example", id="semicolons"),
        pytest.param("sep=;\nName;Email\nZoë Ng;zoe@alder.example", id="separator hint"),
        pytest.param('"Name";"Email"\r"Zoë Ng";"zoe@alder.example"\r', id="quotes and CR"),
        pytest.param("Name\tEmail\nZoë Ng\tzoe@alder.example", id="tabs"),
        pytest.param("WORK_E-MAIL , name\nzoe@alder.example,Zoë Ng", id="header case and order"),
        pytest.param('Name, Email\n Zoë\u00a0 Ng , "zoe@alder.example"', id="spaces"),
        pytest.param("\nName,Email\n,\n\nZoë Ng,zoe@alder.example\n,\n", id="blank rows"),
        pytest.param("Staff, January\n\nName;Email\nZoë Ng;zoe@alder.example", id="title row"),
        pytest.param("Name,Email\nZoe\u0308 Ng,zoe@alder.example", id="decomposed accent"),
    ],
)
def test_csv_variant_gives_the_same_cells(text):
    table = read_csv_table(text.encode(), COLUMNS)

    assert [row.cells for row in table.rows] == EXPECTED_CELLS


def test_row_number_counts_title_and_blank_rows():
    table = read_csv_table(b"Staff\nName,Email\n\nAn,an@alder.example", COLUMNS)

    assert table.rows[0].number == 4


def test_unknown_column_is_reported():
    table = read_csv_table(b"Name,Desk,Email\nAn,4,an@alder.example", COLUMNS)

    assert table.ignored_headers == ["Desk"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("Name,Email\nAn,a@b.example\nÉva,e@b.example".encode("cp1252"), "Row 3 .* not UTF-8"),
        (b"Name,Email\nA\0n,a@b.example", "Row 2 is not text"),
        (b"Name,Phone\nAn,1", "headings “Name”, “Email”"),
        (b"Name,Email,Work email\nAn,a,b", "“Email” and “Work email” mean the same"),
        (b"Name,Email\nNg, An,a@b.example", "Row 2 has more cells"),
        (b'Name,Email,Desk\nAn,a@b.example,"4\nBo,b@b.example,5', "Row 2 has a quote that is never closed"),
        (b"Name,Email\n", "no rows"),
    ],
)
def test_unreadable_csv_names_the_cause(content, expected_message):
    with pytest.raises(UnreadableFileError, match=expected_message):
        read_csv_table(content, COLUMNS)


def test_row_past_the_limit_is_refused():
    content = b"Name,Email\n" + b"a,b\n" * (MAX_ROW_COUNT + 1)

    with pytest.raises(UnreadableFileError, match="more than 50,000 rows"):
        read_csv_table(content, COLUMNS)


def test_xlsx_is_read_from_the_sheet_that_has_the_header():
    content = create_workbook(
        [["Notes"]], [["Staff"], [], ["Name", "Email"], ["Zoë Ng", "zoe@alder.example"]]
    )

    assert [row.cells for row in read_xlsx_table(content, COLUMNS).rows] == EXPECTED_CELLS


def test_xlsx_dates_and_numbers_become_canonical_text():
    content = create_workbook([["Name", "Email"], [date(2027, 4, 3), 0.1 + 0.2]])

    assert read_xlsx_table(content, COLUMNS).rows[0].cells == {"name": "2027-04-03", "email": "0.3"}


def test_damaged_xlsx_is_refused():
    with pytest.raises(UnreadableFileError, match="not a readable"):
        read_xlsx_table(create_workbook([["Name"]])[:200], COLUMNS)
