"""The words of notification mail. Templates take actor, subject, number, outcome and count."""

from dataclasses import dataclass

from countersign.notifications.models import NotificationKind, NotificationOutcome
from countersign.users.models import Language


@dataclass(frozen=True)
class MailTexts:
    headlines: dict[NotificationKind, str]
    outcomes: dict[NotificationOutcome, str]
    unknown_actor: str
    summary_subject: str
    greeting: str
    omitted_items: str
    footer: str


ENGLISH_TEXTS = MailTexts(
    headlines={
        NotificationKind.STEP_ASSIGNED: "{subject} #{number} needs your decision",
        NotificationKind.STEP_REMINDER: "{actor} is waiting for your decision on {subject} #{number}",
        NotificationKind.STEP_REASSIGNED: "{actor} passed {subject} #{number} to you",
        NotificationKind.FLOW_COMPLETED: "{subject} #{number} was approved",
        NotificationKind.FLOW_REJECTED: "{subject} #{number} was declined",
        NotificationKind.LEAVE_SUBMITTED: "{actor} asked for leave",
        NotificationKind.LEAVE_DECIDED: "Your leave request was {outcome}",
        NotificationKind.LEAVE_RECOUNTED: "Your leave days changed because the holidays changed",
        NotificationKind.LEAVE_WITHDRAWAL_REQUESTED: "{actor} asked to withdraw approved leave",
        NotificationKind.LEAVE_WITHDRAWAL_DECIDED: "Your request to withdraw leave was {outcome}",
        NotificationKind.DELEGATION_ASSIGNED: "{actor} named you as their delegate",
        NotificationKind.INBOX_DIGEST: "Requests waiting for you for over two working days: {count}",
    },
    outcomes={
        NotificationOutcome.APPROVED: "approved",
        NotificationOutcome.DECLINED: "declined",
        NotificationOutcome.CANCELLED: "cancelled",
    },
    unknown_actor="Your administrator",
    summary_subject="{count} updates in Countersign",
    greeting="Hello {name},",
    omitted_items="And {count} more",
    footer="Open a link on your phone. To stop these emails, go to Settings in the Countersign app.",
)

VIETNAMESE_TEXTS = MailTexts(
    headlines={
        NotificationKind.STEP_ASSIGNED: "{subject} #{number} đang chờ bạn quyết định",
        NotificationKind.STEP_REMINDER: "{actor} đang chờ bạn quyết định về {subject} #{number}",
        NotificationKind.STEP_REASSIGNED: "{actor} đã chuyển {subject} #{number} cho bạn",
        NotificationKind.FLOW_COMPLETED: "{subject} #{number} đã được duyệt",
        NotificationKind.FLOW_REJECTED: "{subject} #{number} đã bị từ chối",
        NotificationKind.LEAVE_SUBMITTED: "{actor} đã xin nghỉ phép",
        NotificationKind.LEAVE_DECIDED: "Đơn nghỉ phép của bạn đã {outcome}",
        NotificationKind.LEAVE_RECOUNTED: "Số ngày nghỉ của bạn đã thay đổi vì ngày lễ thay đổi",
        NotificationKind.LEAVE_WITHDRAWAL_REQUESTED: "{actor} đã xin rút lại kỳ nghỉ đã được duyệt",
        NotificationKind.LEAVE_WITHDRAWAL_DECIDED: "Yêu cầu rút lại kỳ nghỉ của bạn đã {outcome}",
        NotificationKind.DELEGATION_ASSIGNED: "{actor} đã ủy quyền cho bạn",
        NotificationKind.INBOX_DIGEST: "{count} yêu cầu đã chờ bạn hơn hai ngày làm việc",
    },
    outcomes={
        NotificationOutcome.APPROVED: "được duyệt",
        NotificationOutcome.DECLINED: "bị từ chối",
        NotificationOutcome.CANCELLED: "bị hủy",
    },
    unknown_actor="Quản trị viên",
    summary_subject="{count} cập nhật trong Countersign",
    greeting="Chào {name},",
    omitted_items="Và {count} cập nhật khác",
    footer="Hãy mở liên kết trên điện thoại. Để ngừng nhận email, vào Cài đặt trong ứng dụng Countersign.",
)

MAIL_TEXTS = {Language.ENGLISH: ENGLISH_TEXTS, Language.VIETNAMESE: VIETNAMESE_TEXTS}
