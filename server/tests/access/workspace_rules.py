"""Who may open or post each workspace page."""

from dev.accounts import PASSWORD
from dev.settings import FIXED_CODE
from tests.access.dataset import PEOPLE_CSV, Role
from tests.access.requests import Rule
from tests.auth.requests import NEW_PASSWORD

# For a page about an object, which the administrator of another organization must not find.
OWN_ADMINISTRATOR = (Role.ADMINISTRATOR,)
ADMINISTRATORS = (Role.ADMINISTRATOR, Role.OTHER_ORGANIZATION)
ADMINISTRATOR_SESSIONS = (*ADMINISTRATORS, Role.TEMPORARY_PASSWORD)

PERSON = {"name": "Ana Lima", "email": "ana.lima@example.com", "manager": "", "language": "en"}
PASSWORDS = {"current_password": PASSWORD, "new_password": NEW_PASSWORD, "repeated_password": NEW_PASSWORD}
ORGANIZATION = {"name": "Alder", "time_zone": "UTC", "weekend_days": "7", "fallback_approver": ""}
LEAVE_TYPE = {"name": "Study leave", "default_entitlement": "5", "max_carry_over": "0"}
BALANCE_CHANGE = {"leave_type_id": "$leave_type", "operation": "add", "days": "1", "reason": "Overtime"}
FORM_DETAILS = {"name": "Claim", "description": "", "category": "Finance", "icon": "cash"}
DATE_FIELD = {"label": "Date", "min": "2027-01-01", "max": "2027-12-31"}
CHOICE_FIELD = {"label": "Site", "choices": "Leeds\nDublin"}
TABLE_FIELD = {
    "label": "Expenses",
    "required": "on",
    "column_key": "amount",
    "column_label": "Amount",
    "column_type": "number",
    "column_action": "",
}
STEP = {
    "revision": "$revision",
    "approver_kind": "person",
    "approver": "$person_email",
    "amount": "expenses.amount",
    "threshold": "500",
}
ARRANGEMENT = {"action": "remove", "revision": "$revision"}
REASSIGNMENT = {"approver": "$person_email", "comment": "Away", "assigned_at": "$assigned_at"}

# These pages ignore who is signed in. None of them enters the workspace without a password and a code.
PUBLIC_WORKSPACE_RULES = [
    Rule("GET /admin/sign-in", ADMINISTRATORS),
    Rule("POST /admin/sign-in", ADMINISTRATORS, {"email": "$person_email", "password": PASSWORD}),
    Rule("GET /admin/code", ADMINISTRATORS),
    Rule("POST /admin/code", ADMINISTRATORS, {"code": FIXED_CODE}),
    Rule("POST /admin/code/resend", ADMINISTRATORS),
]

GENERAL_RULES = [
    Rule("GET /admin/", ADMINISTRATORS),
    Rule("GET /admin/password", ADMINISTRATOR_SESSIONS),
    Rule("POST /admin/password", ADMINISTRATOR_SESSIONS, PASSWORDS),
    Rule("POST /admin/sign-out", ADMINISTRATOR_SESSIONS),
    Rule("GET /admin/organization", ADMINISTRATORS),
    Rule("POST /admin/organization", ADMINISTRATORS, ORGANIZATION),
    Rule("GET /admin/imports/people", ADMINISTRATORS),
    Rule("GET /admin/imports/people/template", ADMINISTRATORS),
    Rule("POST /admin/imports/people", ADMINISTRATORS, {"year": "2027"}, file=("people.csv", PEOPLE_CSV)),
    Rule("GET /admin/imports/previews/$staged_import", OWN_ADMINISTRATOR),
    Rule("POST /admin/imports/previews/$staged_import", OWN_ADMINISTRATOR, {"selected_dates": "2027-05-03"}),
    Rule("GET /admin/records?cursor=", ADMINISTRATORS),
    Rule("GET /admin/records/audit?until=2100-12-31&cursor=", ADMINISTRATORS),
    Rule("GET /admin/records/audit?target=$flow", ADMINISTRATORS),
    Rule("GET /admin/records/flows/$flow/reassign", OWN_ADMINISTRATOR),
    Rule("POST /admin/records/flows/$flow/reassign", OWN_ADMINISTRATOR, REASSIGNMENT),
    Rule("GET /admin/records/exports", ADMINISTRATORS),
    Rule("POST /admin/records/exports", ADMINISTRATORS, {"start": "2027-06-01", "end": "2027-06-30"}),
    Rule("GET /admin/records/exports/flows?form_id=$form", OWN_ADMINISTRATOR),
]

