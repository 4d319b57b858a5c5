from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.company import Company


async def seed_forms(session: AsyncSession, company: Company) -> None:
    """Add the company's forms."""
