from datetime import datetime
from zoneinfo import ZoneInfo

from babel.dates import format_date

from countersign.core.mail import Mail
from countersign.users.models import Language, Organization, User

SUBJECTS = {
    Language.ENGLISH: "{organization} invited you to Countersign",
    Language.VIETNAMESE: "{organization} mời bạn sử dụng Countersign",
}

BODIES = {
    Language.ENGLISH: (
        "Hello {name},\n\n"
        "{organization} uses the Countersign app for approvals and leave. "
        "Open it on your phone and sign in:\n\n"
        "Email: {email}\n"
        "Temporary password: {password}\n\n"
        "This password expires on {expiry_date}. The app will ask you to choose your own.\n"
    ),
    Language.VIETNAMESE: (
        "Chào {name},\n\n"
        "{organization} dùng ứng dụng Countersign để phê duyệt và xin nghỉ phép. "
        "Hãy mở ứng dụng trên điện thoại và đăng nhập:\n\n"
        "Email: {email}\n"
        "Mật khẩu tạm thời: {password}\n\n"
        "Mật khẩu này hết hạn vào ngày {expiry_date}. Ứng dụng sẽ yêu cầu bạn đặt mật khẩu riêng.\n"
    ),
}


def build_invitation_mail(
    user: User, organization: Organization, password: str, expires_at: datetime
) -> Mail:
    expiry_date = expires_at.astimezone(ZoneInfo(organization.time_zone)).date()
    return Mail(
        recipient=user.email,
        subject=SUBJECTS[user.language].format(organization=organization.name),
        body=BODIES[user.language].format(
            name=user.name,
            organization=organization.name,
            email=user.email,
            password=password,
            expiry_date=format_date(expiry_date, "long", locale=user.language.value),
        ),
    )
