import asyncio
from collections import Counter
from collections.abc import Collection
from itertools import cycle
from typing import Any

import httpx

from faults.company import Account
from faults.proxy import LOOPBACK_HOST

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.2
# An operation that no API process has answered by then shows that the service did not recover.
OPERATION_TIMEOUT_SECONDS = 240


class UnexpectedResponseError(Exception):
    def __init__(self, response: httpx.Response) -> None:
        request = response.request
        super().__init__(f"{request.method} {request.url.path}: {response.status_code} {response.text}")


class RetryingClient:
    """Alternates between the API processes, and repeats a request after a transport error or a 5xx."""

    def __init__(self, http_client: httpx.AsyncClient, ports: Collection[int]) -> None:
        self.http_client = http_client
        self.ports = cycle(ports)
        self.operation_count = 0
        # Operations whose first attempt committed although its response was lost.
        self.lost_response_count = 0
        # By error code, or by the name of the transport error.
        self.failed_attempt_counts: Counter[str] = Counter()

    async def attempt_request(self, method: str, path: str, **options: Any) -> httpx.Response | None:
        """Return None after a transport error or a 5xx."""
        url = f"http://{LOOPBACK_HOST}:{next(self.ports)}{path}"
        try:
            response = await self.http_client.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS, **options)
        except httpx.TransportError as error:
            self.failed_attempt_counts[type(error).__name__] += 1
            return None
        if response.is_server_error:
            self.failed_attempt_counts[response.json()["code"]] += 1
            return None
        return response

    async def send(
        self, account: Account | None, method: str, path: str, **options: Any
    ) -> tuple[httpx.Response, bool]:
        """Return the first response below 500, and whether an earlier attempt failed."""
        headers = {"Authorization": f"Bearer {account.token}"} if account else {}
        is_retry = False
        async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
            while (response := await self.attempt_request(method, path, headers=headers, **options)) is None:
                is_retry = True
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        self.operation_count += 1
        return response, is_retry

    async def send_idempotent(
        self, account: Account | None, method: str, path: str, **options: Any
    ) -> httpx.Response:
        response, _ = await self.send(account, method, path, **options)
        if not response.is_success:
            raise UnexpectedResponseError(response)
        return response

    async def send_decision(self, account: Account, path: str, body: dict[str, str] | None = None) -> None:
        """No other client decides the same item, so already_decided can only answer a retry."""
        response, is_retry = await self.send(account, "POST", path, json=body)
        if response.is_success:
            return
        if not is_retry or response.json()["code"] != "already_decided":
            raise UnexpectedResponseError(response)
        self.lost_response_count += 1
