// Runs the real app in the page, with the simulated phone's fakes injected.

import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { createApplication } from '../../src/application';
import { selectLocale } from '../../src/store/preferences/preferenceSelectors';
import { PREVIEW_API_URL } from './apiUrl';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserPhotoPicker } from './browserPhotoPicker';
import { BrowserMapMarker } from './map/BrowserMapMarker';
import { BrowserMapPolyline } from './map/BrowserMapPolyline';
import { BrowserMapView } from './map/BrowserMapView';
import { SimulatedPhone } from './SimulatedPhone';

export function startPhone(rootElement: HTMLElement): void {
  const phone = new SimulatedPhone();
  window.simulatedPhone = phone;

  const application = createApplication({
    apiUrl: PREVIEW_API_URL,
    createPushService: phone.push.attachSocket,
    device: {
      ...phone.device,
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
    phone.mapSettings.locale.setValue(selectLocale(store.getState()))
  );

  // react-native-web resolves start and end styles from the nearest `dir` prop.
  const directionProps = {
    dir: phone.device.layoutDirection.isRightToLeft ? 'rtl' : 'ltr',
  };
  document.dir = directionProps.dir;
  createRoot(rootElement).render(
    <View {...directionProps} style={styles.root}>
      <App application={application} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
