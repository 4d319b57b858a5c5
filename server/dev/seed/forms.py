import json
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from countersign.forms.publishing import create_form
from countersign.forms.schemas import FormDefinition
from dev.seed.company import Company

# Each approver is "manager" (the initiator's), or another key of dev/accounts.json.
DEFINITIONS_JSON = Path(__file__).with_name("forms.json").read_text(encoding="utf-8")


async def seed_forms(session: AsyncSession, company: Company) -> None:
    for definition in json.loads(DEFINITIONS_JSON):
        for step in definition["chain"]:
            if step["approver"] != "manager":
                step["approver"] = company.users[step["approver"]].id
        await create_form(session, company.users["admin"], FormDefinition.model_validate(definition))
