// A row that shows a time and opens the platform's picker.
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useLocale } from '../../hooks/common/useLocale';
import { useServerTime } from '../../hooks/common/useServerTime';
import { ListRow } from './ListRow';

interface DateTimeRowProps {
  title: string;
  timeMs: number;
  onChange(timeMs: number): void;
}

export function DateTimeRow({
  title,
  timeMs,
  onChange,
}: DateTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { formatDayAndTime } = useFormatters();
  const locale = useLocale();
  const appearance = useAppearance();
  const nowMs = useServerTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false);
    onChange(date.getTime());
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={title}
        value={formatDayAndTime(timeMs, nowMs)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={title}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          value={new Date(timeMs)}
          minimumDate={new Date(nowMs)}
          locale={locale}
          colorScheme={appearance}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
