from fastapi import FastAPI


def install_workspace(app: FastAPI) -> None:
    """Add the pages, static files and error handlers of /admin."""
