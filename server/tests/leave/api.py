from uuid import uuid4

from tests.factories import get_auth_headers


class LeaveApi:
    """Calls the leave routes. The default period is Monday 7 and Tuesday 8 June 2027, of leave_type."""

    def __init__(self, client, leave_type):
        self.client = client
        self.leave_type = leave_type

    def build_period(self, start="2027-06-07", end="2027-06-08", **overrides):
        return {"leaveTypeId": str(self.leave_type.id), "start": start, "end": end, **overrides}

    async def get(self, user, path, **params):
        return await self.client.get(path, params=params, headers=get_auth_headers(user))

    async def post(self, user, path, body=None):
        return await self.client.post(path, json=body, headers=get_auth_headers(user))

    async def preview(self, user, *dates, **overrides):
        return await self.post(user, "/leave/preview", self.build_period(*dates, **overrides))

    async def submit(self, user, *dates, **overrides):
        return await self.post(
            user, "/leave/requests", {"id": str(uuid4()), **self.build_period(*dates, **overrides)}
        )

    async def create_pending(self, user, *dates, **overrides):
        return (await self.submit(user, *dates, **overrides)).raise_for_status().json()["id"]

    async def create_approved(self, user, decider, *dates, **overrides):
        request_id = await self.create_pending(user, *dates, **overrides)
        (await self.decide(decider, request_id)).raise_for_status()
        return request_id

    async def decide(self, user, request_id, action="approve", comment=None):
        return await self.post(
            user, f"/leave/requests/{request_id}/act", {"action": action, "comment": comment}
        )

    async def cancel(self, user, request_id):
        return await self.post(user, f"/leave/requests/{request_id}/cancel")

    async def request_withdrawal(self, user, request_id, reason=None):
        return await self.post(user, f"/leave/requests/{request_id}/withdrawal", {"reason": reason})

    async def cancel_withdrawal(self, user, request_id):
        return await self.post(user, f"/leave/requests/{request_id}/withdrawal/cancel")

    async def decide_withdrawal(self, user, request_id, action="approve", comment=None):
        body = {"action": action, "comment": comment}
        return await self.post(user, f"/leave/requests/{request_id}/withdrawal/act", body)

    async def get_request(self, user, request_id):
        return (await self.get(user, f"/leave/requests/{request_id}")).raise_for_status().json()

    async def list_requests(self, user, **params):
        return (await self.get(user, "/leave/requests", **params)).raise_for_status().json()["items"]

    async def list_inbox_ids(self, user, **params):
        return [item["id"] for item in (await self.get(user, "/inbox", **params)).json()["items"]]

    async def get_balance(self, user, year=2027):
        balances = (await self.get(user, "/leave/balances", year=year)).json()
        balance = next(item for item in balances if item["leaveTypeId"] == str(self.leave_type.id))
        return {key: balance[key] for key in ("used", "pending", "available")}
