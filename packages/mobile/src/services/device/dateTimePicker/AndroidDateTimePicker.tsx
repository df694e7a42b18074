// Android has no combined picker, so this opens the date dialog and then the time dialog.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { max } from 'date-fns/max';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '../types';

type DialogMode = 'date' | 'time';

export function AndroidDateTimePicker({
  confirmLabel,
  cancelLabel,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const mode: DialogMode = pickedDate ? 'time' : 'date';

  const handleDismiss = useEffectEvent(() => onCancel());

  const handlePick = useEffectEvent((pickedValue: Date) => {
    if (mode === 'date') {
      setPickedDate(pickedValue);
    } else {
      // The time dialog ignores minimumDate.
      onConfirm(max([pickedValue, minimumDate]));
    }
  });

  // Reopening on a render would reset the user's selection.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: pickedDate ?? value,
      minimumDate,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, pickedValue) => handlePick(pickedValue),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    })
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
