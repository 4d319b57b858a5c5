from uuid import UUID

from sqlalchemy import Integer, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from countersign.core.errors import NotFoundError
from countersign.forms.models import Form, FormVersion
from countersign.users.models import User

SELECT_ALL_FORMS = (
    select(Form).where(Form.organization_id == bindparam("organization_id")).order_by(Form.name, Form.id)
)
SELECT_ACTIVE_FORMS = SELECT_ALL_FORMS.where(Form.is_active)
SELECT_FORM_WITH_VERSION = (
    select(Form, FormVersion)
    .join(FormVersion)
    .where(
        Form.id == bindparam("form_id"),
        Form.organization_id == bindparam("organization_id"),
        FormVersion.version == func.coalesce(bindparam("version", type_=Integer), Form.version),
    )
)


async def list_organization_forms(session: AsyncSession, user: User, *, include_retired: bool) -> list[Form]:
    statement = SELECT_ALL_FORMS if include_retired else SELECT_ACTIVE_FORMS
    return list(await session.scalars(statement, {"organization_id": user.organization_id}))


async def get_form_with_version(
    session: AsyncSession, user: User, form_id: UUID, *, version: int | None = None
) -> tuple[Form, FormVersion]:
    """Return a form of the user's organization with `version`, by default its newest."""
    parameters = {"form_id": form_id, "organization_id": user.organization_id, "version": version}
    row = (await session.execute(SELECT_FORM_WITH_VERSION, parameters)).one_or_none()
    if row is None:
        raise NotFoundError
    form, form_version = row
    return form, form_version
