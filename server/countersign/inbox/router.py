from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from countersign.auth.dependencies import CurrentUser
from countersign.core.database import SessionDependency
from countersign.core.pagination import PageDependency
from countersign.core.search import SearchTextQuery
from countersign.delegations.dependencies import ResolverDependency
from countersign.inbox.queries import InboxFilters, load_inbox_page
from countersign.inbox.schemas import InboxKind, InboxPage

router = APIRouter(tags=["inbox"])


@router.get("/inbox")
async def list_inbox_items(
    session: SessionDependency,
    user: CurrentUser,
    resolver: ResolverDependency,
    page: PageDependency,
    kind: InboxKind | None = None,
    form_id: Annotated[UUID | None, Query(alias="formId")] = None,
    search_text: SearchTextQuery = "",
) -> InboxPage:
    filters = InboxFilters(kind=kind, form_id=form_id, search_text=search_text.strip())
    return await load_inbox_page(session, user, resolver, filters, page)
