import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  buildApproval,
  buildCircle,
  buildCircleMember,
  CHILD_USER,
} from '../../../dev/factories/circles';
import {
  buildPosition,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import {
  buildProfile,
  OTHER_USER,
  OWN_USER_ID,
} from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { typeText } from '../../../dev/testing/typeText';
import { MINUTE_MS } from '../../config/time';
import { buildDirectConversationId } from '../../helpers/chat/conversationIds';
import { EnterCodeScreen } from '../contacts/EnterCodeScreen';
import { FamilyScreen } from './FamilyScreen';

function renderFamily(responses = {}, options = {}) {
  return renderScreen(FamilyScreen, {
    responses: { listCircles: [buildCircle()], ...responses },
    ...options,
  });
}

function renderMembers(members, options = {}) {
  return renderFamily(
    { listCircles: [buildCircle({ members: members.map(buildCircleMember) })] },
    options
  );
}

async function confirmMenuAction(app, menuName, actionLabel) {
  await pressControl(app, menuName);
  await pressControl(app, actionLabel);
  await pressControl(app, actionLabel);
}

describe('the map', () => {
  test('shows a member until their share ends', async () => {
    const app = await renderFamily({
      listVisibleShares: [buildVisibleShare({ endsAt: buildTimestamp(1) })],
    });
    expect(screen.getByLabelText('Location of Karim')).toBeOnTheScreen();
    app.http.seedResponses({ listVisibleShares: [] });

    await app.advanceTime(MINUTE_MS);

    expect(screen.queryByLabelText('Location of Karim')).toBeNull();
  });

  test('leaves out a sharing user who is not in this circle', async () => {
    const share = buildVisibleShare({
      user: CHILD_USER,
      position: buildPosition({ userId: CHILD_USER.id }),
    });

    await renderFamily({ listVisibleShares: [share] });

    expect(screen.queryByLabelText('Location of Yara')).toBeNull();
  });
});

describe('a member', () => {
  test('is called with one tap, also after an offline restart', async () => {
    const app = await renderMembers([
      {},
      { user: { ...OTHER_USER, phone: '+33639980102' } },
    ]);
    await app.restartApp({ isOnline: false });

    await pressControl(app, 'Call Karim');

    expect(app.device.links.dialedNumbers).toEqual(['+33639980102']);
  });

  test('without a number gets an explanation instead of a call', async () => {
    const app = await renderFamily();

    await pressControl(app, 'Call Karim');

    expect(
      screen.getByText('Karim hasn’t added a phone number')
    ).toBeOnTheScreen();
  });

  test('is messaged with one tap', async () => {
    const app = await renderFamily();

    await pressControl(app, 'Message Karim');

    const conversationId = buildDirectConversationId(
      OWN_USER_ID,
      OTHER_USER.id
    );
    expect(app.navigationActions).toMatchObject([
      { payload: { name: 'Thread', params: { conversationId } } },
    ]);
  });

  test.each([
    ['Make a parent', 'promoteMember'],
    ['Remove from circle', 'removeMember'],
  ])('has the action "%s" for a parent', async (actionLabel, endpointName) => {
    const app = await renderFamily();

    await confirmMenuAction(app, /^Karim/, actionLabel);

    expect(app.http.listRequests(endpointName)).toMatchObject([
      { pathParams: { circle_id: 'circle-1', user_id: OTHER_USER.id } },
    ]);
  });

  test('cannot be removed by an adult who is not a parent', async () => {
    const app = await renderMembers([{ role: 'adult' }, { user: OTHER_USER }]);

    await pressControl(app, /^Karim/);

    expect(screen.queryByText('Remove from circle')).toBeNull();
  });
});

describe('a child', () => {
  function renderTwoParents(parentId) {
    return renderMembers([
      {},
      { user: OTHER_USER },
      { user: CHILD_USER, role: 'child', parentId },
    ]);
  }

  test.each([
    ['Sign out a lost phone', 'revokeChildSessions', undefined],
    ['Hand over to Karim', 'reassignChild', { parentId: OTHER_USER.id }],
    ['Delete child’s account', 'deleteChild', undefined],
  ])(
    'has the action "%s" for their own parent',
    async (actionLabel, endpointName, body) => {
      const app = await renderTwoParents(OWN_USER_ID);

      await confirmMenuAction(app, /^Yara/, actionLabel);

      expect(app.http.listRequests(endpointName)).toMatchObject([
        { pathParams: { child_id: CHILD_USER.id }, body },
      ]);
    }
  );

  test('gets a code for a new phone', async () => {
    const app = await renderTwoParents(OWN_USER_ID);
    const joinCode = { code: 'ABCD2345', expiresAt: buildTimestamp(60) };
    app.http.seedResponses({ issueChildDeviceCode: joinCode });

    await confirmMenuAction(app, /^Yara/, 'Get a code for a new phone');

    expect(app.navigationActions).toMatchObject([
      { payload: { name: 'ChildCode', params: { joinCode } } },
    ]);
  });

  test('can be signed out, but not deleted, by another parent', async () => {
    const app = await renderTwoParents(OTHER_USER.id);

    await pressControl(app, /^Yara/);

    expect(screen.getByText('Sign out a lost phone')).toBeOnTheScreen();
    expect(screen.queryByText('Delete child’s account')).toBeNull();
  });

  test('sees no control that manages the circle', async () => {
    await renderMembers([{ role: 'child' }, { user: OTHER_USER }], {
      profile: buildProfile({ role: 'child' }),
    });

    const name = /^(Invite|Add child|Approvals|Options|Karim|Mansour)/;
    expect(screen.queryByRole('button', { name })).toBeNull();
  });
});

describe('the circle', () => {
  async function createCircle(app) {
    await pressControl(app, 'Create a circle');
    await typeText(app, 'Circle name', ' Cousins ');
    await pressControl(app, 'Create');
  }

  test('is created under the typed name', async () => {
    const app = await renderFamily({ listCircles: [] });

    await createCircle(app);

    expect(app.http.listRequests('createCircle')).toMatchObject([
      { body: { name: 'Cousins' } },
    ]);
  });

  test('asks for notifications once it is created', async () => {
    const app = await renderFamily(
      { listCircles: [] },
      { device: { permissions: { notifications: 'requestable' } } }
    );

    await createCircle(app);

    expect(screen.getByText('Turn on notifications?')).toBeOnTheScreen();
  });

  test('asks for notifications once a request to join it is sent', async () => {
    const app = await renderScreen(EnterCodeScreen, {
      params: { code: 'ABCD2345' },
      responses: { redeemInviteCode: { outcome: 'circle_join_requested' } },
      device: { permissions: { notifications: 'requestable' } },
    });

    await pressControl(app, 'Send request');

    expect(screen.getByText('Turn on notifications?')).toBeOnTheScreen();
  });

  test('is selected by the id in a link', async () => {
    const listCircles = [
      buildCircle(),
      buildCircle({ id: 'circle-2', name: 'Cousins' }),
    ];

    await renderFamily({ listCircles }, { params: { circleId: 'circle-2' } });

    expect(screen.getByLabelText('Cousins, switch circle')).toBeOnTheScreen();
  });

  test('is renamed by a parent', async () => {
    const app = await renderFamily();
    await pressControl(app, 'Options for Mansour family');
    await pressControl(app, 'Rename circle');
    await typeText(app, 'Circle name', 'Home');

    await pressControl(app, 'Save');

    expect(app.http.listRequests('renameCircle')).toMatchObject([
      { body: { name: 'Home' } },
    ]);
  });

  test('gives the reason why a parent cannot leave', async () => {
    const app = await renderFamily();
    app.http.refuseRequests('removeMember', 409, 'children_remain');

    await confirmMenuAction(app, 'Options for Mansour family', 'Leave circle');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /hand each child’s account to another parent/
    );
  });

  test('stays switched after a restart', async () => {
    const app = await renderFamily({
      listCircles: [
        buildCircle(),
        buildCircle({ id: 'circle-2', name: 'Cousins' }),
      ],
    });
    await pressControl(app, 'Mansour family, switch circle');
    await pressControl(app, /^Cousins/, 'radio');

    await app.restartApp();

    expect(screen.getByLabelText('Cousins, switch circle')).toBeOnTheScreen();
  });

  test('counts a new request on Approvals', async () => {
    const app = await renderFamily();
    app.http.seedResponses({ listApprovals: [buildApproval()] });

    await app.sendEvents({
      type: 'resource.changed',
      resources: ['approvals'],
    });

    expect(screen.getByLabelText('Approvals, 1 waiting')).toBeOnTheScreen();
  });
});

describe('the phone number suggestion', () => {
  async function renderSuggestion() {
    const app = await renderFamily();
    if (Platform.OS === 'android') {
      // Answers "Stay reachable for SOS", which comes first.
      await pressControl(app, 'Not now');
    }
    return app;
  }

  test('disappears once a number is saved', async () => {
    const app = await renderSuggestion();
    const profile = buildProfile({ phone: '+33639980101' });
    app.http.seedResponses({ updateProfile: profile, getProfile: profile });
    await pressControl(app, 'Add your number');
    await typeText(app, 'Phone number', '06 39 98 01 01');

    await pressControl(app, 'Save');

    expect(screen.queryByText('Add your number')).toBeNull();
  });

  test('stays skipped after a restart', async () => {
    const app = await renderSuggestion();
    await pressControl(app, 'Add your number');
    await pressControl(app, 'Skip');

    await app.restartApp();

    expect(screen.queryByText('Add your number')).toBeNull();
  });
});
