import json
from dataclasses import dataclass, field
from string import Template

from httpx import AsyncClient
from sqlalchemy.ext.asyncio import AsyncConnection, async_sessionmaker

from tests.access.changes import restrict_user, roll_back_changes, start_delegations
from tests.access.dataset import Dataset, Role
from tests.factories import get_auth_headers
from tests.workspace.browser import CSRF_TOKEN, WorkspaceBrowser


@dataclass(frozen=True)
class Rule:
    """A valid request, and the roles that it succeeds for. $names refer to Dataset.values."""

    route: str
    allowed: tuple
    body: dict | None = None
    # (name, content). With a file, body is sent as the other parts of a multipart form.
    file: tuple | None = None
    # The status for each signed-in role that is refused with another status than 404.
    refusals: dict = field(default_factory=dict)
    is_delegated: bool = False

    @property
    def method(self):
        return self.route.partition(" ")[0]

    @property
    def url(self):
        return self.route.partition(" ")[2]

    @property
    def is_workspace_page(self):
        return self.url.startswith("/admin")

    def __str__(self):
        return f"{self.route} (delegated)" if self.is_delegated else self.route


def substitute_values(text, dataset):
    return Template(text).substitute(dataset.values)


def build_request_options(rule, dataset, user):
    content = substitute_values(json.dumps(rule.body), dataset)
    files = {"file": rule.file} if rule.file else None
    if rule.is_workspace_page:
        data = {"csrf_token": CSRF_TOKEN, **(json.loads(content) or {})}
        return {"data": data, "files": files} if rule.method == "POST" else {}
    headers = get_auth_headers(user) if user else {}
    if files:
        return {"headers": headers, "data": json.loads(content), "files": files}
    if rule.body is None:
        return {"headers": headers}
    return {"headers": {**headers, "Content-Type": "application/json"}, "content": content}


async def send_rule_request(client, rule, dataset, user):
    """Send the request with the token or the workspace cookie of user, or with neither if user is None."""
    client.cookies.clear()
    if user and rule.is_workspace_page:
        WorkspaceBrowser(client).use_session_of(user)
    url = substitute_values(rule.url, dataset)
    return await client.request(rule.method, url, **build_request_options(rule, dataset, user))


@dataclass
class DatasetClient:
    """Sends each request to the unchanged dataset."""

    client: AsyncClient
    dataset: Dataset
    connection: AsyncConnection
    session_factory: async_sessionmaker

    async def send(self, rule, role=None):
        """role defaults to the first one that rule allows."""
        users = self.dataset.users
        user = users.get(role, users[rule.allowed[0]])
        async with roll_back_changes(self.connection):
            async with self.session_factory.begin() as session:
                await restrict_user(session, user, role)
                if rule.is_delegated:
                    await start_delegations(session, users)
            return await send_rule_request(
                self.client, rule, self.dataset, None if role is Role.SIGNED_OUT else user
            )
