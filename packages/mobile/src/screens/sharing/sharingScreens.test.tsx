// Who can see me, Heading home, Leave by and the status rows, in one file to render the app once.

import { screen } from '@testing-library/react-native';

import { buildCircle } from '../../../dev/factories/circles';
import { DEFAULT_POINT } from '../../../dev/factories/locations';
import { buildOuting } from '../../../dev/factories/outings';
import {
  buildEndedShare,
  buildOwnShare,
  buildOwnTripShare,
  buildTripSummary,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { OTHER_USER } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { FamilyScreen } from '../circles/FamilyScreen';
import { SavedDestinationScreen } from '../destinations/SavedDestinationScreen';
import { HomeScreen } from '../home/HomeScreen';
import { OutingScreen } from '../outings/OutingScreen';
import { ActiveSharesScreen } from './ActiveSharesScreen';

const ALL_RETRIES_MS = 10_000;

function listOpenedScreens(app) {
  return app.navigationActions.map(({ payload }) => payload.name);
}

describe('ActiveSharesScreen', () => {
  function renderShares(...shares) {
    return renderScreen(ActiveSharesScreen, {
      responses: { listOwnShares: shares, listOutings: [buildOuting()] },
    });
  }

  function buildCinemaShare() {
    const trip = buildTripSummary({ outingId: 'outing-2', title: 'Cinema' });
    return buildOwnShare({ id: 'share-cinema', outingId: trip.outingId, trip });
  }

  function listStoppedShareIds(app) {
    return app.store.getState().sharing.stops.map(({ shareId }) => shareId);
  }

  test('stopping one share leaves the other open', async () => {
    const app = await renderShares(buildOwnTripShare(), buildCinemaShare());

    await pressControl(app, 'Stop sharing for Cinema');

    expect(listStoppedShareIds(app)).toEqual(['share-cinema']);
  });

  test('stopping all shares leaves that of an SOS open', async () => {
    const app = await renderShares(buildOwnShare(), buildCinemaShare());

    await pressControl(app, 'Stop all except the SOS');

    expect(listStoppedShareIds(app)).toEqual(['share-cinema']);
  });

  test('the share of an SOS opens the SOS screen', async () => {
    const app = await renderShares(buildOwnShare());

    await pressControl(app, /SOS/);

    expect(listOpenedScreens(app)).toEqual(['Sos']);
  });

  test('an offline stop says that the last position may stay visible', async () => {
    const app = await renderShares(buildOwnTripShare());
    await app.setOnline(false);

    await pressControl(app, 'Stop sharing');

    expect(
      screen.getByText(/may still see your last position/)
    ).toBeOnTheScreen();
  });

  test('a viewer can be removed offline', async () => {
    const app = await renderShares(buildOwnTripShare());
    await app.setOnline(false);
    await pressControl(app, /1 person sees you/);
    await pressControl(app, 'Karim', 'checkbox');

    await pressControl(app, 'Save');

    expect(
      screen.getByText('Sharing your arrival time only')
    ).toBeOnTheScreen();
  });

  test('a share that lasts until arrival offers no extension', async () => {
    await renderShares(buildOwnTripShare({ shareMode: 'trip' }));

    expect(screen.getByText('Until you arrive')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add 15 min' })).toBeNull();
  });
});

describe('SavedDestination', () => {
  function renderWithDestination(
    Screen,
    { audience = [OTHER_USER.id], device = {} } = {}
  ) {
    const destination = {
      ...DEFAULT_POINT,
      name: 'Olive Street',
      travelMode: 'walk',
      audience,
    };
    return renderScreen(Screen, {
      device,
      responses: {
        getSavedDestination: { destination },
        listCircles: [buildCircle()],
      },
    });
  }

  test('Heading home opens its form when no viewer remains', async () => {
    const app = await renderWithDestination(HomeScreen, { audience: [] });

    await pressControl(app, /Heading home/);

    expect(listOpenedScreens(app)).toEqual(['SavedDestination']);
  });

  test('Heading home says when the trip could not start', async () => {
    const app = await renderWithDestination(HomeScreen);
    await app.setOnline(false);

    await pressControl(app, /Heading home/);
    await app.advanceTime(ALL_RETRIES_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Sawa/);
  });

  test('no trip starts when the user refuses the location permission', async () => {
    const app = await renderWithDestination(HomeScreen, {
      device: { permissions: { location: 'requestable' } },
    });
    await pressControl(app, /Heading home/);

    await pressControl(app, 'Not now');

    expect(app.http.listRequests('startHomeTrip')).toEqual([]);
  });

  test('Save sends the changed travel mode with the other fields', async () => {
    const app = await renderWithDestination(SavedDestinationScreen);
    await pressControl(app, 'Transit', 'radio');

    await pressControl(app, 'Save');

    expect(app.http.listRequests('saveDestination')[0].body).toEqual({
      ...DEFAULT_POINT,
      name: 'Olive Street',
      travelMode: 'transit',
      audience: [OTHER_USER.id],
    });
  });

  test('a confirmed deletion closes the form', async () => {
    const app = await renderWithDestination(SavedDestinationScreen);
    await pressControl(app, 'Delete saved home');

    await pressControl(app, 'Delete');

    expect(app.http.listRequests('deleteSavedDestination')).toHaveLength(1);
    expect(app.navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
  });

  test('Home does not list a finished home trip', async () => {
    await renderScreen(HomeScreen, {
      responses: {
        listOutings: [buildOuting({ isHomeTrip: true, state: 'ended' })],
      },
    });

    expect(screen.getByText('No outings yet')).toBeOnTheScreen();
  });
});

describe.each([
  ['Home', HomeScreen],
  ['Family', FamilyScreen],
])('SharingStatus on %s', (_name, Screen) => {
  function renderRows(responses) {
    return renderScreen(Screen, {
      responses: { listCircles: [buildCircle()], ...responses },
    });
  }

  test('a rider’s row shows the line and the stops remaining', async () => {
    const share = buildVisibleShare({
      trip: buildTripSummary({ travelMode: 'transit' }),
      transitLine: '7',
      transitStopsRemaining: 3,
    });

    await renderRows({ listVisibleShares: [share] });

    expect(screen.getByText('Line 7 · 3 stops left')).toBeOnTheScreen();
  });

  test('a share that an arrival stopped reads Arrived', async () => {
    await renderRows({
      listEndedShares: [buildEndedShare({ hasArrived: true })],
    });

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  test('an open share hides the same user’s ended one', async () => {
    await renderRows({
      listEndedShares: [buildEndedShare()],
      listVisibleShares: [buildVisibleShare({ trip: buildTripSummary() })],
    });

    expect(screen.getByText('On the way')).toBeOnTheScreen();
    expect(screen.queryByText('Sharing ended')).toBeNull();
  });
});

describe('DepartureReminder', () => {
  function renderMeetup(device = {}) {
    const outing = buildOuting();
    return renderScreen(OutingScreen, {
      params: { outingId: outing.id },
      device,
      responses: {
        listOutings: [outing],
        getTravelTimes: { driveSeconds: 60, walkSeconds: 240 },
      },
    });
  }

  test('its travel mode is preselected in Start my trip', async () => {
    const app = await renderMeetup();
    await pressControl(app, /Leave by 12:09/);
    await pressControl(app, 'Walk', 'radio');
    await pressControl(app, 'Done');

    await pressControl(app, 'Start my trip');

    expect(screen.getByRole('radio', { name: /Walk/ })).toBeChecked();
  });

  test('its sheet warns when Android may delay the notification', async () => {
    const app = await renderMeetup();
    app.device.localNotifications.areExactAlarmsAllowed = false;

    await pressControl(app, /Leave by/);

    expect(screen.getByText(/may come late/)).toBeOnTheScreen();
  });

  test('without a fix, no time is shown', async () => {
    await renderMeetup({ location: null });

    expect(screen.getByText('No departure time')).toBeOnTheScreen();
  });

  test.each([
    ['location', /When to leave/, /needs your location/],
    ['notifications', /Leave by/, /can’t remind you/],
  ])(
    'its sheet explains a denied %s permission',
    async (name, buttonName, expected) => {
      const app = await renderMeetup({ permissions: { [name]: 'denied' } });

      await pressControl(app, buttonName);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    }
  );
});
