// What Sawa may use on this phone, and why.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { PermissionRow } from '../../components/permissions/PermissionRow';
import type { ScreenProps } from '../../navigation/routeParams';
import { PERMISSION_NAMES } from '../../store/permissions/permissionsSlice';

export function PermissionsScreen({
  navigation,
}: ScreenProps<'Permissions'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('permissions.title')} onBack={navigation.goBack}>
      <RowGroup>
        {PERMISSION_NAMES.map(name => (
          <PermissionRow key={name} name={name} />
        ))}
      </RowGroup>
      <AppText variant="secondary">{t('permissions.hint')}</AppText>
    </ScreenLayout>
  );
}
