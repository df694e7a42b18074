// Chooses how long a share lasts: for the trip, 15 minutes, 1 hour or a custom time.
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SHARE_MINUTES, MIN_SHARE_MINUTES } from '../../config/limits';
import { usePalette } from '../../context/AppearanceContext';
import type { SharingWindow } from '../../helpers/sharing/sharingWindow';
import { useFormatters } from '../../hooks/common/useFormatters';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ChoicePills } from '../common/ChoicePills';

interface SharingWindowPickerProps {
  value: SharingWindow;
  onChange(value: SharingWindow): void;
}

const SHARE_MODES = ['trip', 'm15', 'h1', 'custom'] as const;
/** Finer at the short end, where most shares are. */
const MINUTE_STEPS = [
  MIN_SHARE_MINUTES,
  10,
  20,
  30,
  45,
  60,
  90,
  120,
  150,
  180,
  240,
  300,
  360,
  480,
  600,
  720,
  1080,
  MAX_SHARE_MINUTES,
];

export function SharingWindowPicker({
  value,
  onChange,
}: SharingWindowPickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const duration = useFormatters().formatTravelTime(value.customMinutes * 60);
  return (
    <>
      <ChoicePills
        label={t('sharing.window')}
        options={SHARE_MODES.map(mode => ({
          value: mode,
          label: t(`sharing.modes.${mode}`),
        }))}
        value={value.shareMode}
        onChange={shareMode => onChange({ ...value, shareMode })}
      />
      {value.shareMode === 'custom' && (
        <View style={styles.customRow}>
          <Slider
            aria-label={t('sharing.customDuration')}
            aria-valuetext={duration}
            maximumValue={MINUTE_STEPS.length - 1}
            step={1}
            value={MINUTE_STEPS.findIndex(
              minutes => minutes >= value.customMinutes
            )}
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.outline}
            thumbTintColor={palette.accent}
            onValueChange={index =>
              onChange({
                ...value,
                customMinutes: MINUTE_STEPS[index] ?? value.customMinutes,
              })
            }
            style={styles.slider}
          />
          <AppText variant="cardTitle" isCentered style={styles.duration}>
            {duration}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  customRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
  duration: { minWidth: 88 },
});
