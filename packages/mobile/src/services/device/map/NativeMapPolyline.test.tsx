import { render, screen } from '@testing-library/react-native';
import { NativeMapPolyline } from './NativeMapPolyline';

const props = { points: [{ lat: 51.5, lng: -3 }], color: 'blue', width: 5 };

test('draws a solid line through the points', () => {
  render(<NativeMapPolyline {...props} />);

  expect(screen.root.props).toMatchObject({
    coordinates: [{ latitude: 51.5, longitude: -3 }],
    strokeColor: 'blue',
    strokeWidth: 5,
    lineDashPattern: undefined,
  });
});

test('draws a dashed line', () => {
  render(<NativeMapPolyline {...props} isDashed />);

  expect(screen.root.props.lineDashPattern).toHaveLength(2);
});
