// Heading home's settings. The form appears once the saved destination has loaded.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SavedDestinationForm } from '../../components/destinations/SavedDestinationForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { useGetSavedDestinationQuery } from '../../services/api/generatedApi';

export function SavedDestinationScreen({
  navigation,
}: ScreenProps<'SavedDestination'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetSavedDestinationQuery();
  return query.data ? (
    <SavedDestinationForm savedDestination={query.data.destination} />
  ) : (
    <ScreenLayout
      title={t('destinations.headingHome')}
      onBack={navigation.goBack}
    >
      <QueryState query={query}>{() => null}</QueryState>
    </ScreenLayout>
  );
}
