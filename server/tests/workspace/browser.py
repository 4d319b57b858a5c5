"""Requests to the workspace as a browser sends them, and readers for its responses."""

import csv
import html
import io
import json
import re
from base64 import b64encode

from itsdangerous import TimestampSigner
from sqlalchemy import select

from countersign.audit.models import AuditEntry
from countersign.workspace.application import SESSION_COOKIE
from tests.factories import TOKEN_SETTINGS, get_token

CSRF_TOKEN = "test-csrf-token"


class WorkspaceBrowser:
    """Paths are relative to /admin, and redirects are followed."""

    def __init__(self, client):
        self.client = client
        self.csrf_token = CSRF_TOKEN

    def use_session_of(self, user):
        """Set the cookie that a sign-in on the user's default device would set."""
        payload = b64encode(json.dumps({"token": get_token(user), "csrf_token": CSRF_TOKEN}).encode())
        cookie = TimestampSigner(TOKEN_SETTINGS.secret_key.get_secret_value()).sign(payload).decode()
        self.client.cookies.set(SESSION_COOKIE, cookie, domain="testserver.local", path="/admin")
        return self

    async def get(self, path, **params):
        return await self.send("GET", path, params=params or None)

    async def post(self, path, /, files=None, **values):
        return await self.send("POST", path, data={"csrf_token": self.csrf_token, **values}, files=files)

    async def send(self, method, path, **options):
        response = await self.client.request(method, f"/admin{path}", follow_redirects=True, **options)
        self.csrf_token = get_input_value(response, "csrf_token") or self.csrf_token
        return response

    async def upload(self, kind, content, *, file_name="upload.csv", year=2027, **options):
        content = content.encode() if isinstance(content, str) else content
        return await self.post(f"/imports/{kind}", files={"file": (file_name, content)}, year=year, **options)

    async def confirm(self, preview, **values):
        return await self.post(get_path(preview), **values)

    async def import_file(self, kind, content):
        return await self.confirm(await self.upload(kind, content))


def get_path(response):
    return response.url.path.removeprefix("/admin")


def get_text(response):
    """Return the text of the page's main element."""
    main_html = response.text.partition("<main")[2].partition(">")[2]
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", main_html)).split())


def get_input_values(response, name):
    values = re.findall(rf'<input[^>]* name="{name}"[^>]* value="([^"]*)"', response.text)
    return [html.unescape(value) for value in values]


def get_input_value(response, name):
    return next(iter(get_input_values(response, name)), None)


def get_field_error(response, name):
    match = re.search(rf'class="field-error" id="{name}-feedback">([^<]*)', response.text)
    return html.unescape(match[1]) if match else None


def get_next_page_query(response):
    return html.unescape(re.search(r'href="(\?[^"]*)">Next page', response.text)[1])


def read_csv(response):
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def list_audit_entries(session, action):
    return (await session.scalars(select(AuditEntry).where(AuditEntry.action == action))).all()
