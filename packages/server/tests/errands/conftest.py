"""Errands that the parent of the `family` fixture has requested."""

import pytest

from tests.factories.errands import create_errand


@pytest.fixture
def errand_id(as_user, family):
    return create_errand(as_user(family.parent), family.circle)


@pytest.fixture
def taken_errand_id(as_user, family, errand_id):
    """The adult member is the taker."""
    as_user(family.adult).post(f"/errands/{errand_id}/take").raise_for_status()
    return errand_id
