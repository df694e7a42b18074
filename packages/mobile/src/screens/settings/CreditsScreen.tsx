// Credits the sources of the map, the routes and the timetable.
import Bus from 'lucide-react-native/icons/bus';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ErrorNotice } from '../../components/common/ErrorNotice';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useDevice } from '../../context/DeviceContext';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import type { ScreenProps } from '../../navigation/routeParams';
import { useGetRegionQuery } from '../../services/api/generatedApi';

const OPENSTREETMAP_LICENSE_URL = 'https://www.openstreetmap.org/copyright';
const BASE_MAP_PROVIDER = Platform.OS === 'ios' ? 'Apple' : 'Google';

export function CreditsScreen({
  navigation,
}: ScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation();
  const { links } = useDevice();
  const publishers = useGetRegionQuery().data?.timetablePublishers ?? [];
  const licenseOpening = useAsyncAction(() =>
    links.openWebPage(OPENSTREETMAP_LICENSE_URL)
  );
  return (
    <ScreenLayout
      title={t('settings.credits.title')}
      onBack={navigation.goBack}
    >
      <ErrorNotice error={licenseOpening.error} />
      <RowGroup>
        <ListRow
          role="link"
          icon={Route}
          title={t('settings.credits.routes')}
          subtitle={t('settings.credits.openStreetMap')}
          onPress={licenseOpening.run}
        />
        {publishers.length > 0 && (
          <ListRow
            icon={Bus}
            title={t('settings.credits.timetables')}
            subtitle={publishers.join('\n')}
          />
        )}
        <ListRow
          icon={MapIcon}
          title={t('settings.credits.baseMap')}
          subtitle={BASE_MAP_PROVIDER}
        />
      </RowGroup>
    </ScreenLayout>
  );
}
