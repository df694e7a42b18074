// A full-screen choice of destination, by search or by a pin on the map.
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { GeoPoint } from '../../helpers/geo';
import type { Destination } from '../../helpers/outings/outingDraft';
import { useBackButton } from '../../hooks/common/useBackButton';
import { useOwnPoint } from '../../hooks/location/useOwnPoint';
import { useFindNearestPlaceQuery } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScreenLayout } from '../common/ScreenLayout';
import { DestinationMarker } from '../map/DestinationMarker';
import { FittedMapCanvas } from '../map/FittedMapCanvas';
import { OwnPositionMarker } from '../map/OwnPositionMarker';
import { PlaceSearchField } from './PlaceSearchField';
import { PlaceSearchResults } from './PlaceSearchResults';

interface DestinationPickerProps {
  title: string;
  onSelect(destination: Destination): void;
  onBack(): void;
}

export function DestinationPicker({
  title,
  onSelect,
  onBack,
}: DestinationPickerProps): ReactElement {
  const { t } = useTranslation();
  const ownPoint = useOwnPoint();
  const [query, setQuery] = useState('');
  const [pin, setPin] = useState<GeoPoint>();
  const nearestPlace = useFindNearestPlaceQuery(pin ?? skipToken);
  const pinName =
    nearestPlace.currentData?.place?.name ?? t('outings.droppedPin');
  const isSearching = query.trim() !== '';
  useBackButton(onBack);

  const pinFooter = (
    <>
      <AppText
        variant="row"
        color={pin ? 'text' : 'secondaryText'}
        isCentered
        numberOfLines={1}
      >
        {pin ? pinName : t('outings.dropPinHint')}
      </AppText>
      <Button
        label={t('outings.usePin')}
        isDisabled={!pin}
        isLoading={nearestPlace.isFetching}
        onPress={() => pin && onSelect({ name: pinName, point: pin })}
      />
    </>
  );

  return (
    <ScreenLayout
      title={title}
      isScrollable={false}
      footer={!isSearching && pinFooter}
      onBack={onBack}
    >
      <View style={styles.searchField}>
        <PlaceSearchField query={query} onChange={setQuery} />
      </View>
      {isSearching ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
        >
          <PlaceSearchResults
            query={query}
            near={ownPoint}
            onSelect={onSelect}
          />
        </ScrollView>
      ) : (
        <View style={styles.map}>
          <FittedMapCanvas
            focus={{}}
            topInset={0}
            bottomInset={0}
            onPress={setPin}
          >
            <OwnPositionMarker />
            {pin && <DestinationMarker point={pin} name={pinName} />}
          </FittedMapCanvas>
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  results: { paddingHorizontal: spacing.gutter },
  map: { flex: 1 },
});
