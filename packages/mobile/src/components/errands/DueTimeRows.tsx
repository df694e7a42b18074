// An errand's optional due time.

import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerTime } from '../../hooks/common/useServerTime';
import { DateTimeRow } from '../common/DateTimeRow';
import { RowCard } from '../common/RowCard';
import { SwitchRow } from '../common/SwitchRow';

interface DueTimeRowsProps {
  timeMs: number | null;
  onChange(timeMs: number | null): void;
}

const DEFAULT_DELAY_HOURS = 3;

export function DueTimeRows({
  timeMs,
  onChange,
}: DueTimeRowsProps): ReactElement {
  const { t } = useTranslation();
  const defaultTime = startOfHour(
    addHours(useServerTime(), DEFAULT_DELAY_HOURS)
  );

  return (
    <RowCard>
      <SwitchRow
        title={t('errands.setDueTime')}
        isOn={timeMs !== null}
        onChange={isOn => onChange(isOn ? defaultTime.getTime() : null)}
      />
      {timeMs !== null && (
        <DateTimeRow
          title={t('errands.dueTime')}
          timeMs={timeMs}
          onChange={onChange}
        />
      )}
    </RowCard>
  );
}
