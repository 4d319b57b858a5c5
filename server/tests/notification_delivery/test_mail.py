from uuid import uuid4

import pytest

from countersign.core.mail import build_message
from countersign.notification_delivery.mail import MAX_LISTED_NOTIFICATION_COUNT, build_notification_mail
from countersign.notifications.models import (
    Notification,
    NotificationKind,
    NotificationOutcome,
    NotificationRefType,
)
from countersign.users.models import Language, User

LEAVE_KINDS = [kind for kind in NotificationKind if kind.startswith("leave_")]


def build_mail(*, language=Language.ENGLISH, count=1, **overrides):
    defaults = {
        "kind": NotificationKind.STEP_ASSIGNED,
        "ref_type": NotificationRefType.FLOW,
        "ref_id": uuid4(),
        "actor": User(name="Daniel Reyes"),
        "subject": "Expense claim",
        "flow_number": 1042,
        "outcome": NotificationOutcome.APPROVED,
        "item_count": 3,
    }
    user = User(name="Maya Okafor", email="maya@example.com", language=language)
    return build_notification_mail(user, [Notification(**{**defaults, **overrides})] * count)


@pytest.mark.parametrize("kind", NotificationKind)
def test_each_kind_is_translated(kind):
    subjects = {build_mail(kind=kind, language=language).subject for language in Language}

    assert len(subjects) == len(Language)


@pytest.mark.parametrize("ref_type", NotificationRefType)
def test_each_ref_type_has_a_deep_link(ref_type):
    assert "countersign://" in build_mail(ref_type=ref_type).body


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", LEAVE_KINDS)
def test_leave_type_is_not_mailed(kind, language):
    assert "Sick leave" not in build_mail(kind=kind, language=language, subject="Sick leave").body


def test_long_list_is_truncated_with_a_count():
    mail = build_mail(count=MAX_LISTED_NOTIFICATION_COUNT + 5)

    assert mail.body.count("countersign://flows/") == MAX_LISTED_NOTIFICATION_COUNT
    assert "And 5 more" in mail.body


def test_form_name_stays_text_in_the_subject_header():
    mail = build_mail(subject="R&D {pilot}\r\nBcc: other@example.com")

    message = build_message(mail, sender="sender@example.com")

    assert message["Subject"] == "R&D {pilot} Bcc: other@example.com #1042 needs your decision"
