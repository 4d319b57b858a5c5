from countersign.core.errors import DomainError, ServiceUnavailableError

BYTES_PER_MEGABYTE = 1024 * 1024


class FileTooLargeError(DomainError):
    code = "file_too_large"
    status_code = 413

    def __init__(self, *, max_size_bytes: int) -> None:
        max_megabytes = max_size_bytes // BYTES_PER_MEGABYTE
        super().__init__(f"file is larger than {max_megabytes} MB", details={"maxMegabytes": max_megabytes})


class FileTypeNotAllowedError(DomainError):
    code = "file_type_not_allowed"

    def __init__(self, message: str, *, name: str) -> None:
        super().__init__(message, fields={"file": self.code}, details={"name": name})


class TooManyAttachmentsError(DomainError):
    code = "too_many_attachments"

    def __init__(self, *, max_count: int) -> None:
        super().__init__(f"The limit of {max_count} attachments is reached", details={"maxCount": max_count})


class AttachmentsFrozenError(DomainError):
    code = "attachments_frozen"
    status_code = 409
    message = "Attachments cannot change after their owner is submitted"


class StorageUnavailableError(ServiceUnavailableError):
    code = "storage_unavailable"
    message = "The attachment directory cannot be accessed"
