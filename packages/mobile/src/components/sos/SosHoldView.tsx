// The SOS screen before the hold: the button, and who it will alert.
import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getDisplayName } from '../../helpers/users';
import { useListCirclesQuery } from '../../services/api/generatedApi';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasUnsentResolution } from '../../store/sos/sosSelectors';
import { sosCountdownStarted } from '../../store/sos/sosSlice';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { ScreenLayout } from '../common/ScreenLayout';
import { Section } from '../common/Section';
import { PermissionNotice } from '../permissions/PermissionNotice';
import { EmergencyActions } from './EmergencyActions';
import { SosHoldButton } from './SosHoldButton';

const RECIPIENT_AVATAR_SIZE = 28;

export function SosHoldView(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { data: circles } = useListCirclesQuery();
  const recipients = useAppSelector(selectCirclePeers);
  const hasUnsentResolution = useAppSelector(selectHasUnsentResolution);

  // While the circles are unknown, the button stays available and the server decides.
  if (circles !== undefined && recipients.length === 0) {
    return (
      <ScreenLayout
        title={t('sos.title')}
        onBack={navigation.goBack}
        footer={<EmergencyActions isEmphasized />}
      >
        <EmptyState
          icon={Users}
          title={t('sos.noCircle.title')}
          hint={t('sos.noCircle.hint')}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t('sos.title')}
      onBack={navigation.goBack}
      actions={
        <Button
          label={t('sos.check.title')}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('SosDeliveryCheck')}
        />
      }
      // The button is outside the scroll view, whose drag would cancel the hold.
      isScrollable={false}
      footer={<EmergencyActions />}
    >
      <SosHoldButton onConfirm={() => dispatch(sosCountdownStarted())} />
      <ScrollView contentContainerStyle={styles.content}>
        {hasUnsentResolution && <Notice message={t('sos.unsent.end')} />}
        <Section title={t('sos.hold.recipients')}>
          <View style={styles.recipients}>
            {recipients.map(({ user }) => (
              <View key={user.id} style={styles.recipient}>
                <Avatar user={user} size={RECIPIENT_AVATAR_SIZE} />
                <AppText numberOfLines={1} style={styles.name}>
                  {getDisplayName(user, t)}
                </AppText>
              </View>
            ))}
          </View>
        </Section>
        <PermissionNotice name="location" message={t('sos.locationDenied')} />
        <Notice tone="neutral" message={t('sos.deliveryLimit')} />
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  recipients: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    columnGap: spacing.lg,
  },
  recipient: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
