"""The initiator, age, content and decisions of each sample flow."""

from dataclasses import KW_ONLY, dataclass
from datetime import date, timedelta

from dev.seed.flow_contents import (
    FlowContent,
    build_contract_review,
    build_equipment_request,
    build_expense_claim,
    build_purchase_order,
    build_site_inspection,
    build_training_request,
    build_travel_request,
)


@dataclass(frozen=True)
class FlowSample:
    initiator_key: str
    age: timedelta
    content: FlowContent
    _: KW_ONLY
    # None approves every step.
    approval_count: int | None = None
    approval_comment: str | None = None
    # The last action, after the approvals. Without one, the next step stays pending.
    decline_comment: str | None = None
    reassignee_key: str | None = None
    is_cancelled: bool = False
    is_draft: bool = False


INITIATOR_KEYS = (
    "employee",
    "colleague",
    "manager",
    "designer",
    "employee",
    "analyst",
    "accountant",
    "consultant",
    "technician",
)
ROUTINE_CLAIMS = (
    ("Client lunch, Manchester", {"Lunch for three": "84.60", "Tram": "4.20"}),
    ("Research interviews", {"Participant vouchers": "120.00", "Room hire": "65.00"}),
    ("Team breakfast", {"Pastries and coffee": "46.80"}),
    ("Late train home", {"Taxi from the station": "23.40"}),
    ("Workshop materials", {"Markers and paper": "31.95", "Printing": "18.00"}),
    ("Trade fair, Birmingham", {"Train, return": "96.20", "Hotel, one night": "129.00", "Dinner": "27.50"}),
    ("Reference books", {"Two books": "58.98"}),
)
ROUTINE_TRIPS = (
    ("Edinburgh kick-off meeting", "Train", "420.00"),
    ("Berlin partner summit", "Flight", "980.00"),
    ("Bristol site survey", "Rental car", "310.00"),
    ("Hanoi studio visit", "Flight", "2150.00"),
)
ROUTINE_ORDERS = (
    ("Meeting room screen", "Brightline Displays", {"65-inch screen": "1180.00", "Wall mount": "95.00"}),
    ("Laptop refresh", "Corvid Computers", {"Four laptops": "5960.00", "Four docks": "640.00"}),
    ("Printer paper and toner", "Fenwick Supplies", {"Paper, 20 boxes": "238.00", "Toner": "164.50"}),
)
ROUTINE_COURSES = (
    ("Negotiation skills", "450.00"),
    ("First aid at work", "185.00"),
    ("Advanced Excel", "290.00"),
)


def build_routine_content(index: int, day: date) -> FlowContent:
    """Of every five flows, one is a trip, one is a course or an order, and three are claims."""
    cycle_index, remainder = divmod(index, 5)
    if remainder == 1:
        return build_travel_request(day, *ROUTINE_TRIPS[cycle_index % len(ROUTINE_TRIPS)])
    if remainder == 3 and cycle_index % 2:
        return build_training_request(day, *ROUTINE_COURSES[cycle_index % len(ROUTINE_COURSES)])
    if remainder == 3:
        return build_purchase_order(day, *ROUTINE_ORDERS[cycle_index % len(ROUTINE_ORDERS)])
    return build_expense_claim(day, *ROUTINE_CLAIMS[index % len(ROUTINE_CLAIMS)])


def list_routine_samples(today: date) -> list[FlowSample]:
    """Four months of completed flows."""
    ages = [timedelta(days=day_count, hours=day_count % 4) for day_count in range(8, 125, 3)]
    return [
        FlowSample(
            INITIATOR_KEYS[index % len(INITIATOR_KEYS)], age, build_routine_content(index, today - age)
        )
        for index, age in enumerate(ages)
    ]


def list_finished_samples(today: date) -> list[FlowSample]:
    day = today - timedelta(days=12)
    dinner = build_expense_claim(day, "Conference dinner", {"Dinner": "142.00", "Drinks": "68.00"})
    return [
        FlowSample(
            "employee",
            timedelta(days=12),
            dinner,
            approval_count=1,
            decline_comment="Please attach the itemized receipt.",
        ),
        FlowSample(
            "colleague",
            timedelta(days=11),
            build_equipment_request("Second 32-inch screen", "Screen", "For comparing layouts side by side."),
            approval_count=0,
            decline_comment="There is a spare one in the studio. Please take that.",
        ),
        FlowSample(
            "employee",
            timedelta(days=10),
            build_travel_request(day, "Dublin client review", "Flight", "460.00"),
            approval_count=0,
            is_cancelled=True,
        ),
        FlowSample(
            "employee",
            timedelta(days=9),
            build_site_inspection(day, "Leeds office, ground floor"),
            approval_comment="Thanks. Please book the repairs.",
        ),
        FlowSample(
            "manager",
            timedelta(days=7),
            build_contract_review(day, "Photography licence", "Northlight Studio"),
        ),
    ]


def list_open_samples(today: date) -> list[FlowSample]:
    day = today - timedelta(days=3)
    workshop_amounts = {"Train, return": "186.40", "Lunch": "33.35"}
    workshop = build_expense_claim(day, "Client workshop, Leeds", workshop_amounts, "Train ticket")
    desks = build_purchase_order(day, "Two standing desks", "Fenwick Supplies", {"Two desks": "1098.00"})
    software = build_purchase_order(
        day, "Design software, 5 seats", "Vectorly Ltd", {"Annual licence": "1440.00"}
    )
    lisbon = build_travel_request(day, "Lisbon supplier visit", "Flight", "860.00")
    cleaning = build_contract_review(day, "Cleaning services renewal", "Brightwell Cleaning")
    laptop = build_equipment_request("Replacement laptop", "Laptop", "The battery lasts under an hour.")
    parking = build_expense_claim(day, "Parking at the client’s office", {"Parking": "14.00"})
    return [
        FlowSample("manager", timedelta(days=5), lisbon, approval_count=1),
        FlowSample(
            "analyst", timedelta(days=4, hours=3), parking, approval_count=1, reassignee_key="accountant"
        ),
        FlowSample(
            "employee", timedelta(days=4), laptop, approval_count=1, approval_comment="Agreed in advance."
        ),
        FlowSample("employee", timedelta(days=3, hours=2), workshop, approval_count=0),
        FlowSample(
            "colleague",
            timedelta(days=2),
            build_expense_claim(day, *ROUTINE_CLAIMS[4], "Receipt"),
            approval_count=1,
        ),
        FlowSample("manager", timedelta(days=1), desks, approval_count=0),
        FlowSample(
            "employee", timedelta(hours=20), build_training_request(day, *ROUTINE_COURSES[0]), is_draft=True
        ),
        FlowSample("designer", timedelta(hours=2), software, approval_count=0),
        FlowSample("employee", timedelta(minutes=10), cleaning, approval_count=0),
    ]


def list_flow_samples(today: date) -> list[FlowSample]:
    """Return the samples oldest first, so that flow numbers grow with time."""
    samples = [*list_routine_samples(today), *list_finished_samples(today), *list_open_samples(today)]
    return sorted(samples, key=lambda sample: sample.age, reverse=True)
