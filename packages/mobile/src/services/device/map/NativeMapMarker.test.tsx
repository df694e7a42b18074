import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { Marker } from 'react-native-maps';
import { NativeMapMarker } from './NativeMapMarker';

const redraw = jest.spyOn(Marker.prototype, 'redraw').mockReturnValue();

jest.useFakeTimers();

function buildMarker(text: string) {
  return (
    <NativeMapMarker point={{ lat: 51.5, lng: -3 }} accessibilityLabel="Sam">
      <Text>{text}</Text>
    </NativeMapMarker>
  );
}

test('centres its view on the point', () => {
  render(buildMarker('5 min'));

  expect(screen.root.props).toMatchObject({
    coordinate: { latitude: 51.5, longitude: -3 },
    anchor: { x: 0.5, y: 0.5 },
  });
});

test('redraws changed content on Android only', () => {
  render(buildMarker('5 min'));
  jest.runAllTimers();
  redraw.mockClear();

  screen.rerender(buildMarker('4 min'));
  jest.advanceTimersByTime(100);

  expect(redraw).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test('an animated marker is halfway to its new point after half a second', () => {
  const { props } = buildMarker('5 min');
  render(<NativeMapMarker {...props} isAnimated />);

  screen.rerender(
    <NativeMapMarker {...props} isAnimated point={{ lat: 52, lng: -3 }} />
  );
  act(() => jest.advanceTimersByTime(500));

  expect(screen.root.props.coordinate.latitude).toBe(51.75);
});
