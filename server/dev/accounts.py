import json

from dev.settings import SERVER_DIRECTORY

ACCOUNTS_PATH = SERVER_DIRECTORY.parent / "dev" / "accounts.json"
TEST_LOGINS = json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8"))
PASSWORD: str = TEST_LOGINS["password"]
ACCOUNTS: dict[str, dict[str, str]] = TEST_LOGINS["accounts"]
