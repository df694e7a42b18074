"""Registers the fixtures of tests/fixtures."""

pytest_plugins = [
    "tests.fixtures.active_user",
    "tests.fixtures.application",
    "tests.fixtures.chat",
    "tests.fixtures.inbox",
    "tests.fixtures.outings",
    "tests.fixtures.region",
    "tests.fixtures.users",
]
