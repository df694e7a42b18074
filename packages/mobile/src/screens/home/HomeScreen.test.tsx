import { screen } from '@testing-library/react-native';
import { buildCircle } from '../../../dev/factories/circles';
import {
  buildOuting,
  buildParticipant,
  DEFAULT_DESTINATION,
} from '../../../dev/factories/outings';
import {
  buildOwnTripShare,
  buildTripSummary,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OTHER_USER } from '../../../dev/factories/users';
import { buildRefusal } from '../../../dev/servers/FakeHttpServer';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { HomeScreen } from './HomeScreen';

function renderHome(responses = {}, device = {}) {
  return renderScreen(HomeScreen, { responses, device });
}

test.each([
  ['Create', 'NewOuting'],
  ['SOS', 'Sos'],
  ['Settings', 'AccountSettings'],
  ['Heading home', 'SavedDestination'],
])('on a new account, %s opens %s', async (buttonName, routeName) => {
  const app = await renderHome();

  await pressControl(app, buttonName);

  expect(app.navigationActions).toMatchObject([
    { payload: { name: routeName } },
  ]);
});

describe('the outings', () => {
  test('are listed with the active one first and the ended one last', async () => {
    const listOutings = ['ended', 'planned', 'active'].map(state =>
      buildOuting({ id: state, title: `Title ${state}`, state })
    );

    await renderHome({ listOutings });

    expect(
      screen.getAllByText(/^Title/).map(({ props }) => props.children)
    ).toEqual(['Title active', 'Title planned', 'Title ended']);
  });

  test('name the organiser of an unanswered invitation', async () => {
    const outing = buildOuting({
      organiser: OTHER_USER,
      participants: [buildParticipant({ status: 'invited' })],
    });

    await renderHome({ listOutings: [outing] });

    expect(screen.getByRole('button', { name: /Picnic/ })).toHaveTextContent(
      /Karim/
    );
  });

  test('open after an offline restart', async () => {
    const app = await renderHome({ listOutings: [buildOuting()] });
    await app.restartApp({ isOnline: false });

    await pressControl(app, /Picnic/);

    expect(app.navigationActions).toMatchObject([
      { payload: { name: 'Outing', params: { outingId: 'outing-1' } } },
    ]);
  });

  test('load on Try again after a failure', async () => {
    const app = await renderHome({
      listOutings: () => buildRefusal(400, 'bad_request'),
    });
    app.http.seedResponses({ listOutings: [buildOuting()] });

    await pressControl(app, 'Try again');

    expect(screen.getByText('Picnic')).toBeOnTheScreen();
  });
});

describe('a user who shares', () => {
  test('has a row with the destination and the estimate', async () => {
    const trip = buildTripSummary({
      etaSeconds: 600,
      etaUpdatedAt: buildTimestamp(),
    });

    await renderHome({ listVisibleShares: [buildVisibleShare({ trip })] });

    expect(screen.getByRole('listitem', { name: /Karim/ })).toHaveTextContent(
      /Lake Park.*10 min/
    );
  });

  test('has one marker for a trip and an SOS', async () => {
    await renderHome({
      listVisibleShares: [
        buildVisibleShare({ trip: buildTripSummary() }),
        buildVisibleShare({ id: 'share-sos' }),
      ],
    });

    expect(screen.getAllByLabelText('Location of Karim')).toHaveLength(1);
  });
});

test('Heading home names its viewers, and one tap starts the GPS', async () => {
  const destination = {
    ...DEFAULT_DESTINATION,
    name: 'Mill Street',
    travelMode: 'walk',
    audience: [OTHER_USER.id],
  };
  const app = await renderHome({
    getSavedDestination: { destination },
    listCircles: [buildCircle()],
  });
  const share = buildOwnTripShare();
  app.http.seedResponses({ startHomeTrip: share, listOwnShares: [share] });

  await pressControl(app, /Tell Karim/);

  expect(app.device.geolocation.isWatching).toBe(true);
});
