// Says who sees the user's location and until when, for as long as a share is open.
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import {
  describeAudience,
  describeShareEnd,
} from '../../helpers/sharing/shareSummary';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsSharingPaused,
  selectOpenShares,
} from '../../store/sharing/sharingSelectors';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function SharingIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const formatters = useFormatters();
  const shares = useAppSelector(selectOpenShares);
  const isPaused = useAppSelector(selectIsSharingPaused);
  if (shares.length === 0) {
    return null;
  }
  const outingId = shares[0]?.outingId;
  return (
    <Touchable
      onPress={() => outingId && navigation.navigate('Outing', { outingId })}
      style={styles.bar}
    >
      <Icon glyph={Eye} color="accent" />
      <View style={styles.texts}>
        <AppText variant="row" color="accent" numberOfLines={1}>
          {describeAudience(shares, t, formatters)}
        </AppText>
        <AppText variant="detail" color="accent">
          {isPaused
            ? t('sharing.paused')
            : describeShareEnd(shares, t, formatters)}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(palette => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: palette.accentTint,
  },
  texts: { flex: 1 },
}));
