import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_DESTINATION } from '../../../dev/factories/outings';
import { buildUserSummary, OTHER_USER } from '../../../dev/factories/users';
import { installBackButton } from '../../../dev/testing/backButton';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { typeText } from '../../../dev/testing/typeText';
import { NewOutingScreen } from './NewOutingScreen';

const PLACE = {
  id: 1,
  name: 'Lake Park',
  address: null,
  category: 'park',
  point: DEFAULT_DESTINATION,
  distanceM: null,
};

async function renderFormWithDestination(responses = {}) {
  const app = await renderScreen(NewOutingScreen, {
    responses: { searchPlaces: [PLACE], ...responses },
  });
  await typeText(app, 'Search for a place', 'lake');
  await pressControl(app, 'Lake Park');
  return app;
}

const listCreations = app =>
  app.http.listRequests('createOuting').map(({ body }) => body);

test('a destination alone makes an outing', async () => {
  const app = await renderFormWithDestination();

  await pressControl(app, 'Create');

  expect(listCreations(app)).toMatchObject([
    { title: 'Lake Park', kind: 'meetup', shareMode: 'trip', inviteeIds: [] },
  ]);
});

test('one chip invites the whole circle', async () => {
  const members = [
    buildUserSummary(),
    OTHER_USER,
    buildUserSummary({ id: 'user-yara' }),
  ].map(user => ({ user, role: 'adult' }));
  const app = await renderFormWithDestination({
    listCircles: [{ id: 'circle-1', name: 'Haddad family', members }],
  });

  await pressControl(app, 'Haddad family', 'checkbox');
  await pressControl(app, 'Invite');

  expect(listCreations(app)[0].inviteeIds).toEqual([
    OTHER_USER.id,
    'user-yara',
  ]);
});

test('the longest custom window is 24 hours', async () => {
  const app = await renderFormWithDestination();
  await pressControl(app, 'Custom', 'radio');
  const slider = screen.getByLabelText('Custom duration');

  fireEvent(slider, 'valueChange', slider.props.maximumValue);
  await pressControl(app, 'Create');

  const [{ startAt, shareUntil }] = listCreations(app);
  expect(Date.parse(shareUntil) - Date.parse(startAt)).toBe(24 * 3_600_000);
});

test('trying again after a lost response reuses the id', async () => {
  const app = await renderFormWithDestination();
  app.http.dropResponses('createOuting');
  await pressControl(app, 'Create');
  await app.advanceTime(5000);

  await pressControl(app, 'Create');

  const creations = listCreations(app);
  expect(creations).toHaveLength(4);
  expect(creations[3].id).toBe(creations[0].id);
});

test('Back returns from the destination picker to the form', async () => {
  const pressBack = installBackButton();
  const app = await renderFormWithDestination();
  await pressControl(app, 'Lake Park');

  await pressBack(app);

  expect(screen.getByRole('button', { name: 'Create' })).toBeVisible();
});
