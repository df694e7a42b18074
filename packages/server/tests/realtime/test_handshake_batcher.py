"""Sockets that are authenticated in one batch each get their own result."""

import asyncio
from uuid import uuid4

from sawa.realtime.handshake_batcher import HandshakeBatcher
from tests.factories.users import build_device_session, create_device_session


def load_in_one_batch(runtime, *session_ids):
    async def load_handshakes():
        return await asyncio.gather(*map(HandshakeBatcher(runtime).load_handshake, session_ids))

    return asyncio.run(load_handshakes())


def count_notifications(handshakes):
    return [len(handshake.unconfirmed_notifications) for handshake in handshakes]


def test_notification_reaches_only_its_recipient(runtime, as_user, user, contact):
    as_user(user).create_outing([contact])

    handshakes = load_in_one_batch(
        runtime, build_device_session(user).id, build_device_session(contact).id
    )

    assert count_notifications(handshakes) == [0, 1]


def test_pending_device_of_recipient_gets_no_notification(runtime, session, as_user, family):
    as_user(family.parent).create_outing([family.child])
    new_phone = create_device_session(session, family.child, "New phone")
    new_phone.is_pending = True
    session.flush()

    handshakes = load_in_one_batch(runtime, build_device_session(family.child).id, new_phone.id)

    assert count_notifications(handshakes) == [1, 0]


def test_revoked_session_is_refused_alone(runtime, user):
    handshakes = load_in_one_batch(runtime, uuid4(), build_device_session(user).id)

    assert [handshake is None for handshake in handshakes] == [True, False]
