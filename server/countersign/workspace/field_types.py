"""How the form editor presents each field type."""

from typing import NamedTuple


class FieldType(NamedTuple):
    name: str
    description: str
    icon: str


FIELD_TYPES = {
    "text": FieldType("Short text", "One line, such as a title", "text"),
    "longtext": FieldType("Long text", "A few sentences or more", "paragraph"),
    "number": FieldType("Number", "An amount or a quantity", "number"),
    "email": FieldType("Email", "A checked email address", "mail"),
    "date": FieldType("Date", "A day, with optional limits", "calendar"),
    "time": FieldType("Time", "A time of day", "clock"),
    "dropdown": FieldType("Dropdown", "One choice from a list", "dropdown"),
    "multiselect": FieldType("Multiple choice", "Any choices from a list", "list"),
    "checkbox": FieldType("Checkbox", "A yes or a confirmation", "checkbox"),
    "file": FieldType("File", "Documents, PDFs or photos", "attachment"),
    "image": FieldType("Photo", "From the camera or library", "image"),
    "signature": FieldType("Signature", "Drawn with a finger", "signature"),
    "rating": FieldType("Rating", "One to five stars", "star"),
    "table": FieldType("Table", "Rows of items, with totals", "table"),
}
