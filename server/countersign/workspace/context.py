"""What every page needs from its request: the session, the posted form, and ways to respond."""

from collections.abc import AsyncIterator
from dataclasses import dataclass, field
from datetime import date
from typing import Annotated, Literal, TypeVar, get_origin
from urllib.parse import quote

from fastapi import Depends, Query, Request, status
from fastapi.responses import HTMLResponse, RedirectResponse, Response, StreamingResponse
from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import FormData, UploadFile

from countersign.administration.csv_export import CsvChunks
from countersign.administration.errors import RefusalError
from countersign.administration.imports.tables import MAX_FILE_BYTES
from countersign.auth.dependencies import authenticate_token
from countersign.auth.errors import UnauthenticatedError
from countersign.core.clock import get_now, get_today
from countersign.core.database import SessionDependency
from countersign.core.dates import MAX_YEAR, MIN_YEAR
from countersign.core.errors import DomainError
from countersign.core.middleware import MAX_BODY_SIZE_BYTES
from countersign.core.pagination import PageParameters
from countersign.core.schemas import STORABLE
from countersign.core.settings import SettingsDependency
from countersign.devices.models import Device
from countersign.users.models import Role, User
from countersign.workspace.messages import convert_domain_error, describe_validation_error
from countersign.workspace.rendering import TEMPLATES
from countersign.workspace.security import get_csrf_token, open_verified_form

TOKEN_KEY = "token"
NOTICE_KEY = "notice"
PAGE_SIZE = 50
# What a route catches to show its form again, with the message and the typed input.
REFUSALS = (RefusalError, DomainError)
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)

Model = TypeVar("Model", bound=BaseModel)
Tone = Literal["success", "info", "danger"]


class RedirectRequiredError(Exception):
    def __init__(self, path: str) -> None:
        self.path = path


def redirect(request: Request, path: str, notice: str | None = None, tone: Tone = "success") -> Response:
    """Redirect to `path`, whose page shows `notice` once."""
    if notice:
        request.session[NOTICE_KEY] = {"text": notice, "tone": tone}
    return RedirectResponse(path, status.HTTP_303_SEE_OTHER)


def render_html(template_name: str, status_code: int, **values: object) -> Response:
    html = TEMPLATES.get_template(template_name).render(values)
    return HTMLResponse(html, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})


@dataclass(kw_only=True)
class PageContext:
    request: Request
    session: AsyncSession
    form: FormData
    errors: dict[str, str] = field(default_factory=dict)
    form_error: str | None = None

    def parse_form(self, model: type[Model]) -> Model:
        """Validate the posted form. An empty input counts as absent."""
        posted_values = {
            name: self.form.getlist(name) if get_origin(info.annotation) is list else self.form.get(name)
            for name, info in model.model_fields.items()
        }
        values = {
            name: value
            for name, value in posted_values.items()
            if value and not isinstance(value, UploadFile)
        }
        try:
            return model.model_validate(values)
        except ValidationError as error:
            self.errors = {str(item["loc"][0]): describe_validation_error(item) for item in error.errors()}
            name, message = next(iter(self.errors.items()))
            raise RefusalError(message, field=name) from error

    async def reject_form(self, error: RefusalError | DomainError) -> None:
        """Undo the request's changes, and keep the message of `error` for the next call of render."""
        refusal = convert_domain_error(error) if isinstance(error, DomainError) else error
        if refusal.field:
            self.errors[refusal.field] = refusal.message
            self.form_error = f"Check the marked {'field' if len(self.errors) == 1 else 'fields'} below."
        else:
            self.form_error = refusal.message
        await self.session.rollback()

    def render(self, template_name: str, **values: object) -> Response:
        return render_html(
            template_name,
            status.HTTP_422_UNPROCESSABLE_CONTENT if self.form_error else status.HTTP_200_OK,
            request=self.request,
            form=self.form,
            errors=self.errors,
            form_error=self.form_error,
            notice=self.request.session.pop(NOTICE_KEY, None),
            csrf_token=get_csrf_token(self.request),
            **values,
        )

    async def commit_and_redirect(self, path: str, notice: str | None = None) -> Response:
        await self.session.commit()
        return redirect(self.request, path, notice)


@dataclass(kw_only=True)
class AdministratorContext(PageContext):
    device: Device
    administrator: User

    @property
    def today(self) -> date:
        return get_today(self.administrator.organization.time_zone)

    async def reject_form(self, error: RefusalError | DomainError) -> None:
        await super().reject_form(error)
        # The rollback expired every loaded object, and the layout reads these two.
        await self.session.refresh(self.administrator)
        await self.session.refresh(self.administrator, ["organization"])

    def render(self, template_name: str, **values: object) -> Response:
        return super().render(
            template_name, administrator=self.administrator, today=self.today, now=get_now(), **values
        )

    async def commit_and_send_csv(self, name: str, chunks: CsvChunks) -> Response:
        await self.session.commit()
        disposition = f"attachment; filename*=utf-8''{quote(name, safe='')}.csv"
        return StreamingResponse(chunks, media_type="text/csv", headers={"Content-Disposition": disposition})


async def get_signed_out_context(request: Request, session: SessionDependency) -> AsyncIterator[PageContext]:
    async with open_verified_form(request, max_byte_count=MAX_BODY_SIZE_BYTES) as form:
        yield PageContext(request=request, session=session, form=form)


async def get_signed_in_context(
    request: Request, session: SessionDependency, settings: SettingsDependency
) -> AsyncIterator[AdministratorContext]:
    try:
        device = await authenticate_token(session, settings, request.session.get(TOKEN_KEY, ""))
    except UnauthenticatedError as error:
        raise RedirectRequiredError("/admin/sign-in") from error
    if device.user.role is not Role.ADMIN:
        raise RedirectRequiredError("/admin/sign-in")
    if request.method == "POST":
        # End the transaction: an upload may take longer to arrive than a transaction may be idle.
        await session.commit()
    async with open_verified_form(request, max_byte_count=MAX_FILE_BYTES + MAX_BODY_SIZE_BYTES) as form:
        yield AdministratorContext(
            request=request, session=session, form=form, device=device, administrator=device.user
        )


SignedOutPage = Annotated[PageContext, Depends(get_signed_out_context)]
# Unlike AdministratorPage, this admits an administrator who has yet to change a temporary password.
SignedInPage = Annotated[AdministratorContext, Depends(get_signed_in_context)]


async def get_administrator_context(page: SignedInPage) -> AdministratorContext:
    if page.administrator.must_change_password:
        raise RedirectRequiredError("/admin/password")
    return page


AdministratorPage = Annotated[AdministratorContext, Depends(get_administrator_context)]


async def get_paging(cursor: Annotated[str | None, Query(max_length=2_000)] = None) -> PageParameters:
    return PageParameters(cursor=cursor, limit=PAGE_SIZE)


async def get_year(
    page: AdministratorPage, year: Annotated[int | None, Query(ge=MIN_YEAR, le=MAX_YEAR)] = None
) -> int:
    return year or page.today.year


Paging = Annotated[PageParameters, Depends(get_paging)]
SelectedYear = Annotated[int, Depends(get_year)]
SearchText = Annotated[str, Query(max_length=200), STORABLE]
