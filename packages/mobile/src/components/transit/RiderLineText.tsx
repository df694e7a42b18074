// A rider's line and stops remaining. Empty for a viewer who may not see the position.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleShares } from '../../store/positions/positionSelectors';
import { AppText } from '../common/AppText';

interface RiderLineTextProps {
  userId: string;
}

export function RiderLineText({
  userId,
}: RiderLineTextProps): ReactElement | null {
  const { t } = useTranslation();
  const share = useAppSelector(selectVisibleShares).find(
    ({ user, transitLine }) => user.id === userId && transitLine !== null
  );
  if (!share?.transitStopsRemaining) {
    return null;
  }
  return (
    <AppText variant="secondary">
      {t('transit.stopsRemaining', {
        line: t('transit.line', { line: share.transitLine }),
        count: share.transitStopsRemaining,
      })}
    </AppText>
  );
}
