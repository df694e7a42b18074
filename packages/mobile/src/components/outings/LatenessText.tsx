// How long after a meet-up's time a participant will arrive. Empty when on time.

import type { ReactElement } from 'react';

import { describeLateness } from '../../helpers/outings/punctualityText';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { OutingResponse } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';

interface LatenessTextProps {
  outing: OutingResponse;
  arrivalTimeMs: number | null;
}

export function LatenessText({
  outing,
  arrivalTimeMs,
}: LatenessTextProps): ReactElement | null {
  const text = describeLateness(outing, arrivalTimeMs, useWordingContext());
  return text === undefined ? null : (
    <AppText variant="row" color="warning">
      {text}
    </AppText>
  );
}
