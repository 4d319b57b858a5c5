import schemathesis

from dev.settings import SERVER_DIRECTORY

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


def assert_no_server_error(response):
    assert not response.is_server_error, f"{response.request.method} {response.url} answered {response.text}"


async def assert_valid_response(response):
    """The response is no 5xx, and its body matches the schema of its operation and status."""
    assert_no_server_error(response)
    operation = SCHEMA.find_operation_by_path(response.request.method, response.url.path)
    if response.is_error or response.headers.get("content-type") == "application/json":
        # Schemathesis also reads the request's body, which httpx streams for an upload.
        await response.request.aread()
        operation.validate_response(response)
