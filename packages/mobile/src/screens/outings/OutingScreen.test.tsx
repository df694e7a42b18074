import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildOuting,
  buildParticipant,
  buildSharingParticipant,
} from '../../../dev/factories/outings';
import {
  buildOwnTripShare,
  buildPosition,
  buildTripSummary,
  buildVisibleShare,
} from '../../../dev/factories/shares';
import { buildTimestamp } from '../../../dev/factories/timestamps';
import { OTHER_USER } from '../../../dev/factories/users';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import * as avatarModule from '../../components/common/Avatar';
import * as mapCanvasModule from '../../components/map/MapCanvas';
import { lightPalette } from '../../theme/palettes';
import { OutingScreen } from './OutingScreen';

function renderOuting(
  outingOverrides = {},
  { responses = {}, device = {} } = {}
) {
  const outing = buildOuting(outingOverrides);
  return renderScreen(OutingScreen, {
    params: { outingId: outing.id },
    device,
    responses: { listOutings: [outing], ...responses },
  });
}

function renderOutingWithTrip() {
  return renderOuting(
    {
      participants: [
        buildParticipant(),
        buildSharingParticipant({ user: OTHER_USER }),
      ],
    },
    {
      responses: {
        listVisibleShares: [buildVisibleShare({ trip: buildTripSummary() })],
      },
    }
  );
}

afterEach(() => jest.restoreAllMocks());

test('an eta event replaces the estimate', async () => {
  const app = await renderOutingWithTrip();

  await app.sendEvents({
    type: 'eta',
    outingId: 'outing-1',
    userId: OTHER_USER.id,
    etaSeconds: 240,
    etaUpdatedAt: buildTimestamp(),
  });

  expect(screen.getByRole('listitem', { name: /Karim/ })).toHaveTextContent(
    /4 min/
  );
});

test('an estimate older than 3 minutes is grey and says when it was last seen', async () => {
  const app = await renderOutingWithTrip();

  await app.advanceTime(240_000);

  expect(screen.getByText(/Last seen 4 min ago/)).toBeOnTheScreen();
  expect(screen.getByText('10 min')).toHaveStyle({
    color: lightPalette.secondaryText,
  });
});

test.each([10, -10])(
  'a fresh estimate is shown unchanged when the clocks differ by %i minutes',
  async offsetMinutes => {
    const participant = buildSharingParticipant({
      etaUpdatedAt: buildTimestamp(offsetMinutes),
    });
    const app = await renderOuting({ participants: [participant] });
    app.socket.clockOffsetMs = offsetMinutes * 60_000;

    await app.restartApp();

    expect(screen.getByRole('listitem', { name: /You/ })).toHaveTextContent(
      /On the way10 min/
    );
  }
);

test('a position event re-renders its marker, and neither the map nor a row', async () => {
  const renderAvatar = jest.spyOn(avatarModule, 'Avatar');
  const renderMap = jest.spyOn(mapCanvasModule, 'MapCanvas');
  const app = await renderOutingWithTrip();
  jest.clearAllMocks();

  await app.sendEvents({
    type: 'position',
    position: buildPosition({ lng: 10.0005, at: buildTimestamp(0.1) }),
  });

  expect(renderAvatar).toHaveBeenCalledTimes(1);
  expect(renderMap).not.toHaveBeenCalled();
});

test('Start my trip is prefilled with the window and the invitees', async () => {
  const app = await renderOuting(
    { shareMode: 'h1' },
    { responses: { startTrip: buildOwnTripShare() } }
  );

  await pressControl(app, 'Start my trip');
  await pressControl(app, 'Start sharing');

  expect(app.http.listRequests('startTrip')).toMatchObject([
    { body: { shareMode: 'h1', audience: [OTHER_USER.id] } },
  ]);
});

test('an invitee can be left out of the audience', async () => {
  const app = await renderOuting(
    {},
    { responses: { startTrip: buildOwnTripShare() } }
  );
  await pressControl(app, 'Start my trip');

  await pressControl(app, 'Karim', 'checkbox');
  await pressControl(app, 'Start sharing');

  expect(app.http.listRequests('startTrip')[0].body.audience).toEqual([]);
});

test('Start my trip gives the reason before the system asks for location', async () => {
  const app = await renderOuting(
    {},
    { device: { permissions: { location: 'requestable' } } }
  );

  await pressControl(app, 'Start my trip');

  expect(screen.getByText('Use your location?')).toBeOnTheScreen();
  expect(app.device.permissions.promptedNames).toEqual([]);
});

test('a refused answer shows its reason', async () => {
  const app = await renderOuting({
    participants: [buildParticipant({ status: 'invited' })],
  });
  app.http.refuseRequests('answerInvitation', 409, 'outing_ended');

  await pressControl(app, 'Accept');

  expect(screen.getByRole('alert')).toHaveTextContent('This outing has ended.');
});

test('only the organiser can end the outing', async () => {
  const app = await renderOuting({ organiserId: OTHER_USER.id });

  await pressControl(app, 'More options');

  expect(
    screen.getByRole('button', { name: 'Leave outing' })
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'End outing' })).toBeNull();
});

test('a trip cannot start more than 12 hours ahead', async () => {
  await renderOuting({ opensAt: buildTimestamp(60) });

  expect(screen.getByText(/You can start your trip from/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start my trip' })).toBeNull();
});

test('a map that fails to load gives way to the list of its markers', async () => {
  const app = await renderOutingWithTrip();

  await app.runAndWait(() =>
    fireEvent(screen.getByTestId('map'), 'loadFailure')
  );

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByText('Location of Karim')).toBeVisible();
});

test('a refusal that Android reports as requestable is explained after a restart', async () => {
  const app = await renderOuting(
    {},
    { device: { permissions: { location: 'requestable' } } }
  );
  app.device.permissions.promptAnswer = 'requestable';
  await pressControl(app, 'Start my trip');
  await pressControl(app, 'Continue');

  await app.restartApp();

  expect(screen.getByText(/Location is off for Sawa/)).toBeVisible();
});
