// The fields of the saved destination: the place, the travel mode and the viewers.

import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DestinationDraft } from '../../helpers/destinationDraft';
import { selectCirclePeers } from '../../store/circles/circleSelectors';
import { useAppSelector } from '../../store/hooks';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowCard } from '../common/RowCard';
import { Section } from '../common/Section';
import { UserPills } from '../contacts/UserPills';
import { TravelModeSelector } from '../sharing/TravelModeSelector';

interface SavedDestinationFieldsProps {
  draft: DestinationDraft;
  onChange(changes: Partial<DestinationDraft>): void;
  onDestinationPress(): void;
}

export function SavedDestinationFields({
  draft,
  onChange,
  onDestinationPress,
}: SavedDestinationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const circlePeers = useAppSelector(selectCirclePeers);
  return (
    <>
      <RowCard>
        <ListRow
          leading={<IconTile glyph={House} />}
          title={draft.destination?.name ?? t('destinations.choose')}
          subtitle={t('destinations.privacyHint')}
          accessibilityHint={t('outings.changeDestination')}
          onPress={onDestinationPress}
        />
      </RowCard>
      <Section title={t('sharing.travelMode')}>
        <TravelModeSelector
          value={draft.travelMode}
          onChange={travelMode => onChange({ travelMode })}
        />
      </Section>
      <Section
        title={t('destinations.audience')}
        hint={t('destinations.audienceHint')}
      >
        {circlePeers.length > 0 ? (
          <UserPills
            users={circlePeers.map(({ user }) => user)}
            selectedIds={draft.audience}
            onChange={audience => onChange({ audience })}
          />
        ) : (
          <Notice
            tone="neutral"
            message={t('destinations.noCircle')}
            action={{
              label: t('destinations.openFamily'),
              onPress: () =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Family' },
                  { pop: true }
                ),
            }}
          />
        )}
      </Section>
    </>
  );
}
