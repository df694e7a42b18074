// An icon, a title, one hint, and the action that fills the view.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile glyph={icon} />
      <AppText role="heading" variant="sheetTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" isCentered>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
});
