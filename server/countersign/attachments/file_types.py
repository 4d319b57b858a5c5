"""The allowed file types. A file passes only if its content matches its extension."""

from pathlib import PurePosixPath
from typing import BinaryIO
from zipfile import BadZipFile, ZipFile

import filetype

from countersign.attachments.errors import FileTypeNotAllowedError

MIME_TYPES = {
    ".jpg": "image/jpeg",
    ".jpeg": "image/jpeg",
    ".png": "image/png",
    ".gif": "image/gif",
    ".webp": "image/webp",
    ".pdf": "application/pdf",
    ".doc": "application/msword",
    ".xls": "application/vnd.ms-excel",
    ".ppt": "application/vnd.ms-powerpoint",
    ".docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
    ".xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    ".pptx": "application/vnd.openxmlformats-officedocument.presentationml.presentation",
    ".odt": "application/vnd.oasis.opendocument.text",
    ".ods": "application/vnd.oasis.opendocument.spreadsheet",
    ".odp": "application/vnd.oasis.opendocument.presentation",
}

# filetype guesses Microsoft Office formats from the first few kilobytes, and misses valid files whose
# parts are stored in another order. These formats are checked by their container.
OOXML_DIRECTORIES = {".docx": "word/", ".xlsx": "xl/", ".pptx": "ppt/"}
COMPOUND_FILE_EXTENSIONS = {".doc", ".xls", ".ppt"}
COMPOUND_FILE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")


def has_zip_directory(file: BinaryIO, directory: str) -> bool:
    try:
        with ZipFile(file) as archive:
            return any(name.startswith(directory) for name in archive.namelist())
    except (BadZipFile, RuntimeError, ValueError):
        return False


def has_matching_content(file: BinaryIO, extension: str) -> bool:
    if extension in OOXML_DIRECTORIES:
        return has_zip_directory(file, OOXML_DIRECTORIES[extension])
    if extension in COMPOUND_FILE_EXTENSIONS:
        return file.read(len(COMPOUND_FILE_SIGNATURE)) == COMPOUND_FILE_SIGNATURE
    return bool(filetype.guess_mime(file) == MIME_TYPES[extension])


def detect_mime_type(file: BinaryIO, name: str) -> str:
    """Return the MIME type of `file`, or raise FileTypeNotAllowedError. This blocks, and moves the offset."""
    extension = PurePosixPath(name).suffix.lower()
    if extension not in MIME_TYPES:
        message = f"The extension {extension!r} is not one of {', '.join(MIME_TYPES)}"
        raise FileTypeNotAllowedError(message, name=name)
    if not has_matching_content(file, extension):
        raise FileTypeNotAllowedError(f"The content of file is not {MIME_TYPES[extension]}", name=name)
    return MIME_TYPES[extension]
