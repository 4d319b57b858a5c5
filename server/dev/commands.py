"""What a child process needs to run a `countersign` command."""

import os
import sys

from pydantic import SecretStr

from countersign.core.settings import Settings

COUNTERSIGN_COMMAND = (sys.executable, "-c", "from countersign.cli import app; app()")


def build_environment(settings: Settings) -> dict[str, str]:
    """Return this process's environment, with one variable for each value of settings."""
    variables = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings.model_dump(exclude_none=True).items()
    }
    return os.environ | variables
