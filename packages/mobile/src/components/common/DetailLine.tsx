// One small fact in a card, after an icon or an avatar.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '../../services/api/generatedApi';
import type { ColorName } from '../../theme/palettes';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon, type IconGlyph } from './Icon';

interface DetailLineProps {
  text: string;
  icon?: IconGlyph;
  user?: UserSummary;
  color?: ColorName;
}

export function DetailLine({
  text,
  icon,
  user,
  color = 'secondaryText',
}: DetailLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.leading}>
        {icon && <Icon glyph={icon} color={color} size={sizes.smallIcon} />}
        {user && <Avatar user={user} size={sizes.icon} />}
      </View>
      <AppText variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  leading: { width: sizes.icon, alignItems: 'center' },
  text: { flex: 1 },
});
