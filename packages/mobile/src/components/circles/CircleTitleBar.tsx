// The circle's name over the map. For an adult, it switches circles and has a menu beside it.

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import type { CircleResponse } from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FloatingCard } from '../map/FloatingCard';
import { CircleMenuButton } from './CircleMenuButton';
import { CircleSwitcherSheet } from './CircleSwitcherSheet';

interface CircleTitleBarProps {
  circle: CircleResponse;
}

export function CircleTitleBar({ circle }: CircleTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const [isSwitching, setIsSwitching] = useState(false);
  const title = (
    <AppText
      role="heading"
      variant="cardTitle"
      numberOfLines={1}
      style={styles.shrinkable}
    >
      {circle.name}
    </AppText>
  );

  if (profile.role === 'child') {
    return <FloatingCard style={styles.card}>{title}</FloatingCard>;
  }
  return (
    <>
      <Touchable
        aria-label={t('circles.switchFrom', { name: circle.name })}
        onPress={() => setIsSwitching(true)}
        style={styles.shrinkable}
      >
        <FloatingCard style={styles.card}>
          {title}
          <Icon glyph={ChevronDown} color="outline" size={sizes.smallIcon} />
        </FloatingCard>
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

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
