"""Write server/openapi.json. This connects to no service."""

import json

from countersign.main import create_app
from dev.settings import SERVER_DIRECTORY, DevSettings, get_fixed_code

if __name__ == "__main__":
    document = create_app(DevSettings(), generate_code=get_fixed_code).openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(document, indent=2) + "\n", encoding="utf-8")
