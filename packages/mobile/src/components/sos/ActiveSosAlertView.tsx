// An active SOS as a recipient sees it: the sender on the map, the actions, and who else knows.
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { isolateLeftToRightText } from '../../helpers/formatting/bidirectionalText';
import { isStale } from '../../helpers/outings/participantProgress';
import { getSosLocation, isSosShareOpen } from '../../helpers/sos/sosEvents';
import {
  describeLocationQuality,
  formatCoordinates,
} from '../../helpers/sos/sosText';
import { getDisplayName } from '../../helpers/users';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { SosResponse } from '../../services/api/generatedApi';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { MapSheetLayout } from '../map/MapSheetLayout';
import { MapTitleBar } from '../map/MapTitleBar';
import { OwnPositionMarker } from '../map/OwnPositionMarker';
import { UserMarker } from '../map/UserMarker';
import { EndChildSosButton } from './EndChildSosButton';
import { SosAlertActions } from './SosAlertActions';
import { SosHeadline } from './SosHeadline';
import { SosRecipientCard } from './SosRecipientCard';

interface ActiveSosAlertViewProps {
  sos: SosResponse;
  onBack(): void;
}

const SNAP_PERCENTS = [18, 42, 80] as const;

export function ActiveSosAlertView({
  sos,
  onBack,
}: ActiveSosAlertViewProps): ReactElement {
  const wording = useWordingContext();
  const { t, formatters, nowMs } = wording;
  const location = getSosLocation(sos);
  const isLive =
    location !== null &&
    isSosShareOpen(sos, nowMs) &&
    !isStale(location.locatedAt, nowMs);

  return (
    <MapSheetLayout
      snapPercents={SNAP_PERCENTS}
      focus={{ points: location ? [location] : [] }}
      mapContent={
        <>
          <OwnPositionMarker />
          {location && (
            <UserMarker
              user={sos.user}
              point={location}
              caption={t('sos.symbol')}
              isStale={!isLive}
            />
          )}
        </>
      }
      topBar={
        <MapTitleBar
          title={t('sos.title')}
          // For reading out to the emergency services.
          subtitle={
            location
              ? isolateLeftToRightText(formatCoordinates(location))
              : undefined
          }
          onBack={onBack}
        />
      }
      footer={<SosAlertActions sos={sos} />}
    >
      <SosHeadline
        icon={Siren}
        tone="danger"
        title={t('sos.alert.title', { name: getDisplayName(sos.user, t) })}
        detail={formatters.formatDayAndTime(sos.createdAt, nowMs)}
      />
      {location ? (
        <ListRow
          leading={<IconTile glyph={MapPin} tone="neutral" />}
          title={t(
            isLive ? 'sos.alert.liveLocation' : 'sos.alert.lastLocation'
          )}
          subtitle={describeLocationQuality(location, wording)}
        />
      ) : (
        <ListRow
          leading={<IconTile glyph={MapPinOff} tone="warning" />}
          title={t('sos.locationUnavailable')}
          subtitle={t('sos.alert.noLocationHint')}
        />
      )}
      <Section title={t('sos.alert.recipients')}>
        <SosRecipientCard recipients={sos.recipients} />
      </Section>
      {sos.canEnd && <EndChildSosButton sos={sos} />}
    </MapSheetLayout>
  );
}
