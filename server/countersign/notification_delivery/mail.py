from collections.abc import Sequence

from countersign.core.mail import Mail
from countersign.notification_delivery.mail_texts import MAIL_TEXTS, MailTexts
from countersign.notifications.models import Notification, NotificationRefType
from countersign.users.models import User

MAX_LISTED_NOTIFICATION_COUNT = 20

NOTIFICATION_LIST_LINK = "countersign://notifications"
DEEP_LINKS = {
    NotificationRefType.FLOW: "countersign://flows/{ref_id}",
    NotificationRefType.LEAVE: "countersign://leave/{ref_id}",
    NotificationRefType.DELEGATION: "countersign://inbox",
    NotificationRefType.INBOX: "countersign://inbox",
}


def format_headline(notification: Notification, texts: MailTexts) -> str:
    # No template of a leave kind uses subject: a leave type such as sick leave is private.
    return texts.headlines[notification.kind].format(
        actor=notification.actor.name if notification.actor else texts.unknown_actor,
        subject=notification.subject,
        number=notification.flow_number,
        outcome=texts.outcomes[notification.outcome] if notification.outcome else None,
        count=notification.item_count,
    )


def format_entry(notification: Notification, texts: MailTexts) -> str:
    link = DEEP_LINKS[notification.ref_type].format(ref_id=notification.ref_id)
    return f"{format_headline(notification, texts)}\n{link}"


def build_notification_mail(user: User, notifications: Sequence[Notification]) -> Mail:
    """Build one mail for all the due notifications of user."""
    texts = MAIL_TEXTS[user.language]
    entries = [format_entry(item, texts) for item in notifications[:MAX_LISTED_NOTIFICATION_COUNT]]
    if omitted_count := len(notifications) - len(entries):
        entries.append(f"{texts.omitted_items.format(count=omitted_count)}\n{NOTIFICATION_LIST_LINK}")

    if len(notifications) == 1:
        subject = format_headline(notifications[0], texts)
    else:
        subject = texts.summary_subject.format(count=len(notifications))
    body = "\n\n".join([texts.greeting.format(name=user.name), *entries, texts.footer])
    return Mail(recipient=user.email, subject=subject, body=body)
