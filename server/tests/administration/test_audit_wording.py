import pytest

from countersign.administration.records.audit_wording import describe_action, describe_details


@pytest.mark.parametrize(
    ("action", "expected"),
    [("user.password_rejected", "Wrong password entered"), ("leave_type.deleted", "Leave type deleted")],
)
def test_action_has_a_title(action, expected):
    assert describe_action(action) == expected


@pytest.mark.parametrize(
    ("details", "expected"),
    [
        ({"days": "1E+1"}, "Days: 10"),
        ({"date": "2027-06-09"}, "Date: 9 Jun 2027"),
        ({"entitled": "30.00", "previousEntitled": "25.50"}, "Entitlement: 25.5 → 30"),
        ({"role": {"from": "employee", "to": "admin"}}, "Role: Member → Administrator"),
        ({"language": "vi"}, "Language: Vietnamese"),
        ({"weekend_days": {"from": [6, 7], "to": []}}, "Weekend days: Sat, Sun → none"),
        ({"changed": ["fields", "chain"]}, "Changed: fields, approval steps"),
        ({"reason": "2027-06-09"}, "Reason: 2027-06-09"),
    ],
)
def test_stored_value_is_formatted(details, expected):
    assert describe_details(details, {}, subject=None) == [expected]


def test_start_comes_before_end():
    details = {"end": "2027-06-11", "start": "2027-06-07"}

    assert describe_details(details, {}, subject=None) == ["From: 7 Jun 2027", "To: 11 Jun 2027"]


@pytest.mark.parametrize(
    ("details", "subject"),
    [({"name": "Ana Lima"}, "Ana Lima"), ({"number": 1042, "formName": "Claim"}, "Claim #1042")],
)
def test_subject_is_not_repeated(details, subject):
    assert describe_details(details, {}, subject=subject) == []
