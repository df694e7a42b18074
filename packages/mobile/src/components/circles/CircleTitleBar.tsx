// The circle's name over the map. For an adult, it switches circles and has a menu beside it.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useSession } from '../../hooks/session/useSession';
import type { CircleResponse } from '../../services/api/generatedApi';
import { floatingShadow, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { CircleMenuButton } from './CircleMenuButton';
import { CircleSwitcherSheet } from './CircleSwitcherSheet';

interface CircleTitleBarProps {
  circle: CircleResponse;
}

export function CircleTitleBar({ circle }: CircleTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { profile } = useSession();
  const [isSwitching, setIsSwitching] = useState(false);
  const title = (
    <AppText
      role="heading"
      variant="cardTitle"
      numberOfLines={1}
      style={styles.title}
    >
      {circle.name}
    </AppText>
  );

  if (profile.role === 'child') {
    return <View style={styles.card}>{title}</View>;
  }
  return (
    <>
      <Touchable
        aria-label={t('circles.switchFrom', { name: circle.name })}
        onPress={() => setIsSwitching(true)}
        style={styles.card}
      >
        {title}
        <Icon glyph={ChevronDown} color="outline" size={sizes.smallIcon} />
      </Touchable>
      <CircleMenuButton key={circle.id} circle={circle} />
      {isSwitching && (
        <CircleSwitcherSheet
          currentCircleId={circle.id}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </>
  );
}

const createStyles = defineStyles(palette => ({
  card: {
    ...floatingShadow,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.floatingCard,
    backgroundColor: palette.card,
  },
  title: { flexShrink: 1 },
}));
