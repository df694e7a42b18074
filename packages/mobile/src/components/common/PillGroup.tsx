// Lays pills out in wrapping lines.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

export function PillGroup(props: ViewProps): ReactElement {
  return <View {...props} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
