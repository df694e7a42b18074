// The top bar of a pushed map screen: back, a floating title card and an action.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { floatingShadow, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface MapTitleBarProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  onBack(): void;
}

export function MapTitleBar({
  title,
  subtitle,
  action,
  onBack,
}: MapTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        variant="floating"
        onPress={onBack}
      />
      <View style={styles.card}>
        <AppText role="heading" variant="cardTitle" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </>
  );
}

const createStyles = defineStyles(palette => ({
  card: {
    ...floatingShadow,
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.floatingCard,
    backgroundColor: palette.card,
  },
}));
