"""Requests that are broken below the level of their values."""

from base64 import urlsafe_b64encode

import pytest

from tests.access.dataset import PEOPLE_CSV, Role
from tests.attachments.files import PDF, create_zip
from tests.factories import get_auth_headers
from tests.workspace.browser import CSRF_TOKEN, WorkspaceBrowser, get_path

MULTIPART = "multipart/form-data; boundary=b"
CSRF_PART = f'--b\r\nContent-Disposition: form-data; name="csrf_token"\r\n\r\n{CSRF_TOKEN}\r\n'.encode()


def build_multipart_body(disposition, content=b"x"):
    return (
        CSRF_PART + b"--b\r\nContent-Disposition: " + disposition + b"\r\n\r\n" + content + b"\r\n--b--\r\n"
    )


MALFORMED_FORMS = {
    "no boundary": ("multipart/form-data", b"x"),
    "wrong boundary": (MULTIPART, b"--other\r\n"),
    "long boundary": (MULTIPART + "b" * 5_000, b"--b\r\n"),
    "truncated": (MULTIPART, build_multipart_body(b'form-data; name="file"; filename="a.pdf"', PDF)[:-20]),
    "broken part header": (MULTIPART, b"--b\r\n\xff\x00\r\n\r\n--b--"),
    "part without a name": (MULTIPART, build_multipart_body(b"form-data")),
    "invalid UTF-8": (MULTIPART, build_multipart_body(b'form-data; name="\xff\x00"', b"\xed\xa0\x80")),
    "unknown charset": (f"{MULTIPART}; charset=none", build_multipart_body(b'form-data; name="id"')),
    "surrogate by charset": (f"{MULTIPART}; charset=utf-7", build_multipart_body(b'form-data; name="+2AA-"')),
    "failing charset": (f"{MULTIPART}; charset=undefined", build_multipart_body(b'form-data; name="id"')),
    "many fields": ("application/x-www-form-urlencoded", b"a=1&" * 5_000),
    "JSON": ("application/json", b"{}"),
}
CALENDAR = "BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\nSUMMARY:Day\r\n{}\r\nEND:VEVENT\r\nEND:VCALENDAR\r\n"
MALFORMED_IMPORTS = {
    "empty": ("people", "a.csv", b""),
    "NUL": ("people", "a.csv", PEOPLE_CSV.replace(b" ", b"\0")),
    "binary": ("people", "a.csv", PDF),
    "lone surrogate": ("people", "a.csv", "Name,Email\n\ud800,a@b.org".encode("utf-16", "surrogatepass")),
    "long cell": ("people", "a.csv", PEOPLE_CSV + b"x" * 200_000),
    "open quote": ("people", "a.csv", PEOPLE_CSV + b'"x'),
    "huge exponent": ("balances", "a.csv", b"Email,Leave type,Days,Year\na@b.org,Annual leave,1e999999,NaN"),
    "year 9999": ("holidays", "a.csv", b"Date,Name\n9999-12-31,Last\n99999999999999999999,Next"),
    "not a zip": ("people", "a.xlsx", PEOPLE_CSV),
    "not a workbook": ("people", "a.xlsx", create_zip({"a.txt": "x"})),
    "broken XML": ("people", "a.xlsx", create_zip({"[Content_Types].xml": "<"})),
    "not a calendar": ("holidays", "a.ics", PDF),
    "no start": ("holidays", "a.ics", CALENDAR.format("UID:1")),
    "broken start": ("holidays", "a.ics", CALENDAR.format("DTSTART:x")),
    "last date": ("holidays", "a.ics", CALENDAR.format("DTSTART;VALUE=DATE:99991231")),
    "huge duration": ("holidays", "a.ics", CALENDAR.format("DTSTART:20270101\r\nDURATION:P999999999D")),
    "broken occurrence": ("holidays", "a.ics", CALENDAR.format("DTSTART:20270101\r\nRECURRENCE-ID:x")),
    "broken exception": ("holidays", "a.ics", CALENDAR.format("DTSTART:20270101\r\nEXDATE:x\r\nRDATE:x")),
    "two starts": ("holidays", "a.ics", CALENDAR.format("DTSTART:20270101\r\nDTSTART:20270102")),
    "two ids": ("holidays", "a.ics", CALENDAR.format("DTSTART:20270101\r\nUID:1\r\nUID:2")),
    "directory as zone": ("holidays", "a.ics", CALENDAR.format("DTSTART;TZID=Europe:20270101T090000")),
    "broken zone": ("holidays", "a.ics", "BEGIN:VTIMEZONE\r\nTZID:x\r\nEND:VTIMEZONE\r\n"),
    "deep calendar": ("holidays", "a.ics", "BEGIN:VCALENDAR\r\n" * 2_000 + "END:VCALENDAR\r\n" * 2_000),
    "NUL in a name": ("holidays", "a.ics", CALENDAR.format("DTSTART:20270101").replace("Day", "\0")),
    "broken rule": ("holidays", "a.ics", CALENDAR.format("DTSTART:20270101\r\nRRULE:FREQ=NEVER")),
}


@pytest.fixture
def browser(dataset_client, dataset):
    return WorkspaceBrowser(dataset_client.client).use_session_of(dataset.users[Role.ADMINISTRATOR])


@pytest.mark.parametrize("name", MALFORMED_FORMS)
async def test_malformed_upload_is_refused(dataset_client, dataset, name):
    content_type, body = MALFORMED_FORMS[name]
    headers = {**get_auth_headers(dataset.users[Role.OWNER]), "Content-Type": content_type}

    response = await dataset_client.client.post("/attachments", content=body, headers=headers)

    assert response.json()["code"] == "invalid_request"


@pytest.mark.parametrize("name", MALFORMED_FORMS)
async def test_malformed_workspace_form_is_refused(browser, name):
    content_type, body = MALFORMED_FORMS[name]

    response = await browser.send(
        "POST", "/imports/people", content=body, headers={"Content-Type": content_type}
    )

    assert response.is_client_error


@pytest.mark.parametrize("name", MALFORMED_IMPORTS)
async def test_malformed_import_file_is_previewed_or_refused(browser, name):
    kind, file_name, content = MALFORMED_IMPORTS[name]

    response = await browser.upload(kind, content, file_name=file_name)

    assert response.status_code in (200, 422)
    assert get_path(response).startswith("/imports/")


@pytest.mark.parametrize(
    "header",
    [b"[" * 5_000, b"\xff", b'{"alg": []}', b'{"alg": "HS256", "kid": 1}', b'{"alg": "HS256", "crit": [{}]}'],
    ids=["deep nesting", "invalid UTF-8", "list as alg", "number as kid", "object in crit"],
)
async def test_token_with_a_malformed_header_returns_401(dataset_client, header):
    token = urlsafe_b64encode(header).rstrip(b"=") + b".e30.AAAA"

    response = await dataset_client.client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize("referer", ["http://[", "/admin/\xff"])
async def test_malformed_referer_of_a_refused_action_causes_no_server_error(browser, dataset, referer):
    path = f"/people/{dataset.users[Role.ADMINISTRATOR].id}/temporary-password"

    response = await browser.send(
        "POST", path, data={"csrf_token": CSRF_TOKEN}, headers={"Referer": referer.encode("latin-1")}
    )

    assert not response.is_server_error
