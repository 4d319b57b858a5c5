from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.company import Company


async def seed_leave(session: AsyncSession, company: Company) -> None:
    """Add the company's leave."""
