// The places that match a query, nearest first among equal matches.
import Bed from 'lucide-react-native/icons/bed';
import Building from 'lucide-react-native/icons/building';
import Bus from 'lucide-react-native/icons/bus-front';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GeoPoint } from '../../helpers/geo';
import type { Destination } from '../../helpers/outings/outingDraft';
import { useDebouncedValue } from '../../hooks/common/useDebouncedValue';
import { useFormatters } from '../../hooks/common/useFormatters';
import {
  useSearchPlacesQuery,
  type PlaceCategory,
} from '../../services/api/generatedApi';
import { EmptyState } from '../common/EmptyState';
import type { IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { QueryState } from '../common/QueryState';
import { RowGroup } from '../common/RowGroup';

interface PlaceSearchResultsProps {
  query: string;
  near: GeoPoint | null;
  onSelect(destination: Destination): void;
}

const SEARCH_DEBOUNCE_MS = 200;
const CATEGORY_ICONS: Record<PlaceCategory, IconGlyph> = {
  address: House,
  culture: Landmark,
  education: GraduationCap,
  food: Utensils,
  health: HeartPulse,
  locality: Building,
  lodging: Bed,
  other: MapPin,
  park: Trees,
  shop: ShoppingBag,
  sport: Dumbbell,
  street: Signpost,
  transport: Bus,
  worship: Landmark,
};

export function PlaceSearchResults({
  query,
  near,
  onSelect,
}: PlaceSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const search = useSearchPlacesQuery({
    query: useDebouncedValue(query, SEARCH_DEBOUNCE_MS),
    near,
  });

  // The previous query's results stay while the next loads, but must not hide its failure.
  return (
    <QueryState
      query={search.isError ? { ...search, data: undefined } : search}
    >
      {places =>
        places.length === 0 ? (
          <EmptyState
            icon={Search}
            title={t('outings.noPlacesTitle')}
            hint={t('outings.noPlacesHint')}
          />
        ) : (
          <RowGroup>
            {places.map(({ id, name, address, category, point, distanceM }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={address ?? undefined}
                value={
                  distanceM === null ? undefined : formatDistance(distanceM)
                }
                leading={
                  <IconTile glyph={CATEGORY_ICONS[category]} tone="neutral" />
                }
                trailing={null}
                onPress={() => onSelect({ name, point })}
              />
            ))}
          </RowGroup>
        )
      }
    </QueryState>
  );
}
