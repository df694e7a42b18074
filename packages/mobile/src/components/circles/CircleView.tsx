// A circle's map, under the sheet of its shortcuts and members.

import type { ReactElement } from 'react';

import { findMemberRole } from '../../helpers/circles';
import { keepLatestSharePerUser } from '../../helpers/sharing/visibleShare';
import { useOwnPoint } from '../../hooks/location/useOwnPoint';
import type { CircleResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleShares } from '../../store/positions/positionSelectors';
import { MapSheetLayout } from '../map/MapSheetLayout';
import { OwnPositionMarker } from '../map/OwnPositionMarker';
import { ShareMarker } from '../sharing/ShareMarker';
import { CircleShortcuts } from './CircleShortcuts';
import { CircleSuggestion } from './CircleSuggestion';
import { CircleTitleBar } from './CircleTitleBar';
import { MemberList } from './MemberList';

interface CircleViewProps {
  circle: CircleResponse;
}

const SNAP_PERCENTS = [20, 58, 85] as const;

export function CircleView({ circle }: CircleViewProps): ReactElement {
  const shares = keepLatestSharePerUser(
    useAppSelector(selectVisibleShares)
  ).filter(share => findMemberRole(circle, share.user.id) !== undefined);
  // Reads the fix that the own marker shows.
  useOwnPoint();

  return (
    <MapSheetLayout
      focus={{ userIds: shares.map(share => share.user.id) }}
      snapPercents={SNAP_PERCENTS}
      mapContent={
        <>
          <OwnPositionMarker />
          {shares.map(share => (
            <ShareMarker key={share.user.id} share={share} />
          ))}
        </>
      }
      topBar={<CircleTitleBar circle={circle} />}
    >
      <CircleShortcuts circle={circle} />
      <CircleSuggestion />
      <MemberList circle={circle} shares={shares} />
    </MapSheetLayout>
  );
}
