"""The definitions that a new form can start from."""

from countersign.administration.forms.definitions import DraftDefinition
from countersign.forms.fields import (
    CheckboxField,
    DateField,
    DropdownField,
    EmailField,
    FileField,
    LongTextField,
    MultiselectField,
    NumberField,
    SignatureField,
    TableColumn,
    TableField,
    TextField,
)
from countersign.forms.schemas import ChainStep, FormIcon

MANAGER_STEP = ChainStep(approver="manager")
AMOUNT_COLUMN = TableColumn(key="amount", label="Amount", type="number")
ITEM_COLUMN = TableColumn(key="item", label="Item", type="text")

EXPENSE_CLAIM = DraftDefinition(
    name="Expense claim",
    description="Get back money that you spent for work.",
    category="Finance",
    icon=FormIcon.RECEIPT,
    fields=[
        TextField(type="text", key="purpose", label="Purpose", required=True),
        DateField(type="date", key="date", label="Date", required=True, min=None, max=None),
        TableField(
            type="table",
            key="expenses",
            label="Expenses",
            required=True,
            columns=[ITEM_COLUMN, AMOUNT_COLUMN],
        ),
        FileField(type="file", key="receipts", label="Receipts", required=False),
    ],
    chain=[MANAGER_STEP],
)

PURCHASE_ORDER = DraftDefinition(
    name="Purchase order",
    description="Ask before you buy goods or services.",
    category="Finance",
    icon=FormIcon.CART,
    fields=[
        TextField(type="text", key="subject", label="What do you need?", required=True),
        TextField(type="text", key="supplier", label="Supplier", required=True),
        EmailField(type="email", key="supplierEmail", label="Supplier’s email", required=False),
        TableField(
            type="table", key="items", label="Items", required=True, columns=[ITEM_COLUMN, AMOUNT_COLUMN]
        ),
        DateField(type="date", key="neededBy", label="Needed by", required=False, min=None, max=None),
        LongTextField(type="longtext", key="justification", label="Why is it needed?", required=True),
        FileField(type="file", key="quotes", label="Quotes", required=False),
    ],
    chain=[MANAGER_STEP],
)

TRAVEL_REQUEST = DraftDefinition(
    name="Travel request",
    description="Get a business trip agreed before you book.",
    category="Travel",
    icon=FormIcon.AIRPLANE,
    fields=[
        TextField(type="text", key="destination", label="Destination", required=True),
        LongTextField(type="longtext", key="purpose", label="Purpose of the trip", required=True),
        DateField(type="date", key="departure", label="Leaving on", required=True, min=None, max=None),
        DateField(type="date", key="return", label="Back on", required=True, min=None, max=None),
        MultiselectField(
            type="multiselect",
            key="bookings",
            label="What needs booking?",
            required=False,
            choices=["Flight", "Train", "Hotel", "Hire car"],
        ),
        NumberField(type="number", key="estimatedCost", label="Estimated cost", required=True),
        CheckboxField(type="checkbox", key="needsAdvance", label="I need a cash advance", required=False),
    ],
    chain=[MANAGER_STEP],
)

DOCUMENT_SIGN_OFF = DraftDefinition(
    name="Document sign-off",
    description="Have a contract or policy approved.",
    category="Documents",
    icon=FormIcon.DOCUMENT,
    fields=[
        TextField(type="text", key="title", label="Document title", required=True),
        DropdownField(
            type="dropdown",
            key="kind",
            label="Kind of document",
            required=True,
            choices=["Contract", "Policy", "Proposal", "Report", "Other"],
        ),
        FileField(type="file", key="document", label="Document", required=True),
        LongTextField(type="longtext", key="notes", label="What should the approver check?", required=False),
        SignatureField(type="signature", key="signature", label="Your signature", required=True),
    ],
    chain=[MANAGER_STEP],
)

BLANK_FORM = DraftDefinition(
    name="Untitled form",
    description="",
    category="General",
    icon=FormIcon.DOCUMENT,
    fields=[],
    chain=[MANAGER_STEP],
)

TEMPLATES = {
    "expense_claim": EXPENSE_CLAIM,
    "purchase_order": PURCHASE_ORDER,
    "travel_request": TRAVEL_REQUEST,
    "document_sign_off": DOCUMENT_SIGN_OFF,
    "blank": BLANK_FORM,
}
