// Renders the app on a simulated phone that fills the page.

import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { SimulatedPhone } from './SimulatedPhone';

export function startPhone(rootElement: HTMLElement): void {
  const phone = new SimulatedPhone();
  window.simulatedPhone = phone;

  // react-native-web resolves start and end styles from the nearest `dir` prop.
  const directionProps = {
    dir: phone.device.layoutDirection.isRightToLeft ? 'rtl' : 'ltr',
  };
  document.dir = directionProps.dir;
  createRoot(rootElement).render(
    <View {...directionProps} style={styles.root}>
      <App application={phone.application} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
