import { screen } from '@testing-library/react-native';
import {
  buildItineraryChoices,
  buildTransitShare,
  GRID_POINTS,
} from '../../../dev/factories/itineraries';
import { buildGridPoint } from '../../../dev/factories/locations';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import {
  travelThrough,
  startTripAtFirstStop,
} from '../../../dev/testing/transitRides';
import { TransitTripScreen } from './TransitTripScreen';

const { B, C, D } = GRID_POINTS;

async function renderTrip({ device, responses } = {}) {
  const app = await renderScreen(TransitTripScreen, {
    device,
    responses: { listOwnShares: [buildTransitShare()], ...responses },
  });
  await startTripAtFirstStop(app);
  return app;
}

test('shows the next stop', async () => {
  const app = await renderTrip();

  await travelThrough(app, B);

  expect(screen.getByRole('heading', { name: 'Stop C' })).toBeOnTheScreen();
});

test('shows the stops remaining', async () => {
  const app = await renderTrip();

  await travelThrough(app, B);

  expect(screen.getByText('Bus 1 · 2 stops to Stop D')).toBeOnTheScreen();
});

test('lists every ride in the timeline', async () => {
  await renderTrip();

  expect(screen.getByText('From Stop A · 3 stops')).toBeOnTheScreen();
  expect(screen.getByText('From Stop E · 2 stops')).toBeOnTheScreen();
});

test('warns that there are no stop alerts when notifications are denied', async () => {
  await renderTrip({ device: { permissions: { notifications: 'denied' } } });

  expect(screen.getByText(/you won’t get stop alerts/)).toBeOnTheScreen();
});

test('warns when a delay puts the connection at risk', async () => {
  const app = await renderTrip();

  await travelThrough(app, B, B, B);

  expect(screen.getByText(/may miss your connection/)).toBeOnTheScreen();
});

test('follows a new itinerary after a missed stop', async () => {
  const app = await renderTrip({
    responses: { searchItineraries: () => buildItineraryChoices() },
  });
  await travelThrough(app, B, C, D, buildGridPoint(2400));
  expect(
    screen.getByRole('heading', { name: 'You’ve passed your stop' })
  ).toBeOnTheScreen();

  await pressControl(app, 'New itinerary');
  await pressControl(app, 'Follow this itinerary');

  expect(screen.getByRole('heading', { name: 'Stop A' })).toBeOnTheScreen();
});

test('switches to walking when no itinerary is left', async () => {
  const searchItineraries = buildItineraryChoices({ itineraries: [] });
  const app = await renderTrip({ responses: { searchItineraries } });

  await pressControl(app, 'New itinerary');
  await pressControl(app, 'Walk instead');

  expect(app.http.listRequests('switchToWalking')).toHaveLength(1);
});

test('ends the trip after a confirmation', async () => {
  const app = await renderTrip();

  await pressControl(app, 'End trip');
  await pressControl(app, 'End trip');

  expect(screen.getByText('Your transit trip is over')).toBeOnTheScreen();
});
