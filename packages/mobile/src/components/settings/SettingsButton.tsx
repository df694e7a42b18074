// The user's avatar, floating over Home's map, which opens Settings.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useSession } from '../../hooks/session/useSession';
import { floatingShadow, radii } from '../../theme/tokens';
import { Avatar } from '../common/Avatar';
import { Touchable } from '../common/Touchable';

interface SettingsButtonProps {
  onPress(): void;
}

export function SettingsButton({ onPress }: SettingsButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={t('settings.title')}
      onPress={onPress}
      style={styles.button}
    >
      <Avatar user={useSession().profile} />
    </Touchable>
  );
}

const createStyles = defineStyles(palette => ({
  button: {
    ...floatingShadow,
    padding: 2,
    borderRadius: radii.circle,
    backgroundColor: palette.card,
  },
}));
