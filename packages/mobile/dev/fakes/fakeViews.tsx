// The map and the date-time picker as plain views. A test finds one by its
// testID and calls its callbacks with fireEvent: fireEvent(map, 'press', point).

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type {
  MapComponents,
  MapMarkerProps,
  MapViewProps,
} from '../../src/services/device/mapTypes';
import type { DateTimePickerProps } from '../../src/services/device/types';

function FakeMapView(props: MapViewProps): ReactElement {
  return <View testID="map" {...props} />;
}

function FakeMapMarker(props: MapMarkerProps): ReactElement {
  return <View testID="map-marker" accessible {...props} />;
}

function FakeMapPolyline(props: object): ReactElement {
  return <View testID="map-polyline" {...props} />;
}

export const fakeMap: MapComponents = {
  View: FakeMapView,
  Marker: FakeMapMarker,
  Polyline: FakeMapPolyline,
};

export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" {...props} />;
}
