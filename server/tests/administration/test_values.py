from datetime import date
from decimal import Decimal

import pytest

from countersign.administration.values import DateOrder, infer_date_order, parse_date, parse_days


@pytest.mark.parametrize("text", ["12.5", "12,5", " 12.50 ", "+12.5"])
def test_days_take_a_point_or_a_comma(text):
    assert parse_days(text) == Decimal("12.5")


@pytest.mark.parametrize("text", ["", "ten", "-1", "367", "1,234", "1e2", "NaN"])
def test_invalid_days_are_refused(text):
    with pytest.raises(ValueError, match=f"“{text}”"):
        parse_days(text)


@pytest.mark.parametrize(
    "text",
    ["2027-07-04", "2027/7/4", "20270704", "4 July 2027", "Jul 4, 2027", "04-Jul-27", "2027-07-04 00:00:00"],
)
def test_unambiguous_date_needs_no_order(text):
    assert parse_date(text, None) == date(2027, 7, 4)


def test_ambiguous_date_names_both_readings():
    with pytest.raises(ValueError, match="could be 4 March or 3 April"):
        parse_date("03/04/2027", None)


@pytest.mark.parametrize(
    ("order", "expected"),
    [(DateOrder.DAY_FIRST, date(2027, 4, 3)), (DateOrder.MONTH_FIRST, date(2027, 3, 4))],
)
def test_order_resolves_an_ambiguous_date(order, expected):
    assert parse_date("03/04/2027", order) == expected


def test_date_that_contradicts_the_order_is_refused():
    with pytest.raises(ValueError, match="not a date"):
        parse_date("25/12/2027", DateOrder.MONTH_FIRST)


@pytest.mark.parametrize("text", ["", "25 December", "July 2027", "31/02/2027", "46388", "9999-01-01"])
def test_incomplete_or_impossible_date_is_refused(text):
    with pytest.raises(ValueError, match="not a date"):
        parse_date(text, None)


def test_one_unambiguous_date_proves_the_order():
    assert infer_date_order(["03/04/2027", "25/12/2027"]) is DateOrder.DAY_FIRST


def test_mixed_orders_prove_none():
    assert infer_date_order(["12/25/2027", "25/12/2027"]) is None
