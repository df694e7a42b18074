import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { geolocation } from './geolocation';

const { RNFusedLocation } = NativeModules;

function buildPosition(overrides = {}) {
  return {
    coords: {
      latitude: 51.5,
      longitude: -3,
      accuracy: 8,
      speed: 12,
      heading: 90,
      ...overrides,
    },
    timestamp: 1_700_000_000_000.4,
  };
}

beforeEach(() => jest.clearAllMocks());

describe('watchLocation', () => {
  const onFix = jest.fn();
  const onFailure = jest.fn();
  let stopWatching;

  beforeEach(() => {
    stopWatching = geolocation.watchLocation(onFix, onFailure);
  });
  afterEach(() => stopWatching());

  test('converts a position to a fix', () => {
    DeviceEventEmitter.emit('geolocationDidChange', buildPosition());

    expect(onFix).toHaveBeenCalledWith({
      lat: 51.5,
      lng: -3,
      accuracyM: 8,
      speedMps: 12,
      heading: 90,
      timestampMs: 1_700_000_000_000,
    });
  });

  test('requests a fix every second, without a distance filter', () => {
    expect(RNFusedLocation.startObserving).toHaveBeenCalledWith(
      expect.objectContaining({ distanceFilter: 0, interval: 1000 })
    );
  });

  test.each([
    [
      { speed: -1, heading: -1 },
      { speedMps: null, heading: null },
    ],
    [
      { speed: 0, heading: 0 },
      { speedMps: 0, heading: null },
    ],
  ])('converts %j to %j', (coords, expected) => {
    DeviceEventEmitter.emit('geolocationDidChange', buildPosition(coords));

    expect(onFix).toHaveBeenCalledWith(expect.objectContaining(expected));
  });

  test('drops a position with a negative accuracy', () => {
    DeviceEventEmitter.emit(
      'geolocationDidChange',
      buildPosition({ accuracy: -1 })
    );

    expect(onFix).not.toHaveBeenCalled();
  });

  test.each([
    [1, 'permissionDenied'],
    [2, 'unavailable'],
  ])('reports error code %i as %s', (code, expected) => {
    DeviceEventEmitter.emit('geolocationError', { code });

    expect(onFailure).toHaveBeenCalledWith(expected);
  });

  test('unsubscribing turns GPS off', () => {
    stopWatching();

    expect(RNFusedLocation.stopObserving).toHaveBeenCalledTimes(1);
  });
});

describe('readDevicePosition', () => {
  test('resolves to a fix', async () => {
    RNFusedLocation.getCurrentPosition.mockImplementation(
      (_options, onSuccess) => onSuccess(buildPosition())
    );

    expect(await geolocation.readDevicePosition()).toMatchObject({ lat: 51.5 });
  });

  test('resolves to null after a timeout', async () => {
    RNFusedLocation.getCurrentPosition.mockImplementation(
      (_options, _onSuccess, onError) => onError({ code: 3 })
    );

    expect(await geolocation.readDevicePosition()).toBeNull();
  });
});

describe("Android's dialog that turns location on", () => {
  function isDialogAllowedForNewWatcher() {
    const stopWatching = geolocation.watchLocation(jest.fn(), jest.fn());
    stopWatching();
    const [options] = RNFusedLocation.startObserving.mock.lastCall;
    return options.showLocationDialog ?? true;
  }

  beforeAll(() => jest.useFakeTimers());

  beforeEach(() => {
    AppState.currentState = 'active';
    jest.advanceTimersByTime(120_000);
  });

  test('is allowed when a trip starts', () => {
    expect(isDialogAllowedForNewWatcher()).toBe(true);
  });

  test('is not repeated when the watcher that it paused resumes', () => {
    isDialogAllowedForNewWatcher();

    expect(isDialogAllowedForNewWatcher()).toBe(false);
  });

  test('is not allowed in the background', () => {
    AppState.currentState = 'background';

    expect(isDialogAllowedForNewWatcher()).toBe(false);
  });
});
