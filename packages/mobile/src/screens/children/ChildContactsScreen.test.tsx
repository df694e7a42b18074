import { screen } from '@testing-library/react-native';
import { OTHER_USER } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { ChildContactsScreen } from './ChildContactsScreen';

function renderContacts(listChildContacts) {
  return renderScreen(ChildContactsScreen, {
    params: { childId: 'user-yara', childName: 'Yara' },
    responses: { listChildContacts },
  });
}

test('a child without contacts has an empty state', async () => {
  await renderContacts([]);

  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();
});

test('a parent removes a contact after a confirmation', async () => {
  const app = await renderContacts([OTHER_USER]);

  await pressControl(app, 'Remove Karim');
  await pressControl(app, 'Remove contact');

  expect(app.http.listRequests('removeChildContact')).toMatchObject([
    { pathParams: { child_id: 'user-yara', user_id: OTHER_USER.id } },
  ]);
});
