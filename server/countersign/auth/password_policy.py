import asyncio

from countersign.auth.errors import CommonPasswordError, WeakPasswordError

MIN_PASSWORD_LENGTH = 10
# Refuses each of zxcvbn's 30,000 leaked passwords, and a common word followed by "123".
MIN_GUESS_COUNT = 31_000
# zxcvbn's running time grows steeply with length, and common passwords are short.
MAX_ESTIMATED_LENGTH = 20


def is_common_password(password: str) -> bool:
    # Imported on first use: its word lists take 12 MB in each process.
    from zxcvbn import zxcvbn

    return len(password) <= MAX_ESTIMATED_LENGTH and zxcvbn(password)["guesses"] < MIN_GUESS_COUNT


def has_required_characters(password: str) -> bool:
    has_letter = any(character.isalpha() for character in password)
    has_digit = any(character.isdecimal() for character in password)
    return len(password) >= MIN_PASSWORD_LENGTH and has_letter and has_digit


async def check_password_policy(password: str) -> None:
    if not has_required_characters(password):
        raise WeakPasswordError(
            f"newPassword must have at least {MIN_PASSWORD_LENGTH} characters, a letter and a digit",
            fields={"newPassword": WeakPasswordError.code},
        )
    if await asyncio.to_thread(is_common_password, password):
        raise CommonPasswordError(fields={"newPassword": CommonPasswordError.code})
