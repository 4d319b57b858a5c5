from countersign.auth.models import ChallengePurpose
from countersign.core.mail import Mail
from countersign.users.models import Language

SUBJECTS = {
    Language.ENGLISH: {
        ChallengePurpose.SIGN_IN: "Your Countersign sign-in code",
        ChallengePurpose.PASSWORD_RESET: "Your Countersign password reset code",
    },
    Language.VIETNAMESE: {
        ChallengePurpose.SIGN_IN: "Mã đăng nhập Countersign của bạn",
        ChallengePurpose.PASSWORD_RESET: "Mã đặt lại mật khẩu Countersign của bạn",
    },
}

BODIES = {
    Language.ENGLISH: (
        "Your code is {code}\n\n"
        "It works once, for 10 minutes. Don’t share it with anyone.\n\n"
        "If you didn’t ask for it, change your password and tell your administrator.\n"
    ),
    Language.VIETNAMESE: (
        "Mã của bạn là {code}\n\n"
        "Mã chỉ dùng được một lần, trong 10 phút. Đừng chia sẻ mã với bất kỳ ai.\n\n"
        "Nếu bạn không yêu cầu mã này, hãy đổi mật khẩu và báo cho quản trị viên.\n"
    ),
}


def build_code_mail(*, recipient: str, language: Language, purpose: ChallengePurpose, code: str) -> Mail:
    return Mail(
        recipient=recipient, subject=SUBJECTS[language][purpose], body=BODIES[language].format(code=code)
    )
