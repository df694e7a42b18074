"""Walks every table, so that account deletion cannot miss one that is added later."""

from sqlmodel import SQLModel, Text, cast, exists, or_, select

# The columns that keep the id of the emptied user row, which the app shows as "Deleted user".
TOMBSTONE_COLUMNS = {
    "users.id",
    "outings.organiser_id",
    "errands.requester_id",
    "errands.taker_id",
    "conversations.first_user_id",
    # The id of a direct conversation is built from both user ids.
    "conversations.id",
    "messages.conversation_id",
}
TABLES_WITHOUT_USER_DATA = {
    "live_speeds",
    "notification_receipts",
    "place_points",
    "places",
    "regions",
    "scheduled_trips",
    "service_calendars",
    "stop_transfers",
    "traffic_samples",
    "transit_feeds",
    "transit_stops",
    "typical_speeds",
}


def find_columns_containing(session, values):
    """Search every value as text, which covers arrays, JSON and composite keys."""
    return {
        column
        for table in SQLModel.metadata.sorted_tables
        for column in table.columns
        if session.scalar(select(exists().where(or_(*map(cast(column, Text).contains, values)))))
    }


def list_profile_values(user):
    return [user.display_name, user.email, user.phone]


def test_active_user_appears_in_every_table_of_user_data(session, active_user):
    """A new table needs a row in the `active_user` fixture, or an entry in the set above."""
    columns = find_columns_containing(session, [str(active_user.id), active_user.email])

    uncovered_tables = SQLModel.metadata.tables.keys() - {column.table.name for column in columns}
    assert uncovered_tables == TABLES_WITHOUT_USER_DATA


def test_deletion_leaves_name_email_and_phone_in_no_table(session, as_user, active_user):
    as_user(active_user).delete("/me").raise_for_status()

    assert find_columns_containing(session, list_profile_values(active_user)) == set()


def test_deletion_leaves_user_id_only_in_tombstone_columns(session, as_user, active_user):
    as_user(active_user).delete("/me").raise_for_status()

    columns = find_columns_containing(session, [str(active_user.id)])
    assert {str(column) for column in columns} == TOMBSTONE_COLUMNS
