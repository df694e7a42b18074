// An icon over its label, with the number of requests that wait behind it.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { appendWaitingCount } from '../../helpers/approvalText';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import { UnreadBadge } from '../chat/UnreadBadge';
import { AppText } from '../common/AppText';
import type { IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

interface ShortcutButtonProps {
  icon: IconGlyph;
  label: string;
  waitingCount?: number;
  onPress(): void;
}

export function ShortcutButton({
  icon,
  label,
  waitingCount = 0,
  onPress,
}: ShortcutButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={appendWaitingCount(label, waitingCount, t)}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View>
        <IconTile glyph={icon} />
        <UnreadBadge count={waitingCount} style={styles.badge} />
      </View>
      <AppText
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="detail"
        color="text"
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  badge: { position: 'absolute', top: -spacing.xs, end: -spacing.sm },
});
