// The lines that mark a new day and the first unread message.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface DaySeparatorProps {
  time: string;
}

export function DaySeparator({ time }: DaySeparatorProps): ReactElement {
  const { formatters, nowMs } = useWordingContext();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.separator}>
      <AppText role="heading" variant="detail" style={styles.label}>
        {formatters.formatDay(time, nowMs)}
      </AppText>
    </View>
  );
}

export function UnreadSeparator(): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.separator}>
      <View style={styles.rule} />
      <AppText
        role="heading"
        variant="detail"
        color="accent"
        style={styles.label}
      >
        {t('chat.newMessages')}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  label: { fontWeight: '600' },
  rule: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.accent,
  },
}));
