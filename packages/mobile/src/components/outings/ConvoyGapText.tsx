// A participant's role in a convoy, and nothing in a meet-up.

import type { ReactElement } from 'react';
import { describeConvoyGap } from '../../helpers/outings/convoyGap';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { OutingResponse } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';

interface ConvoyGapTextProps {
  outing: OutingResponse;
  userId: string;
}

export function ConvoyGapText({
  outing,
  userId,
}: ConvoyGapTextProps): ReactElement | null {
  const text = describeConvoyGap(outing, userId, useWordingContext());

  return text === undefined ? null : <AppText variant="row">{text}</AppText>;
}
