"""Small generated files."""

from io import BytesIO
from zipfile import ZipFile

from PIL import Image


def create_image(image_format):
    buffer = BytesIO()
    Image.new("RGB", (8, 8), "navy").save(buffer, image_format)
    return buffer.getvalue()


def create_zip(entries):
    buffer = BytesIO()
    with ZipFile(buffer, "w") as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return buffer.getvalue()


def list_stored_files(settings):
    return [path for path in settings.attachment_directory.rglob("*") if path.is_file()]


PDF = create_image("PDF")
PNG = create_image("PNG")
JPEG = create_image("JPEG")
