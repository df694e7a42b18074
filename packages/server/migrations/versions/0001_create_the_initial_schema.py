"""Create the initial schema."""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "live_speeds",
        sa.Column("edge_id", sa.BigInteger(), nullable=False),
        sa.Column("speed_mps", sa.Float(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("edge_id"),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "LOCALITY",
                "STREET",
                "ADDRESS",
                "FOOD",
                "SHOP",
                "EDUCATION",
                "HEALTH",
                "WORSHIP",
                "PARK",
                "SPORT",
                "CULTURE",
                "LODGING",
                "TRANSPORT",
                "OTHER",
                name="placecategory",
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("names", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("addresses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("house_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_places_house_number"), "places", ["house_number"], unique=False)
    op.create_index(
        "ix_places_search_text",
        "places",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_where=sa.text("house_number IS NULL"),
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "rate_counters",
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("resets_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_index(
        op.f("ix_rate_counters_resets_at"), "rate_counters", ["resets_at"], unique=False
    )
    op.create_table(
        "regions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("south", sa.Float(), nullable=False),
        sa.Column("west", sa.Float(), nullable=False),
        sa.Column("north", sa.Float(), nullable=False),
        sa.Column("east", sa.Float(), nullable=False),
        sa.Column("center_lat", sa.Float(), nullable=False),
        sa.Column("center_lng", sa.Float(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "scheduled_trips",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("feed_trip_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("service_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("line", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("headsign", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum("BUS", "TRAM", "METRO", "TRAIN", "FERRY", "CABLE_CAR", name="vehicletype"),
            nullable=False,
        ),
        sa.Column("stop_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("arrival_seconds", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("departure_seconds", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("can_board", sa.ARRAY(sa.Boolean()), nullable=False),
        sa.Column("can_alight", sa.ARRAY(sa.Boolean()), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_scheduled_trips_service_id"), "scheduled_trips", ["service_id"], unique=False
    )
    op.create_table(
        "service_calendars",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("weekdays", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("added_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("removed_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "sign_in_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("locale", sa.Enum("EN", "FR", "AR", name="locale"), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("next_send_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_sign_in_challenges_email"), "sign_in_challenges", ["email"], unique=False
    )
    op.create_table(
        "stop_transfers",
        sa.Column("from_stop_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("to_stop_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("connection_seconds", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("walk_seconds", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("walk_meters", sa.ARRAY(sa.Integer()), nullable=False),
        sa.PrimaryKeyConstraint("from_stop_id"),
    )
    op.create_table(
        "traffic_samples",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("edge_id", sa.BigInteger(), nullable=False),
        sa.Column("speed_mps", sa.Float(), nullable=False),
        sa.Column("minute", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("driver_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        prefixes=["UNLOGGED"],
    )
    op.create_index(
        op.f("ix_traffic_samples_driver_digest"), "traffic_samples", ["driver_digest"], unique=False
    )
    op.create_index(op.f("ix_traffic_samples_minute"), "traffic_samples", ["minute"], unique=False)
    op.create_table(
        "transit_feeds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("last_service_date", sa.Date(), nullable=False),
        sa.Column("max_stop_time_seconds", sa.Integer(), nullable=False),
        sa.Column("publisher_names", sa.ARRAY(sa.String()), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "transit_stops",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("is_walkable", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "typical_speeds",
        sa.Column(
            "road_class",
            sa.Enum(
                "MOTORWAY",
                "TRUNK",
                "PRIMARY",
                "SECONDARY",
                "TERTIARY",
                "UNCLASSIFIED",
                "RESIDENTIAL",
                "SERVICE_OTHER",
                name="roadclass",
            ),
            nullable=False,
        ),
        sa.Column("hour", sa.Integer(), nullable=False),
        sa.Column("speed_sum_mps", sa.Float(), nullable=False),
        sa.Column("sample_count", sa.BigInteger(), nullable=False),
        sa.Column("drive_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("road_class", "hour"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("photo_version", sa.Uuid(), nullable=True),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("role", sa.Enum("ADULT", "CHILD", name="userrole"), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("PENDING_APPROVAL", "ACTIVE", "DELETED", name="userstatus"),
            nullable=False,
        ),
        sa.Column("locale", sa.Enum("EN", "FR", "AR", name="locale"), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_index(op.f("ix_users_parent_id"), "users", ["parent_id"], unique=False)
    op.create_table(
        "circles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_circles_owner_id"), "circles", ["owner_id"], unique=False)
    op.create_table(
        "contacts",
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("REQUESTED", "ACCEPTED", "BLOCKED", name="contactstate"),
            nullable=False,
        ),
        sa.Column("is_withheld", sa.Boolean(), nullable=False),
        sa.Column("approved_by_parent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["contact_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("owner_id", "contact_id"),
    )
    op.create_index(op.f("ix_contacts_contact_id"), "contacts", ["contact_id"], unique=False)
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("is_pending", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("type", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("email_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_email_due_at"), "notifications", ["email_due_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_expires_at"), "notifications", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_subject_id"), "notifications", ["subject_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "outings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organiser_id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("kind", sa.Enum("MEETUP", "CONVOY", name="outingkind"), nullable=False),
        sa.Column("is_home_trip", sa.Boolean(), nullable=False),
        sa.Column("dest_lat", sa.Float(), nullable=False),
        sa.Column("dest_lng", sa.Float(), nullable=False),
        sa.Column("dest_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "share_mode", sa.Enum("TRIP", "M15", "H1", "CUSTOM", name="sharemode"), nullable=False
        ),
        sa.Column("share_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "state", sa.Enum("PLANNED", "ACTIVE", "ENDED", name="outingstate"), nullable=False
        ),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closes_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organiser_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_outings_closes_at",
        "outings",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("state <> 'ENDED'"),
    )
    op.create_index(
        "ix_outings_home_trips",
        "outings",
        ["closes_at"],
        unique=False,
        postgresql_where=sa.text("is_home_trip"),
    )
    op.create_index(op.f("ix_outings_organiser_id"), "outings", ["organiser_id"], unique=False)
    op.create_table(
        "place_points",
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"],
            ["places.id"],
        ),
        sa.PrimaryKeyConstraint("lat", "lng", "place_id"),
    )
    op.create_index(op.f("ix_place_points_place_id"), "place_points", ["place_id"], unique=False)
    op.create_table(
        "positions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("accuracy_m", sa.Float(), nullable=False),
        sa.Column("speed_mps", sa.Float(), nullable=True),
        sa.Column("heading", sa.Float(), nullable=True),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("arrival_timers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("estimate_lat", sa.Float(), nullable=True),
        sa.Column("estimate_lng", sa.Float(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "profile_photos",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "road_report_subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "road_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("POLICE", "CRASH", "HAZARD", "STOPPED_VEHICLE", name="roadreporttype"),
            nullable=False,
        ),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("heading", sa.Float(), nullable=True),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("confirms", sa.Integer(), nullable=False),
        sa.Column("denies", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_road_reports_expires_at"), "road_reports", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_road_reports_reporter_id"), "road_reports", ["reporter_id"], unique=False
    )
    op.create_table(
        "saved_destinations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "travel_mode", sa.Enum("DRIVE", "TRANSIT", "WALK", name="travelmode"), nullable=False
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "sos_delivery_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_sos_delivery_checks_user_id"), "sos_delivery_checks", ["user_id"], unique=False
    )
    op.create_table(
        "user_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("voice_alerts", sa.Boolean(), nullable=False),
        sa.Column("report_alerts", sa.Boolean(), nullable=False),
        sa.Column("units", sa.Enum("KM", "MI", name="units"), nullable=False),
        sa.Column(
            "invite_policy", sa.Enum("CONTACTS", "CIRCLE", name="invitepolicy"), nullable=False
        ),
        sa.Column("traffic_contribution", sa.Boolean(), nullable=False),
        sa.Column("email_notifications", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "approvals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "CHILD_ACCOUNT",
                "CHILD_DEVICE",
                "CIRCLE_JOIN",
                "CONTACT",
                "OUTING",
                name="approvalkind",
            ),
            nullable=False,
        ),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("other_user_id", sa.Uuid(), nullable=True),
        sa.Column("outing_id", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["circle_id"], ["circles.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["other_user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["outing_id"], ["outings.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["session_id"], ["device_sessions.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_approvals_circle_id"), "approvals", ["circle_id"], unique=False)
    op.create_index(
        op.f("ix_approvals_other_user_id"), "approvals", ["other_user_id"], unique=False
    )
    op.create_index(op.f("ix_approvals_outing_id"), "approvals", ["outing_id"], unique=False)
    op.create_index(op.f("ix_approvals_session_id"), "approvals", ["session_id"], unique=False)
    op.create_index(op.f("ix_approvals_user_id"), "approvals", ["user_id"], unique=False)
    op.create_table(
        "child_invites",
        sa.Column("code_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("child_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["child_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["circle_id"], ["circles.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["parent_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["used_by"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("code_digest"),
    )
    op.create_index(
        op.f("ix_child_invites_circle_id"), "child_invites", ["circle_id"], unique=False
    )
    op.create_index(
        op.f("ix_child_invites_parent_id"), "child_invites", ["parent_id"], unique=False
    )
    op.create_table(
        "circle_members",
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Enum("PARENT", "ADULT", "CHILD", name="circlerole"), nullable=False),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["circle_id"], ["circles.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("circle_id", "user_id"),
    )
    op.create_index(op.f("ix_circle_members_user_id"), "circle_members", ["user_id"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("outing_id", sa.Uuid(), nullable=True),
        sa.Column("circle_id", sa.Uuid(), nullable=True),
        sa.Column("first_user_id", sa.Uuid(), nullable=True),
        sa.Column("second_user_id", sa.Uuid(), nullable=True),
        sa.Column("last_sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["circle_id"], ["circles.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["first_user_id"],
            ["users.id"],
        ),
        sa.ForeignKeyConstraint(["outing_id"], ["outings.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["second_user_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_conversations_circle_id"), "conversations", ["circle_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_first_user_id"), "conversations", ["first_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_outing_id"), "conversations", ["outing_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversations_second_user_id"), "conversations", ["second_user_id"], unique=False
    )
    op.create_table(
        "errands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("taker_id", sa.Uuid(), nullable=True),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("items", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("OPEN", "TAKEN", "DONE", "CANCELLED", name="errandstate"),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("taken_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["circle_id"], ["circles.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["requester_id"],
            ["users.id"],
        ),
        sa.ForeignKeyConstraint(
            ["taker_id"],
            ["users.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_errands_circle_id"), "errands", ["circle_id"], unique=False)
    op.create_index(op.f("ix_errands_closed_at"), "errands", ["closed_at"], unique=False)
    op.create_index(op.f("ix_errands_requester_id"), "errands", ["requester_id"], unique=False)
    op.create_index(op.f("ix_errands_taker_id"), "errands", ["taker_id"], unique=False)
    op.create_table(
        "invite_codes",
        sa.Column("code_digest", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("circle_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["circle_id"], ["circles.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("code_digest"),
    )
    op.create_index(op.f("ix_invite_codes_circle_id"), "invite_codes", ["circle_id"], unique=False)
    op.create_index(op.f("ix_invite_codes_owner_id"), "invite_codes", ["owner_id"], unique=False)
    op.create_table(
        "location_shares",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("outing_id", sa.Uuid(), nullable=True),
        sa.Column(
            "share_mode", sa.Enum("TRIP", "M15", "H1", "CUSTOM", name="sharemode"), nullable=False
        ),
        sa.Column("audience", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("stopped_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("paused_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("signal_lost_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_interrupted", sa.Boolean(), nullable=False),
        sa.Column("has_arrived", sa.Boolean(), nullable=False),
        sa.Column("transit_line", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("transit_stops_remaining", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["outing_id"], ["outings.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["session_id"], ["device_sessions.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_location_shares_audience",
        "location_shares",
        ["audience"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_location_shares_ends_at",
        "location_shares",
        ["ends_at"],
        unique=False,
        postgresql_where=sa.text("stopped_at IS NULL"),
    )
    op.create_index(
        op.f("ix_location_shares_outing_id"), "location_shares", ["outing_id"], unique=False
    )
    op.create_index(
        op.f("ix_location_shares_session_id"), "location_shares", ["session_id"], unique=False
    )
    op.create_index(
        op.f("ix_location_shares_user_id"), "location_shares", ["user_id"], unique=False
    )
    op.create_table(
        "notification_receipts",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["notification_id"], ["notifications.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["session_id"], ["device_sessions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("notification_id", "session_id"),
    )
    op.create_index(
        op.f("ix_notification_receipts_session_id"),
        "notification_receipts",
        ["session_id"],
        unique=False,
    )
    op.create_table(
        "outing_consents",
        sa.Column("outing_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("outsider_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["child_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["outing_id"], ["outings.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["outsider_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("outing_id", "child_id", "outsider_id"),
    )
    op.create_index(
        op.f("ix_outing_consents_child_id"), "outing_consents", ["child_id"], unique=False
    )
    op.create_index(
        op.f("ix_outing_consents_outsider_id"), "outing_consents", ["outsider_id"], unique=False
    )
    op.create_table(
        "participants",
        sa.Column("outing_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "INVITED", "ACCEPTED", "DECLINED", "ON_THE_WAY", "ARRIVED", name="participantstatus"
            ),
            nullable=False,
        ),
        sa.Column("eta_seconds", sa.Integer(), nullable=True),
        sa.Column("eta_updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "travel_mode", sa.Enum("DRIVE", "TRANSIT", "WALK", name="travelmode"), nullable=False
        ),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("departed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["outing_id"], ["outings.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("outing_id", "user_id"),
    )
    op.create_index(op.f("ix_participants_user_id"), "participants", ["user_id"], unique=False)
    op.create_table(
        "road_report_votes",
        sa.Column("report_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_confirmed", sa.Boolean(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("filed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["report_id"], ["road_reports.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("report_id", "user_id"),
    )
    op.create_index(
        op.f("ix_road_report_votes_user_id"), "road_report_votes", ["user_id"], unique=False
    )
    op.create_table(
        "saved_destination_viewers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("viewer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["saved_destinations.user_id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["viewer_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "viewer_id"),
    )
    op.create_index(
        op.f("ix_saved_destination_viewers_viewer_id"),
        "saved_destination_viewers",
        ["viewer_id"],
        unique=False,
    )
    op.create_table(
        "sos_delivery_check_results",
        sa.Column("check_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delivered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "readiness",
            sa.Enum("NOTIFICATIONS_DENIED", "MUTED_IN_QUIET_MODE", "READY", name="sosreadiness"),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["check_id"], ["sos_delivery_checks.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("check_id", "user_id"),
    )
    op.create_index(
        op.f("ix_sos_delivery_check_results_user_id"),
        "sos_delivery_check_results",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversations.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("conversation_id", "sent_at"),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_table(
        "read_markers",
        sa.Column("conversation_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversations.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("conversation_id", "user_id"),
    )
    op.create_index(op.f("ix_read_markers_user_id"), "read_markers", ["user_id"], unique=False)
    op.create_table(
        "sos_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("share_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state", sa.Enum("ACTIVE", "RESOLVED", "CANCELLED", name="sosstate"), nullable=False
        ),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("accuracy_m", sa.Float(), nullable=True),
        sa.Column("located_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("next_reminder_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("is_ended_by_parent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["share_id"], ["location_shares.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("share_id"),
    )
    op.create_index(
        op.f("ix_sos_events_next_reminder_at"), "sos_events", ["next_reminder_at"], unique=False
    )
    op.create_index(op.f("ix_sos_events_user_id"), "sos_events", ["user_id"], unique=False)
    op.create_table(
        "transit_trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("share_id", sa.Uuid(), nullable=False),
        sa.Column("legs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("alight_stop_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("current_stop_index", sa.Integer(), nullable=True),
        sa.Column("state", sa.Enum("ACTIVE", "DONE", name="transittripstate"), nullable=False),
        sa.Column("progress_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["share_id"], ["location_shares.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_transit_trips_share_id"), "transit_trips", ["share_id"], unique=False)
    op.create_index(op.f("ix_transit_trips_user_id"), "transit_trips", ["user_id"], unique=False)
    op.create_table(
        "reactions",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("message_id", "user_id", "emoji"),
    )
    op.create_index(op.f("ix_reactions_user_id"), "reactions", ["user_id"], unique=False)
    op.create_table(
        "sos_recipients",
        sa.Column("sos_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delivered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("acknowledged_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["sos_id"], ["sos_events.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("sos_id", "user_id"),
    )
    op.create_index(op.f("ix_sos_recipients_user_id"), "sos_recipients", ["user_id"], unique=False)
