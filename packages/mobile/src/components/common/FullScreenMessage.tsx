// An empty state that fills the screen, for when no other screen can be shown.
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { spacing } from '../../theme/tokens';
import { EmptyState } from './EmptyState';

export function FullScreenMessage(
  props: ComponentProps<typeof EmptyState>
): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.screen}>
      <EmptyState {...props} />
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  screen: {
    flex: 1,
    padding: spacing.xxl,
    backgroundColor: palette.background,
  },
}));