PEOPLE_RULES = [
    Rule("GET /admin/people?search=test&cursor=", ADMINISTRATORS),
    Rule("GET /admin/people/suggestions?search=test", ADMINISTRATORS),
    Rule("GET /admin/people/export", ADMINISTRATORS),
    Rule("POST /admin/people/invitations", ADMINISTRATORS),
    Rule("GET /admin/people/new", ADMINISTRATORS),
    Rule("POST /admin/people/new", ADMINISTRATORS, PERSON),
    Rule("GET /admin/people/$owner", OWN_ADMINISTRATOR),
    Rule("POST /admin/people/$owner", OWN_ADMINISTRATOR, PERSON | {"manager": "$person_email"}),
    Rule("POST /admin/people/$new_person/invitation", OWN_ADMINISTRATOR),
    Rule("POST /admin/people/$owner/temporary-password", OWN_ADMINISTRATOR),
    Rule("POST /admin/people/$owner/devices/$device/revoke", OWN_ADMINISTRATOR),
    Rule("GET /admin/people/$owner/deactivate", OWN_ADMINISTRATOR),
    Rule("POST /admin/people/$owner/deactivate", OWN_ADMINISTRATOR, {"successor": "", "new_manager": ""}),
    Rule("POST /admin/people/$owner/reactivate", OWN_ADMINISTRATOR),
]

FORM_RULES = [
    Rule("GET /admin/forms", ADMINISTRATORS),
    Rule("GET /admin/forms/new", ADMINISTRATORS),
    Rule("POST /admin/forms/new", ADMINISTRATORS, {"template": "expense_claim"}),
    Rule("GET /admin/forms/$form", OWN_ADMINISTRATOR),
    Rule("GET /admin/forms/$form/details", OWN_ADMINISTRATOR),
    Rule("POST /admin/forms/$form/details", OWN_ADMINISTRATOR, FORM_DETAILS),
    Rule("POST /admin/forms/$form/publish", OWN_ADMINISTRATOR, {"revision": "$revision"}),
    Rule("POST /admin/forms/$form/discard", OWN_ADMINISTRATOR),
    Rule("POST /admin/forms/$form/retire", OWN_ADMINISTRATOR),
    Rule("POST /admin/forms/$form/restore", OWN_ADMINISTRATOR),
    Rule("GET /admin/forms/$form/fields/new", OWN_ADMINISTRATOR),
    Rule("GET /admin/forms/$form/fields/date", OWN_ADMINISTRATOR),
    Rule("POST /admin/forms/$form/fields/date", OWN_ADMINISTRATOR, DATE_FIELD),
    Rule("POST /admin/forms/$form/fields/expenses", OWN_ADMINISTRATOR, TABLE_FIELD),
    Rule("POST /admin/forms/$form/fields/site?type=dropdown", OWN_ADMINISTRATOR, CHOICE_FIELD),
    Rule("POST /admin/forms/$form/fields/date/arrange", OWN_ADMINISTRATOR, ARRANGEMENT),
    Rule("GET /admin/forms/$form/steps/0", OWN_ADMINISTRATOR),
    Rule("POST /admin/forms/$form/steps/0", OWN_ADMINISTRATOR, STEP),
    Rule("POST /admin/forms/$form/steps/0/arrange", OWN_ADMINISTRATOR, ARRANGEMENT),
]

LEAVE_RULES = [
    Rule("GET /admin/leave", ADMINISTRATORS),
    Rule("GET /admin/leave/types/new", ADMINISTRATORS),
    Rule("POST /admin/leave/types/new", ADMINISTRATORS, LEAVE_TYPE),
    Rule("GET /admin/leave/types/$leave_type", OWN_ADMINISTRATOR),
    Rule("POST /admin/leave/types/$leave_type", OWN_ADMINISTRATOR, LEAVE_TYPE),
    Rule("POST /admin/leave/types/$leave_type/move-up", OWN_ADMINISTRATOR),
    Rule("POST /admin/leave/types/$leave_type/delete", OWN_ADMINISTRATOR),
    Rule("GET /admin/leave/open-year?year=2028", ADMINISTRATORS),
    Rule("POST /admin/leave/open-year?year=2028", ADMINISTRATORS, {"carry_over": "on"}),
    Rule("GET /admin/leave/balances?year=2027", ADMINISTRATORS),
    Rule("GET /admin/leave/balances/$owner", OWN_ADMINISTRATOR),
    Rule("POST /admin/leave/balances/$owner?year=2027", OWN_ADMINISTRATOR, BALANCE_CHANGE),
    Rule("POST /admin/leave/balances/$owner/yearly-days?year=2028", OWN_ADMINISTRATOR),
    Rule("GET /admin/leave/holidays?year=2027", ADMINISTRATORS),
    Rule("POST /admin/leave/holidays", ADMINISTRATORS, {"date": "2027-06-07", "name": "Founders' Day"}),
    Rule("POST /admin/leave/holidays/2027-05-03/remove", OWN_ADMINISTRATOR),
]

WORKSPACE_RULES = [*GENERAL_RULES, *PEOPLE_RULES, *FORM_RULES, *LEAVE_RULES]
