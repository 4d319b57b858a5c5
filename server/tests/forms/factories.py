from countersign.forms.publishing import create_form
from countersign.forms.schemas import FormDefinition

EXPENSE_FIELDS = [
    {"key": "purpose", "label": "Purpose", "type": "text", "required": True},
    {"key": "date", "label": "Date", "type": "date", "required": True, "min": None, "max": None},
    {
        "key": "expenses",
        "label": "Expenses",
        "type": "table",
        "required": True,
        "columns": [
            {"key": "item", "label": "Item", "type": "text"},
            {"key": "amount", "label": "Amount", "type": "number"},
        ],
    },
    {"key": "receipts", "label": "Receipts", "type": "file", "required": False},
    {"key": "photos", "label": "Photos", "type": "image", "required": False},
    {"key": "signature", "label": "Signature", "type": "signature", "required": False},
]
EXPENSE_VALUES = {
    "purpose": "Client workshop",
    "date": "2027-03-04",
    "expenses": [{"item": "Lunch", "amount": "12.50"}, {"item": "Taxi", "amount": "7.25"}],
}


def build_chain_step(approver):
    """approver is "manager", a User, or a complete step."""
    if isinstance(approver, dict):
        return approver
    return {"approver": approver if approver == "manager" else approver.id}


def build_conditional_step(user, *, threshold):
    condition = {"fieldKey": "expenses", "columnKey": "amount", "threshold": threshold}
    return {"approver": user.id, "condition": condition}


def build_definition(*, chain=("manager",), **overrides):
    defaults = {"name": "Expense claim", "category": "Finance", "icon": "receipt", "fields": EXPENSE_FIELDS}
    return FormDefinition.model_validate(
        {**defaults, **overrides, "chain": [build_chain_step(approver) for approver in chain]}
    )


async def create_published_form(session, author, **overrides):
    return await create_form(session, author, build_definition(**overrides))
