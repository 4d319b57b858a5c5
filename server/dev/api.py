"""Run the API with the fixed sign-in code, for a phone on the local network and the browser preview."""

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from countersign.core.logging import configure_logging
from countersign.main import UVICORN_OPTIONS, create_app
from dev.settings import DevSettings, get_fixed_code


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = create_app(settings, generate_code=get_fixed_code)
    # The preview is served from another port. A phone app needs no CORS, so production has none.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )
    return app


def main() -> None:
    settings = DevSettings()
    configure_logging(level="WARNING", is_json=False)
    uvicorn.run(create_dev_app(settings), host="0.0.0.0", port=settings.api_port, **UVICORN_OPTIONS)


if __name__ == "__main__":
    main()
