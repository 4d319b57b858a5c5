"""A form definition while it is edited, and the edits that keep it consistent."""

import hashlib
from enum import StrEnum
from typing import TypeVar

from pydantic import BaseModel

from countersign.administration.errors import RefusalError
from countersign.core.errors import NotFoundError
from countersign.forms.fields import FormField, TableField
from countersign.forms.schemas import (
    MAX_FIELD_COUNT,
    MAX_STEP_COUNT,
    ChainStep,
    FormIcon,
    find_invalid_condition_position,
    list_amount_sources,
)

Item = TypeVar("Item")


class ListAction(StrEnum):
    MOVE_UP = "up"
    MOVE_DOWN = "down"
    REMOVE = "remove"


def apply_list_action(items: list[Item], index: int, action: ListAction) -> None:
    if not 0 <= index < len(items):
        raise NotFoundError
    item = items.pop(index)
    if action is ListAction.MOVE_UP:
        items.insert(max(index - 1, 0), item)
    if action is ListAction.MOVE_DOWN:
        items.insert(index + 1, item)


class DraftDefinition(BaseModel):
    """Unlike FormDefinition, it may have no fields or no steps yet."""

    name: str
    description: str
    category: str
    icon: FormIcon
    fields: list[FormField]
    chain: list[ChainStep]

    def compute_revision(self) -> str:
        return hashlib.sha256(self.model_dump_json().encode()).hexdigest()[:16]

    def check_revision(self, revision: str) -> None:
        """Steps are addressed by index, so a page that shows an older state would edit the wrong one."""
        if revision != self.compute_revision():
            raise RefusalError("This form was changed in the meantime. Check it and try again.")

    def get_field_index(self, key: str) -> int:
        keys = [field.key for field in self.fields]
        if key not in keys:
            raise NotFoundError
        return keys.index(key)

    def save_field(self, field: FormField) -> None:
        """Replace the field that has the same key, or append `field`."""
        fields_by_key = {item.key: item for item in self.fields} | {field.key: field}
        if len(fields_by_key) > MAX_FIELD_COUNT:
            raise RefusalError(f"A form can have at most {MAX_FIELD_COUNT} fields.")
        self.fields = list(fields_by_key.values())

    def save_step(self, index: int, step: ChainStep) -> None:
        """Replace the step at `index`, or append `step` if `index` is past the end."""
        self.chain[index : index + 1] = [step]
        if len(self.chain) > MAX_STEP_COUNT:
            raise RefusalError(f"A form can have at most {MAX_STEP_COUNT} steps.")

    def get_amount_labels(self) -> dict[tuple[str, str | None], str]:
        """Return a label for each (field_key, column_key) that a step's condition may refer to."""
        labels: dict[tuple[str, str | None], str] = {}
        for field in self.fields:
            labels[field.key, None] = field.label
            if isinstance(field, TableField):
                for column in field.columns:
                    labels[field.key, column.key] = f"{field.label}: total of {column.label}"
        return {source: labels[source] for source in list_amount_sources(self.fields)}

    def check_conditions(self) -> None:
        if position := find_invalid_condition_position(self.fields, self.chain):
            raise RefusalError(
                f"Step {position} depends on this amount, so it must stay a required number. "
                "Change the step first."
            )
