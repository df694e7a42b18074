import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildItineraryChoices,
  buildTransitShare,
} from '../../../dev/factories/itineraries';
import { buildOuting } from '../../../dev/factories/outings';
import { pressControl } from '../../../dev/testing/pressControl';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { startTripAtFirstStop } from '../../../dev/testing/transitRides';
import { StartTripSheet } from '../sharing/StartTripSheet';

async function renderTransitMode(choices, device) {
  const share = buildTransitShare();
  const { destLat, destLng } = share.trip;
  const outing = buildOuting({ destLat, destLng });
  const app = await renderScreen(
    () => <StartTripSheet outing={outing} onClose={jest.fn()} />,
    {
      device,
      responses: { searchItineraries: choices, startTrip: share },
    }
  );
  await pressControl(app, /^Transit/, 'radio');
  return app;
}

test('starts the trip on the selected itinerary', async () => {
  const choices = buildItineraryChoices();
  const app = await renderTransitMode(choices);

  fireEvent.press(screen.getAllByRole('radio', { name: /1 transfer/ })[1]);
  await pressControl(app, 'Start sharing');

  expect(app.store.getState().transit.trip.legs).toEqual(
    choices.itineraries[1].legs
  );
});

test('opens Transit trip once the trip has started', async () => {
  const choices = buildItineraryChoices();
  const app = await renderTransitMode(choices);

  fireEvent.press(screen.getAllByRole('radio', { name: /1 transfer/ })[1]);
  await pressControl(app, 'Start sharing');

  expect(app.navigationActions).toMatchObject([
    { payload: { name: 'TransitTrip' } },
  ]);
});

test('offers walking when there is no service', async () => {
  const app = await renderTransitMode(
    buildItineraryChoices({ itineraries: [] })
  );
  expect(screen.getByText('No service right now')).toBeOnTheScreen();

  await pressControl(app, 'Walk instead');

  expect(screen.getByRole('radio', { name: /^Walk/ })).toBeChecked();
});

test('cannot start without a position to search from', async () => {
  await renderTransitMode(buildItineraryChoices(), { location: null });

  expect(screen.getByText(/Looking for your location/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start sharing' })).toBeDisabled();
});

test('withdraws the itineraries when they cannot be refreshed', async () => {
  const app = await renderTransitMode(buildItineraryChoices());

  await app.setOnline(false);
  await app.advanceTime(90_000);

  expect(screen.queryByText(/1 transfer/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('keeps the current itinerary when the trip is shared again', async () => {
  const app = await renderTransitMode(buildItineraryChoices());
  await startTripAtFirstStop(app);

  await pressControl(app, 'Start sharing');

  expect(app.store.getState().transit.trip.id).toBe('transit-trip-1');
});
