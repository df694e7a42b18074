// A secondary button beside a primary one that is twice as wide.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

export function ButtonPair({
  secondary,
  primary,
}: ButtonPairProps): ReactElement {
  return (
    <View style={styles.pair}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm },
  secondary: { flex: 1 },
  primary: { flex: 2 },
});
