import pytest

from countersign.auth.hashing import hash_secret
from dev.accounts import PASSWORD
from tests.factories import create_user


@pytest.fixture(scope="session")
async def password_hash():
    return await hash_secret(PASSWORD)


@pytest.fixture
async def user(session, organization, password_hash):
    return await create_user(session, organization, password_hash=password_hash)
