import { screen } from '@testing-library/react-native';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OTHER_USER } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ContactsScreen } from './ContactsScreen';

function renderContacts(contacts = {}, responses = {}) {
  const listContacts = {
    accepted: [],
    requested: [],
    blocked: [],
    ...contacts,
  };
  return renderScreen(ContactsScreen, {
    responses: { listContacts, ...responses },
  });
}

test('Add a contact shares the link of a new code', async () => {
  const app = await renderContacts(
    {},
    { issueInviteCode: { code: 'ABCD2345', expiresAt: buildTimestamp(60) } }
  );

  await pressControl(app, 'Add a contact');
  await pressControl(app, 'Share code');

  expect(app.device.shareSheet.sharedTexts[0]).toContain(
    '\nsawa://invite/ABCD2345\n'
  );
});

test('a contact is removed only after a confirmation', async () => {
  const app = await renderContacts({ accepted: [OTHER_USER] });
  await pressControl(app, 'Options for Karim');

  await pressControl(app, 'Remove contact');
  expect(app.http.listRequests('removeContact')).toHaveLength(0);
  await pressControl(app, 'Remove contact');

  expect(app.http.listRequests('removeContact')).toHaveLength(1);
});

test('blocking a circle member offers to leave the circle in the same step', async () => {
  const listCircles = [
    {
      id: 'circle-1',
      name: 'Family',
      members: [{ user: OTHER_USER, role: 'parent' }],
    },
  ];
  const app = await renderContacts({ accepted: [OTHER_USER] }, { listCircles });
  await pressControl(app, 'Options for Karim');

  await pressControl(app, 'Block');
  await pressControl(app, 'Leave circle and block');

  expect(app.http.listRequests('blockUser')).toMatchObject([
    { body: { leaveSharedCircles: true } },
  ]);
});

test('the contacts open offline after a restart', async () => {
  const app = await renderContacts({ accepted: [OTHER_USER] });

  await app.restartApp({ isOnline: false });

  expect(screen.getByText('Karim')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});
