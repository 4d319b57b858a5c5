import pytest
from sqlalchemy import literal, select

from countersign.core.search import contains_search_text, has_trigram


@pytest.mark.parametrize(
    ("stored_text", "search_text", "expected"),
    [
        ("Đặng Thị Hồng", " dang thi ", True),
        ("Zoe Muller", "MÜLLER", True),
        ("Nguye\u0302\u0303n", "nguyễn", True),
        ("50% off", "0%", True),
        ("500 off", "5%", False),
        ("abc", "a_c", False),
        ("a\\b", "\\", True),
        ("abc", "", True),
    ],
)
async def test_search_ignores_case_and_accents_and_has_no_wildcards(
    session, stored_text, search_text, expected
):
    assert await session.scalar(select(contains_search_text(literal(stored_text), search_text))) is expected


@pytest.mark.parametrize(
    ("search_text", "expected"),
    [
        ("abc", True),
        ("#12", True),
        ("a b", True),
        ("ab", False),
        (" ab ", False),
        ("---", False),
        ("", False),
    ],
)
def test_has_trigram(search_text, expected):
    assert has_trigram(search_text) is expected
