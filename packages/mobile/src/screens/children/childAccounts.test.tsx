import { screen } from '@testing-library/react-native';

import { buildApproval, CHILD_USER } from '../../../dev/factories/circles';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { buildProfile, OTHER_USER } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { typeText } from '../../../dev/testing/typeText';
import { selectSessionPhase } from '../../store/session/sessionSelectors';
import { ApprovalsScreen } from '../approvals/ApprovalsScreen';
import { ChildSignInScreen } from '../auth/ChildSignInScreen';
import { PendingApprovalScreen } from '../auth/PendingApprovalScreen';
import { AddChildScreen } from './AddChildScreen';
import { ChildCodeScreen } from './ChildCodeScreen';

function buildJoinCode() {
  return { code: 'ABCD2345', expiresAt: buildTimestamp(24 * 60) };
}

function buildPendingProfile() {
  return buildProfile({ role: 'child', status: 'pending_approval' });
}

describe('Add child', () => {
  async function submitChild(birthYearText) {
    const app = await renderScreen(AddChildScreen, {
      params: { circleId: 'circle-1' },
      responses: { issueChildCode: buildJoinCode() },
    });
    await typeText(app, 'Child’s name', 'Yara');
    await typeText(app, 'Birth year', birthYearText);
    await pressControl(app, 'Get join code');
    return app;
  }

  test.each(['2016', ' 2016 ', '٢٠١٦', '۲۰۱۶'])(
    'sends "%s" as the year 2016',
    async birthYearText => {
      const app = await submitChild(birthYearText);

      expect(app.http.listRequests('issueChildCode')).toMatchObject([
        { body: { circleId: 'circle-1', childName: 'Yara', birthYear: 2016 } },
      ]);
    }
  );

  test.each(['', '12', '1990', '2016.5'])(
    'refuses the year "%s" beside the field',
    async birthYearText => {
      await submitChild(birthYearText);

      expect(screen.getByRole('alert')).toHaveTextContent(
        /^Enter a year from \d{4} to \d{4}/
      );
    }
  );
});

describe('the code screen', () => {
  function renderCode(...listApprovals) {
    return renderScreen(ChildCodeScreen, {
      params: {
        childName: 'Yara',
        joinCode: buildJoinCode(),
        approvalKind: 'child_account',
      },
      responses: { listApprovals },
    });
  }

  test('offers the approval once the child has signed in', async () => {
    const app = await renderCode();
    app.http.seedResponses({ listApprovals: [buildApproval()] });

    await app.sendEvents({
      type: 'resource.changed',
      resources: ['approvals'],
    });

    expect(screen.getByRole('button', { name: 'Approve' })).toBeOnTheScreen();
  });

  test('shows the code while a request from an earlier code waits', async () => {
    await renderCode(buildApproval({ createdAt: buildTimestamp(-10) }));

    expect(screen.getByText('ABCD-2345')).toBeOnTheScreen();
  });
});

describe('the child’s phone', () => {
  async function submitCode(app) {
    await typeText(app, '8-character code', 'abcd-2345');
    await pressControl(app, 'Continue');
  }

  test('waits for approval after signing in', async () => {
    const signInWithChildCode = {
      token: 'child-token',
      profile: buildPendingProfile(),
    };
    const app = await renderScreen(ChildSignInScreen, {
      profile: null,
      responses: { signInWithChildCode },
    });

    await submitCode(app);

    expect(selectSessionPhase(app.store.getState())).toBe('pendingApproval');
  });

  test('says to ask a parent when the code is refused', async () => {
    const app = await renderScreen(ChildSignInScreen, { profile: null });
    app.http.refuseRequests('signInWithChildCode', 400, 'invalid_code');

    await submitCode(app);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /ask your parent for a new one/
    );
  });

  test('requests only the profile while it waits', async () => {
    const app = await renderScreen(PendingApprovalScreen, {
      profile: buildPendingProfile(),
    });

    expect(
      new Set(app.http.requests.map(request => request.endpointName))
    ).toEqual(new Set(['getProfile']));
  });

  test('advances on reconnection when it was approved while offline', async () => {
    const app = await renderScreen(PendingApprovalScreen, {
      profile: buildPendingProfile(),
    });
    await app.setOnline(false);
    app.http.seedResponses({ getProfile: buildProfile({ role: 'child' }) });

    await app.setOnline(true);

    expect(selectSessionPhase(app.store.getState())).toBe('active');
  });
});

describe('Approvals', () => {
  const outing = {
    title: 'Picnic',
    destName: 'Riverside Park',
    startAt: '2027-01-09T12:00:00Z',
    participants: [OTHER_USER],
  };

  function renderApproval(fields) {
    return renderScreen(ApprovalsScreen, {
      responses: { listApprovals: [buildApproval(fields)] },
    });
  }

  test.each([
    [
      'Yara is ready to join',
      'Moto G',
      { kind: 'child_account', deviceName: 'Moto G' },
    ],
    [
      'Yara has a new phone',
      'Moto G',
      { kind: 'child_device', deviceName: 'Moto G' },
    ],
    [
      'Karim wants to join',
      'Mansour family',
      { kind: 'circle_join', user: OTHER_USER },
    ],
    [
      'New contact for Yara',
      'Karim',
      { kind: 'contact', otherUser: OTHER_USER },
    ],
    [
      'Yara is invited to an outing',
      'Karim',
      { kind: 'outing', otherUser: CHILD_USER, outing },
    ],
    [
      'Karim is invited to an outing with Yara',
      'Riverside Park',
      { kind: 'outing', otherUser: OTHER_USER, outing },
    ],
  ])(
    'shows "%s" with the detail "%s"',
    async (expectedTitle, expectedDetail, fields) => {
      await renderApproval(fields);

      expect(
        screen.getByRole('heading', { name: expectedTitle })
      ).toBeOnTheScreen();
      expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
    }
  );

  test.each([
    ['Approve', true],
    ['Decline', false],
  ])('%s sends isApproved %s', async (label, isApproved) => {
    const app = await renderApproval();

    await pressControl(app, label);

    expect(app.http.listRequests('decideApproval')).toMatchObject([
      { path: '/approvals/approval-1', body: { isApproved } },
    ]);
  });

  test('shows a refusal in the card', async () => {
    const app = await renderApproval({ kind: 'circle_join', user: OTHER_USER });
    app.http.refuseRequests('decideApproval', 409, 'circle_join_refused');

    await pressControl(app, 'Approve');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This person can’t join the circle.'
    );
  });
});
