// Builds the real application with the fakes and the browser's views injected.

import { createApplication, type Application } from '../../src/application';
import { selectLocale } from '../../src/store/preferences/preferenceSelectors';
import type { FakeDevice } from '../fakes/fakeDevice';
import type { FakePushService } from '../fakes/FakePushService';
import { PREVIEW_API_URL } from './apiUrl';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { bindBrowserNetwork } from './browserNetwork';
import { browserPhotoPicker } from './browserPhotoPicker';
import { BrowserMapMarker } from './map/BrowserMapMarker';
import { BrowserMapPolyline } from './map/BrowserMapPolyline';
import { BrowserMapView } from './map/BrowserMapView';
import { mapSettings } from './map/mapSettings';

export function createPreviewApplication(
  device: FakeDevice,
  push: FakePushService
): Application {
  bindBrowserNetwork(device.connectivity);
  const application = createApplication({
    apiUrl: PREVIEW_API_URL,
    createPushService: push.attachSocket,
    device: {
      ...device,
      DateTimePicker: BrowserDateTimePicker,
      map: {
        View: BrowserMapView,
        Marker: BrowserMapMarker,
        Polyline: BrowserMapPolyline,
      },
      photoPicker: browserPhotoPicker,
    },
  });
  const { store } = application;
  store.subscribe(() =>
    mapSettings.locale.setValue(selectLocale(store.getState()))
  );
  return application;
}
