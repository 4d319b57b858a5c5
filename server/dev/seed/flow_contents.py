"""The values and files of the sample flows. `day` is the date on which a flow starts."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal

from countersign.forms.fields import FormValues
from dev.seed.files import draw_building, draw_document


@dataclass(frozen=True)
class FlowContent:
    form_name: str
    values: FormValues
    # The (name, content) of one file per field key.
    files: dict[str, tuple[str, bytes]] = field(default_factory=dict)


def format_day(day: date, day_offset: int) -> str:
    return (day + timedelta(days=day_offset)).isoformat()


def build_expense_claim(day: date, purpose: str, amounts: dict[str, str], receipt: str = "") -> FlowContent:
    rows = [{"item": item, "amount": amount} for item, amount in amounts.items()]
    values: FormValues = {"purpose": purpose, "date": format_day(day, -1), "expenses": rows}
    if not receipt:
        return FlowContent("Expense claim", values)
    document = draw_document(receipt, [f"{item}: {amount}" for item, amount in amounts.items()])
    return FlowContent("Expense claim", values, {"receipts": (f"{receipt}.pdf", document)})


def build_purchase_order(day: date, subject: str, supplier: str, amounts: dict[str, str]) -> FlowContent:
    rows = [
        {
            "item": item,
            "partNumber": f"{supplier[:2].upper()}-{4100 + index * 35}",
            "deliverTo": "London office",
            "neededBy": format_day(day, 14),
            "amount": amount,
            "vat": f"{Decimal(amount) / 5:.2f}",
        }
        for index, (item, amount) in enumerate(amounts.items())
    ]
    values: FormValues = {
        "subject": subject,
        "supplier": supplier,
        "supplierEmail": f"orders@{supplier.split()[0].lower()}.example",
        "costCentre": "Operations",
        "items": rows,
    }
    return FlowContent("Purchase order", values)


def build_travel_request(day: date, trip: str, transport: str, cost: str) -> FlowContent:
    values: FormValues = {
        "trip": trip,
        "departureDate": format_day(day, 12),
        "departureTime": "07:40",
        "returnDate": format_day(day, 14),
        "transport": [transport, "Taxi"],
        "needsHotel": True,
        "estimatedCost": cost,
    }
    return FlowContent("Travel request", values)


def build_contract_review(day: date, subject: str, counterparty: str) -> FlowContent:
    terms = [f"Starts on {day + timedelta(days=30):%d %B %Y}.", "Runs for 12 months, with 60 days of notice."]
    values: FormValues = {
        "subject": subject,
        "counterparty": counterparty,
        "summary": "\n".join(terms),
        "hasRead": True,
    }
    document = draw_document(subject, [f"Between Alder & Co. and {counterparty}", *terms])
    return FlowContent("Contract review", values, {"document": ("Agreement.pdf", document)})


def build_site_inspection(day: date, site: str) -> FlowContent:
    findings = ["All fire exits are clear and signed.", "Two emergency lights failed their test."]
    values: FormValues = {
        "site": site,
        "visitDate": format_day(day, -1),
        "arrivalTime": "09:30",
        "contactEmail": "facilities@alder.example",
        "visitType": "Routine",
        "areas": ["Fire exits", "Lighting", "First aid"],
        "peopleOnSite": "24",
        "condition": 4,
        "findings": "\n".join(findings),
        "repairs": [
            {"repair": "Emergency lights", "cost": "148.00"},
            {"repair": "First aid kit", "cost": "32.50"},
        ],
        "isAccurate": True,
    }
    files = {
        "photos": ("Main entrance.jpg", draw_building()),
        "reports": ("Fire safety report.pdf", draw_document("Fire safety report", [site, *findings])),
    }
    return FlowContent("Site inspection", values, files)


def build_equipment_request(subject: str, kind: str, reason: str) -> FlowContent:
    return FlowContent("Equipment request", {"subject": subject, "kind": kind, "reason": reason})


def build_training_request(day: date, course: str, fee: str) -> FlowContent:
    return FlowContent("Training request", {"course": course, "startDate": format_day(day, 21), "fee": fee})
