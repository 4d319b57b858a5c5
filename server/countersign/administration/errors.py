class RefusalError(Exception):
    """A refused change. `message` is shown to the administrator, beside the input named `field` if set."""

    def __init__(self, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field = field


class UnreadableFileError(RefusalError):
    def __init__(self, message: str) -> None:
        super().__init__(message, field="file")
