from countersign.auth.errors import WeakPasswordError

MIN_PASSWORD_LENGTH = 10


def check_password_policy(password: str) -> None:
    has_letter = any(character.isalpha() for character in password)
    has_digit = any(character.isdecimal() for character in password)
    if len(password) < MIN_PASSWORD_LENGTH or not has_letter or not has_digit:
        raise WeakPasswordError(
            f"newPassword must have at least {MIN_PASSWORD_LENGTH} characters, a letter and a digit",
            fields={"newPassword": WeakPasswordError.code},
        )
