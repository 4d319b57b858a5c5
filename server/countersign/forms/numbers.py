"""Decimal strings and table totals. No value passes through a float."""

import re
from collections.abc import Iterable
from decimal import ROUND_HALF_UP, Decimal

MAX_INTEGER_DIGIT_COUNT = 15
MAX_FRACTION_DIGIT_COUNT = 6
NUMBER_PATTERN = re.compile(r"-?(?P<integer>[0-9]+)(\.(?P<fraction>[0-9]+))?")
TOTAL_PRECISION = Decimal("0.01")


def get_number_error(text: str) -> str | None:
    match = NUMBER_PATTERN.fullmatch(text)
    if match is None:
        return "invalid_number"
    if len(match["integer"]) > MAX_INTEGER_DIGIT_COUNT:
        return "too_many_digits"
    if len(match["fraction"] or "") > MAX_FRACTION_DIGIT_COUNT:
        return "too_many_decimals"
    return None


def parse_number(value: object) -> Decimal:
    """Return `value` as a Decimal. A draft may hold a blank or invalid number, which counts as 0."""
    is_valid = isinstance(value, str) and get_number_error(value) is None
    return Decimal(str(value)) if is_valid else Decimal(0)


def compute_total(cells: Iterable[object]) -> Decimal:
    """Sum `cells`, and round half away from zero to 2 decimals."""
    total = sum(map(parse_number, cells), Decimal(0)).quantize(TOTAL_PRECISION, rounding=ROUND_HALF_UP)
    # A small negative sum rounds to -0.00.
    return abs(total) if total.is_zero() else total
