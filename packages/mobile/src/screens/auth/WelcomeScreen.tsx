// The first screen: what Sawa is, the language, and the way in.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LOGO_SIZE } from '../../components/auth/LaunchView';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { SawaLogo } from '../../components/common/SawaLogo';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { LanguagePills } from '../../components/settings/LanguagePills';
import type { ScreenProps } from '../../navigation/routeParams';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/tokens';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const isRevoked = useAppSelector(state => state.session.isRevoked);
  return (
    <ScreenLayout
      footer={
        <>
          <Button
            label={t('auth.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label={t('auth.child.signIn')}
            variant="plain"
            onPress={() => navigation.navigate('ChildSignIn')}
          />
        </>
      }
    >
      {isRevoked && <Notice message={t('auth.sessionRevoked')} />}
      <View style={styles.introduction}>
        <SawaLogo size={LOGO_SIZE} />
        <AppText role="heading" variant="brand">
          {t('common.appName')}
        </AppText>
        <AppText variant="sheetTitle" isCentered>
          {t('auth.tagline')}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {t('auth.promise')}
        </AppText>
      </View>
      <View style={styles.languages}>
        <LanguagePills />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  languages: { alignItems: 'center' },
});
