"""What an import would do. A plan is computed for the preview, and again at confirmation."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from enum import StrEnum

from pydantic import BaseModel

from countersign.administration.errors import RefusalError
from countersign.administration.imports.tables import Row, Table
from countersign.administration.values import DateOrder


class ImportKind(StrEnum):
    PEOPLE = "people"
    BALANCES = "balances"
    HOLIDAYS = "holidays"


class Upload(BaseModel):
    kind: ImportKind
    file_name: str
    table: Table
    year: int
    date_order: DateOrder | None = None


@dataclass(frozen=True, order=True)
class Problem:
    row_number: int
    message: str


@dataclass(frozen=True)
class Change:
    row_number: int
    subject: str
    description: str
    is_new: bool


@dataclass
class Plan:
    changes: list[Change] = field(default_factory=list)
    problems: list[Problem] = field(default_factory=list)
    unchanged_count: int = 0

    @contextmanager
    def collect_problem(self, row: Row) -> Iterator[None]:
        """Record a ValueError as the problem of `row`, so that one preview lists every row's problem."""
        try:
            yield
        except ValueError as error:
            self.problems.append(Problem(row.number, str(error)))

    def count_changes(self, *, is_new: bool) -> int:
        problem_rows = {problem.row_number for problem in self.problems}
        return sum(
            change.is_new is is_new and change.row_number not in problem_rows for change in self.changes
        )

    def check_no_problems(self) -> None:
        if self.problems:
            raise RefusalError("Nothing was imported, because some rows have problems.")
