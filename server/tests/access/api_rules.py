"""Who may call each API route."""

from dev.accounts import PASSWORD
from dev.settings import FIXED_CODE
from tests.access.dataset import Role
from tests.access.requests import Rule
from tests.attachments.files import PDF
from tests.auth.requests import NEW_PASSWORD
from tests.forms.factories import EXPENSE_VALUES

OWNER = (Role.OWNER,)
FLOW_VIEWERS = (Role.OWNER, Role.APPROVER, Role.MANAGER)
LEAVE_VIEWERS = (Role.OWNER, Role.MANAGER)
MEMBERS = (*FLOW_VIEWERS, Role.DELEGATE, Role.COLLEAGUE, Role.ADMINISTRATOR)
USERS = (*MEMBERS, Role.OTHER_ORGANIZATION)
SESSIONS = (*USERS, Role.TEMPORARY_PASSWORD)

VIEWERS_403 = dict.fromkeys(FLOW_VIEWERS, 403)
LEAVE_VIEWERS_403 = dict.fromkeys(LEAVE_VIEWERS, 403)
# The body names a user or a leave type that does not exist in the caller's organization.
OTHER_ORGANIZATION_422 = {Role.OTHER_ORGANIZATION: 422}

DEVICE = {"label": "Pixel 9", "platform": "android"}
DRAFT = {"formId": "$form", "formVersion": 1, "values": EXPENSE_VALUES}
DECISION = {"action": "approve", "comment": "Seen"}
REASSIGNMENT = {"approverId": "$person", "comment": "Yours"}
PERIOD = {"leaveTypeId": "$leave_type", "start": "2027-06-07", "end": "2027-06-08", "halfDay": False}
FLOW_UPLOAD = {"id": "$new_id", "ownerType": "flow", "ownerId": "$draft", "fieldKey": "receipts"}
LEAVE_UPLOAD = {"id": "$leave_attachment", "ownerType": "leave", "ownerId": "$leave"}
DELEGATION = {"delegateId": "$person", "start": "2099-03-02", "end": "2099-03-06"}

# These routes ignore the token, so every role gets the same status.
PUBLIC_RULES = [
    (Rule("GET /health", OWNER), 200),
    # No event listener runs in this test.
    (Rule("GET /health/ready", OWNER), 503),
    (
        Rule("POST /auth/login", OWNER, {"email": "$person_email", "password": PASSWORD, "device": DEVICE}),
        200,
    ),
    (Rule("POST /auth/verify", OWNER, {"challenge": "$new_id", "code": FIXED_CODE, "trust": True}), 410),
    (Rule("POST /auth/resend", OWNER, {"challenge": "$new_id"}), 410),
    (Rule("POST /auth/forgot", OWNER, {"email": "$person_email", "deviceSecret": "unknown"}), 403),
    (
        Rule(
            "POST /auth/reset",
            OWNER,
            {"challenge": "$new_id", "code": FIXED_CODE, "newPassword": NEW_PASSWORD},
        ),
        410,
    ),
]

ACCOUNT_RULES = [
    Rule("POST /auth/refresh", SESSIONS),
    Rule("POST /auth/logout", SESSIONS),
    Rule("POST /auth/password", SESSIONS, {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}),
    Rule("GET /me", SESSIONS),
    Rule("PATCH /me", SESSIONS, {"language": "vi", "mailNotificationsEnabled": False}),
    Rule("GET /users?searchText=test&cursor=", USERS),
    Rule("GET /devices", USERS),
    Rule("DELETE /devices/$device", OWNER),
    Rule("PUT /devices/current/push-token", SESSIONS, {"token": "push-token"}),
    Rule("DELETE /devices/current/push-token", SESSIONS),
    Rule("GET /dashboard", USERS),
    Rule("GET /inbox", USERS),
    Rule("GET /inbox?searchText=e&formId=$form&cursor=", USERS),
    Rule("GET /notifications?limit=20&cursor=", USERS),
    Rule("GET /notifications/unread-count", USERS),
    Rule("POST /notifications/read", USERS, {"ids": ["$new_id"]}),
    Rule("GET /delegations", USERS),
    Rule("POST /delegations", MEMBERS, DELEGATION, refusals=OTHER_ORGANIZATION_422),
    Rule("DELETE /delegations/$delegation", OWNER),
]

