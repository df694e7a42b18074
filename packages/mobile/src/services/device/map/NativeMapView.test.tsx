import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const point = { lat: 51.5, lng: -3 };
const coordinate = { latitude: 51.5, longitude: -3 };
const region = { ...coordinate, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const defaultProps = {
  camera: { type: 'fit', points: [point, { lat: 52, lng: -4 }] },
  topInset: 50,
  bottomInset: 200,
  colorScheme: 'light',
  accessibilityLabel: 'Map',
  onPress: jest.fn(),
  onLoadFailure: jest.fn(),
};

const fitToCoordinates = jest
  .spyOn(MapView.prototype, 'fitToCoordinates')
  .mockReturnValue();
const animateCamera = jest
  .spyOn(MapView.prototype, 'animateCamera')
  .mockReturnValue();
const takeSnapshot = jest.spyOn(MapView.prototype, 'takeSnapshot');

jest.useFakeTimers();

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function emitMapEvent(name: string, nativeEvent = {}) {
  fireEvent(screen.getByLabelText('Map'), name, { nativeEvent });
}

async function renderReadyMap(props = {}) {
  render(<NativeMapView {...defaultProps} {...props} />);
  emitMapEvent('layout', { layout: { height: 640 } });
  emitMapEvent('mapReady');
  emitMapEvent('regionChangeComplete', { region });
  await advanceTime(100);
}

async function updateMap(props = {}) {
  screen.rerender(<NativeMapView {...defaultProps} {...props} />);
  await advanceTime(100);
}

beforeEach(() => {
  jest.clearAllMocks();
  useReducedMotion.mockReturnValue(false);
  takeSnapshot.mockRejectedValue({ code: 'snapshotterError' });
});

describe('camera', () => {
  test('jumps to new bounds when motion is reduced', async () => {
    useReducedMotion.mockReturnValue(true);
    await renderReadyMap();

    await updateMap({ camera: { type: 'fit', points: [point] } });

    expect(fitToCoordinates.mock.lastCall[1].animated).toBe(false);
  });

  test('waits until the map has a size', async () => {
    render(<NativeMapView {...defaultProps} />);

    emitMapEvent('mapReady');
    await advanceTime(100);

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('fits the bounds of all points', async () => {
    await renderReadyMap();

    expect(fitToCoordinates.mock.lastCall[0]).toEqual([
      { latitude: 51.5, longitude: -4 },
      { latitude: 52, longitude: -3 },
    ]);
  });

  test('shows a single point at street scale', async () => {
    await renderReadyMap({ camera: { type: 'fit', points: [point] } });

    const [[southWest, northEast]] = fitToCoordinates.mock.lastCall;
    expect(northEast.latitude - southWest.latitude).toBeCloseTo(0.005, 4);
  });

  test('ignores an empty list of points', async () => {
    await renderReadyMap({ camera: { type: 'fit', points: [] } });

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('follows a point with its heading', async () => {
    await renderReadyMap({ camera: { type: 'follow', point, heading: 90 } });

    expect(animateCamera.mock.lastCall[0]).toMatchObject({
      center: coordinate,
      heading: 90,
    });
  });

  test('is not applied again by an unrelated render', async () => {
    await renderReadyMap();

    await updateMap({ onLoadFailure: jest.fn() });

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test('is applied again when an inset changes', async () => {
    await renderReadyMap();

    await updateMap({ bottomInset: 300 });

    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  test('keeps a visible area when the insets cover the map', async () => {
    await renderReadyMap({ topInset: 100, bottomInset: 600 });

    expect(screen.getByLabelText('Map').props.mapPadding).toMatchObject({
      top: 100,
      bottom: 420,
    });
  });
});

describe('onPress', () => {
  test('reports the pressed point', async () => {
    await renderReadyMap();

    emitMapEvent('press', { coordinate });

    expect(defaultProps.onPress).toHaveBeenCalledWith(point);
  });

  test('ignores a press on a marker', async () => {
    await renderReadyMap();

    emitMapEvent('press', { coordinate, action: 'marker-press' });

    expect(defaultProps.onPress).not.toHaveBeenCalled();
  });
});

describe('onLoadFailure', () => {
  test('is called when no tiles load in 15 seconds', async () => {
    await renderReadyMap();

    await advanceTime(15_000);

    expect(defaultProps.onLoadFailure).toHaveBeenCalledTimes(1);
  });

  test('is not called when the tiles load', async () => {
    await renderReadyMap();

    if (Platform.OS === 'android') {
      emitMapEvent('mapLoaded');
    } else {
      takeSnapshot.mockResolvedValue('image');
    }
    await advanceTime(15_000);

    expect(defaultProps.onLoadFailure).not.toHaveBeenCalled();
  });

  test('is not called while the camera keeps moving', async () => {
    await renderReadyMap();

    for (const heading of [10, 20, 30]) {
      await updateMap({ camera: { type: 'follow', point, heading } });
      await advanceTime(10_000);
    }

    expect(defaultProps.onLoadFailure).not.toHaveBeenCalled();
  });
});
