from io import BytesIO

import pytest

from countersign.attachments.errors import FileTypeNotAllowedError
from countersign.attachments.file_types import COMPOUND_FILE_SIGNATURE, MIME_TYPES, detect_mime_type
from tests.attachments.files import JPEG, PDF, PNG, create_image, create_zip

SVG = b'<svg xmlns="http://www.w3.org/2000/svg"/>'
HTML = b"<!doctype html><title>Receipt</title>"
WINDOWS_EXECUTABLE_HEADER = b"MZ\x90\x00" + bytes(300)

VALID_FILES = {
    ".jpg": JPEG,
    ".jpeg": JPEG,
    ".png": PNG,
    ".gif": create_image("GIF"),
    ".webp": create_image("WEBP"),
    ".pdf": PDF,
    ".docx": create_zip({"word/document.xml": ""}),
    ".xlsx": create_zip({"docProps/app.xml": " " * 20_000, "xl/workbook.xml": ""}),
    ".pptx": create_zip({"ppt/presentation.xml": ""}),
    **dict.fromkeys([".doc", ".xls", ".ppt"], COMPOUND_FILE_SIGNATURE + bytes(512)),
    **{extension: create_zip({"mimetype": MIME_TYPES[extension]}) for extension in [".odt", ".ods", ".odp"]},
}
REFUSED_FILES = {
    "logo.svg": SVG,
    "page.html": HTML,
    "setup.exe": WINDOWS_EXECUTABLE_HEADER,
    "receipt.pdf.exe": PDF,
    "no extension": PDF,
    "svg.png": SVG,
    "html.pdf": HTML,
    "html.doc": HTML,
    "executable.jpg": WINDOWS_EXECUTABLE_HEADER,
    "archive.docx": create_zip({"notes.txt": ""}),
    "truncated.docx": VALID_FILES[".docx"][:40],
    "empty.pdf": b"",
}


@pytest.mark.parametrize("extension", MIME_TYPES)
def test_content_that_matches_its_extension_is_accepted(extension):
    mime_type = detect_mime_type(BytesIO(VALID_FILES[extension]), f"File{extension.upper()}")

    assert mime_type == MIME_TYPES[extension]


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_other_file_is_refused(name):
    with pytest.raises(FileTypeNotAllowedError):
        detect_mime_type(BytesIO(REFUSED_FILES[name]), name)
