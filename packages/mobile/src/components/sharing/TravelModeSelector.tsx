// Tabs that choose the travel mode, each labelled with its travel time.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { TravelMode } from '../../services/api/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { TRAVEL_MODE_ICONS } from '../outings/outingIcons';

interface TravelModeSelectorProps {
  /** A mode without a travel time shows its name. */
  travelSeconds?: Partial<Record<TravelMode, number | null>>;
  value: TravelMode;
  onChange(mode: TravelMode): void;
}

const TRAVEL_MODES = ['drive', 'transit', 'walk'] as const;

export function TravelModeSelector({
  travelSeconds = {},
  value,
  onChange,
}: TravelModeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatTravelTime } = useFormatters();
  return (
    <View
      role="radiogroup"
      aria-label={t('sharing.travelMode')}
      style={styles.tabs}
    >
      {TRAVEL_MODES.map(mode => {
        const seconds = travelSeconds[mode];
        const isSelected = mode === value;
        const color = isSelected ? 'accent' : 'secondaryText';
        const name = t(`sharing.travelModes.${mode}`);
        const travelTime =
          seconds == null ? undefined : formatTravelTime(seconds);
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            aria-label={travelTime ? `${name}, ${travelTime}` : name}
            onPress={() => onChange(mode)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Icon glyph={TRAVEL_MODE_ICONS[mode]} color={color} />
            <AppText variant="row" color={color} isCentered>
              {travelTime ?? name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: palette.border,
  },
  selected: { borderBottomColor: palette.accent },
}));
