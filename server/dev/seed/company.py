from dataclasses import dataclass

from countersign.core.settings import Settings
from countersign.users.models import Organization, User


@dataclass(frozen=True)
class Company:
    """What each seed step builds on. users is keyed like dev/accounts.json, with organization loaded."""

    settings: Settings
    organization: Organization
    users: dict[str, User]
