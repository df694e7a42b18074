// A secondary button beside a primary one that is twice as wide. Large text stacks them.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/common/useIsLargeText';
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
  const isRow = !useIsLargeText();
  return (
    <View style={[styles.pair, isRow && styles.row]}>
      <Button
        variant="secondary"
        {...secondary}
        style={isRow && styles.secondary}
      />
      <Button {...primary} style={isRow && styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  secondary: { flex: 1 },
  primary: { flex: 2 },
});
