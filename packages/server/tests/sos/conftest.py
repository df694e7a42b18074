"""An SOS that the family's child sent."""

from functools import partial

import pytest

from tests.sos_phones import SosPhone


@pytest.fixture
def as_user(client, clock):
    return partial(SosPhone, client, clock)


@pytest.fixture
def sos(as_user, family):
    return as_user(family.child).start_sos()
