// What the app shows while it reads the session, or when the keychain cannot be read.
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { useAppDispatch } from '../../store/hooks';
import { restoreSession } from '../../store/session/sessionThunks';
import { FullScreenMessage } from '../common/FullScreenMessage';
import { SawaLogo } from '../common/SawaLogo';

interface LaunchViewProps {
  hasKeychainFailed: boolean;
}

export const LOGO_SIZE = 96;

export function LaunchView({
  hasKeychainFailed,
}: LaunchViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();

  if (hasKeychainFailed) {
    return (
      <FullScreenMessage
        icon={LockKeyhole}
        title={t('auth.keychainFailedTitle')}
        hint={t('auth.keychainFailedHint')}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(restoreSession()),
        }}
      />
    );
  }
  return (
    <View style={styles.screen}>
      <SawaLogo size={LOGO_SIZE} />
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.background,
  },
}));
