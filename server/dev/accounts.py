import json

from dev.settings import SERVER_DIRECTORY

ACCOUNTS_FILE = json.loads((SERVER_DIRECTORY.parent / "dev" / "accounts.json").read_text(encoding="utf-8"))
PASSWORD: str = ACCOUNTS_FILE["password"]
ACCOUNTS: dict[str, dict[str, str]] = ACCOUNTS_FILE["accounts"]
