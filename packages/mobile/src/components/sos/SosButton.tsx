// The round button over the map that opens the SOS screen.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { floatingShadow, radii, sizes } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface SosButtonProps {
  onPress(): void;
}

export function SosButton({ onPress }: SosButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={t('sos.title')}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText variant="button" color="onFill" allowFontScaling={false}>
        {t('sos.symbol')}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(palette => ({
  button: {
    ...floatingShadow,
    width: sizes.drivingTouchTarget,
    height: sizes.drivingTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: palette.dangerFill,
  },
}));
