"""The requests of one employee and their approvers."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from uuid import UUID, uuid4

from faults.acknowledgements import Acknowledgements
from faults.client import RetryingClient
from faults.company import Account, Company

FIRST_LEAVE_DATE = date(2026, 12, 1)
MAX_LEAVE_DAY_COUNT = 4
MAX_FILE_SIZE_BYTES = 40_000
PDF_HEADER = b"%PDF-1.4\n"
EMPLOYEE_READ_PATHS = ("/dashboard", "/flows", "/leave/requests", "/leave/overview", "/notifications")
APPROVAL = {"action": "approve"}
DECLINE = {"action": "decline", "comment": "Not this time"}


@dataclass
class EmployeeWorkload:
    """Takes each flow or leave request to a random status, and records what the server acknowledged."""

    client: RetryingClient
    company: Company
    employee: Account
    random: Random
    acknowledgements: Acknowledgements
    next_leave_date: date = FIRST_LEAVE_DATE

    async def run_scenario(self) -> None:
        run_chosen_scenario = self.random.choice([self.run_flow_scenario, self.run_leave_scenario])
        await run_chosen_scenario()
        await self.client.send_idempotent(self.employee, "GET", self.random.choice(EMPLOYEE_READ_PATHS))
        await self.client.send_idempotent(self.company.manager, "GET", "/inbox")

    async def upload_file(self, attachment_id: UUID, owner: dict[str, str]) -> None:
        content = PDF_HEADER + self.random.randbytes(self.random.randrange(MAX_FILE_SIZE_BYTES))
        parts = {"id": str(attachment_id), **owner}
        await self.client.send_idempotent(
            self.employee, "POST", "/attachments", data=parts, files={"file": ("Receipt.pdf", content)}
        )
        self.acknowledgements.file_contents[attachment_id] = content

    async def submit_flow(self, flow_id: UUID) -> list[str]:
        """Return the paths that decide the flow's steps."""
        path = f"/flows/{flow_id}"
        attachment_ids = [uuid4() for _ in range(self.random.randrange(3))]
        values = {"purpose": "Client workshop", "receipts": [str(item) for item in attachment_ids]}
        draft = {"formId": str(self.company.form_id), "values": values}
        await self.client.send_idempotent(self.employee, "PUT", path, json=draft)
        for attachment_id in attachment_ids:
            owner = {"ownerType": "flow", "ownerId": str(flow_id), "fieldKey": "receipts"}
            await self.upload_file(attachment_id, owner)
        response = await self.client.send_idempotent(self.employee, "POST", f"{path}/submit")
        self.acknowledgements.record_action(flow_id, "flow.submitted", "step_assigned")
        return [f"{path}/steps/{step['id']}/act" for step in response.json()["steps"]]

    async def run_flow_scenario(self) -> None:
        flow_id = uuid4()
        record_action = self.acknowledgements.record_action
        manager_step_path, finance_step_path = await self.submit_flow(flow_id)
        status = self.random.choice(["pending", "cancelled", "rejected", "completed", "completed"])
        if status == "cancelled":
            await self.client.send_decision(self.employee, f"/flows/{flow_id}/cancel")
            record_action(flow_id, "flow.cancelled")
        if status == "rejected":
            await self.client.send_decision(self.company.manager, manager_step_path, DECLINE)
            record_action(flow_id, "step.declined")
            record_action(flow_id, "flow.rejected", "flow_rejected")
        if status == "completed":
            await self.client.send_decision(self.company.manager, manager_step_path, APPROVAL)
            record_action(flow_id, "step.approved", "step_assigned")
            await self.client.send_decision(self.company.finance, finance_step_path, APPROVAL)
            record_action(flow_id, "step.approved")
            record_action(flow_id, "flow.completed", "flow_completed")
        self.acknowledgements.flow_statuses[flow_id] = status

    async def submit_leave(self, request_id: UUID) -> None:
        if self.random.choice([True, False]):
            await self.upload_file(uuid4(), {"ownerType": "leave", "ownerId": str(request_id)})
        start = self.next_leave_date
        end = start + timedelta(days=self.random.randrange(MAX_LEAVE_DAY_COUNT))
        self.next_leave_date = end + timedelta(days=1)
        body = {
            "id": str(request_id),
            "leaveTypeId": str(self.company.leave_type_id),
            "start": start.isoformat(),
            "end": end.isoformat(),
        }
        await self.client.send_idempotent(self.employee, "POST", "/leave/requests", json=body)
        self.acknowledgements.record_action(request_id, "leave.submitted", "leave_submitted")

    async def run_leave_scenario(self) -> None:
        request_id = uuid4()
        path = f"/leave/requests/{request_id}"
        record_action = self.acknowledgements.record_action
        await self.submit_leave(request_id)
        status = self.random.choice(["pending", "cancelled", "declined", "approved", "withdrawn"])
        if status == "cancelled":
            await self.client.send_decision(self.employee, f"{path}/cancel")
            record_action(request_id, "leave.cancelled")
        if status == "declined":
            await self.client.send_decision(self.company.manager, f"{path}/act", DECLINE)
            record_action(request_id, "leave.declined", "leave_decided")
        if status in ("approved", "withdrawn"):
            await self.client.send_decision(self.company.manager, f"{path}/act", APPROVAL)
            record_action(request_id, "leave.approved", "leave_decided")
        if status == "withdrawn":
            await self.client.send_idempotent(self.employee, "POST", f"{path}/withdrawal", json={})
            record_action(request_id, "leave.withdrawal_requested", "leave_withdrawal_requested")
            await self.client.send_decision(self.company.manager, f"{path}/withdrawal/act", APPROVAL)
            record_action(request_id, "leave.withdrawal_approved", "leave_withdrawal_decided")
        self.acknowledgements.leave_statuses[request_id] = status
