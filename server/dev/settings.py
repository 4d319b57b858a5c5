"""Development defaults. Environment variables override each of them."""

from pathlib import Path
from typing import Literal

from pydantic import SecretStr

from countersign.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
FIXED_CODE = "482913"


class DevSettings(Settings):
    database_url: str = "postgresql://postgres@localhost:5432/countersign"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("development-only-key-0123456789abcdef")
    attachment_directory: Path = DATA_DIRECTORY / "attachments"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 1025
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    smtp_sender: str = "Countersign <countersign@example.com>"
    api_port: int = 8000


def get_fixed_code() -> str:
    return FIXED_CODE