FLOW_RULES = [
    Rule("GET /forms?includeRetired=true", USERS),
    Rule("GET /forms/$form", MEMBERS),
    Rule("GET /flows?status=draft&startDate=2000-01-01&endDate=2100-12-31&cursor=", USERS),
    Rule("GET /flows?scope=team", USERS),
    Rule("GET /flows?scope=history&searchText=workshop", USERS),
    Rule("POST /flows/route-preview", MEMBERS, {"formId": "$form", "values": EXPENSE_VALUES}),
    Rule("GET /flows/$draft", OWNER),
    Rule("GET /flows/$flow", FLOW_VIEWERS),
    Rule("GET /flows/$flow", (*FLOW_VIEWERS, Role.DELEGATE), is_delegated=True),
    Rule("GET /flows/$completed_flow", FLOW_VIEWERS, is_delegated=True),
    Rule("PUT /flows/$new_id", MEMBERS, {"formId": "$form", "values": {}}),
    Rule("PUT /flows/$draft", OWNER, DRAFT),
    Rule("DELETE /flows/$draft", OWNER),
    Rule("POST /flows/$draft/submit", OWNER),
    Rule("POST /flows/$flow/cancel", OWNER, refusals=VIEWERS_403),
    Rule("POST /flows/$flow/remind", OWNER, refusals=VIEWERS_403),
    Rule("POST /flows/$completed_flow/copy", OWNER, {"id": "$new_id"}, refusals=VIEWERS_403),
    Rule("POST /flows/$flow/steps/$step/act", (Role.APPROVER,), DECISION, refusals=VIEWERS_403),
    Rule(
        "POST /flows/$flow/steps/$step/act",
        (Role.DELEGATE,),
        DECISION,
        refusals=VIEWERS_403,
        is_delegated=True,
    ),
    Rule(
        "POST /flows/$flow/steps/$step/reassign",
        (Role.APPROVER,),
        REASSIGNMENT,
        refusals=VIEWERS_403 | OTHER_ORGANIZATION_422,
    ),
]

ATTACHMENT_RULES = [
    Rule("POST /attachments", OWNER, FLOW_UPLOAD, file=("Receipt.pdf", PDF)),
    # The owner repeats the upload of a submitted request.
    Rule("POST /attachments", OWNER, LEAVE_UPLOAD, file=("Note.pdf", PDF), refusals={Role.MANAGER: 409}),
    Rule("GET /attachments/$draft_attachment", OWNER),
    Rule("GET /attachments/$flow_attachment", FLOW_VIEWERS),
    Rule("GET /attachments/$flow_attachment", (*FLOW_VIEWERS, Role.DELEGATE), is_delegated=True),
    Rule("GET /attachments/$leave_attachment", LEAVE_VIEWERS),
    Rule("GET /attachments/$leave_attachment", (*LEAVE_VIEWERS, Role.DELEGATE), is_delegated=True),
    Rule("DELETE /attachments/$draft_attachment", OWNER),
]

LEAVE_RULES = [
    Rule("GET /leave/overview", USERS),
    Rule("GET /leave/types", USERS),
    Rule("GET /leave/balances?year=2027", USERS),
    Rule("GET /holidays?year=2027", USERS),
    Rule("GET /leave/calendar?start=2027-06-01&end=2027-06-30", USERS),
    Rule("GET /leave/delegate-offer", USERS),
    Rule("POST /leave/preview", MEMBERS, PERIOD, refusals=OTHER_ORGANIZATION_422),
    Rule("GET /leave/requests?searchText=annual&cursor=", USERS),
    Rule("GET /leave/requests?scope=team", USERS),
    # The owner repeats the submission.
    Rule("POST /leave/requests", OWNER, {"id": "$leave", "reason": "", **PERIOD}),
    Rule("GET /leave/requests/$leave", LEAVE_VIEWERS),
    Rule("GET /leave/requests/$leave", (*LEAVE_VIEWERS, Role.DELEGATE), is_delegated=True),
    Rule("GET /leave/requests/$approved_leave", LEAVE_VIEWERS, is_delegated=True),
    Rule("GET /leave/requests/$leave/calendar", LEAVE_VIEWERS),
    Rule("POST /leave/requests/$leave/act", (Role.MANAGER,), DECISION, refusals=LEAVE_VIEWERS_403),
    Rule(
        "POST /leave/requests/$leave/act",
        (Role.DELEGATE,),
        DECISION,
        refusals=LEAVE_VIEWERS_403,
        is_delegated=True,
    ),
    Rule("POST /leave/requests/$leave/cancel", OWNER),
    Rule("POST /leave/requests/$approved_leave/withdrawal", OWNER, {"reason": "Plans changed"}),
    Rule("POST /leave/requests/$withdrawal/withdrawal/cancel", OWNER),
    Rule(
        "POST /leave/requests/$withdrawal/withdrawal/act",
        (Role.MANAGER,),
        DECISION,
        refusals=LEAVE_VIEWERS_403,
    ),
]

API_RULES = [*ACCOUNT_RULES, *FLOW_RULES, *ATTACHMENT_RULES, *LEAVE_RULES]
