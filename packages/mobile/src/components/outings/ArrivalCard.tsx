// Everyone's arrival on one card, under a headline.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listProgressByArrival } from '../../helpers/outings/participantProgress';
import { describeOutingProgress } from '../../helpers/outings/progressText';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { OutingResponse } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { RowCard } from '../common/RowCard';
import { ConvoyGapText } from './ConvoyGapText';
import { DepartureReminderCard } from './DepartureReminderCard';
import { LatenessText } from './LatenessText';
import { ParticipantRow } from './ParticipantRow';

interface ArrivalCardProps {
  outing: OutingResponse;
}

export function ArrivalCard({ outing }: ArrivalCardProps): ReactElement {
  const wording = useWordingContext();
  const { t, formatters, nowMs } = wording;
  const progressList = listProgressByArrival(outing.participants, nowMs);
  return (
    <>
      <View>
        <AppText role="heading" variant="screenTitle">
          {describeOutingProgress(outing, wording)}
        </AppText>
        <AppText variant="secondary">
          {t(
            outing.isHomeTrip
              ? 'destinations.startLabel'
              : `outings.startLabels.${outing.kind}`
          )}{' '}
          · {formatters.formatDayAndTime(outing.startAt, nowMs)}
        </AppText>
      </View>
      <DepartureReminderCard outing={outing} />
      <RowCard>
        {progressList.map(progress => (
          <ParticipantRow
            key={progress.participant.user.id}
            progress={progress}
          >
            <ConvoyGapText
              outing={outing}
              userId={progress.participant.user.id}
            />
            <LatenessText
              outing={outing}
              arrivalTimeMs={progress.arrivalTimeMs}
            />
          </ParticipantRow>
        ))}
      </RowCard>
    </>
  );
}
