// The browser's date and time field in a modal dialog.

import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/services/device/types';

function formatFieldValue(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm");
}

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDateTimePicker({
  title,
  confirmLabel,
  cancelLabel,
  value,
  minimumDate,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [fieldValue, setFieldValue] = useState(formatFieldValue(value));

  return (
    <dialog
      ref={showDialog}
      className="system-card date-time-picker"
      style={{ colorScheme }}
      onCancel={onCancel}
    >
      <form action={() => onConfirm(new Date(fieldValue))}>
        <label>
          {title}
          <input
            type="datetime-local"
            required
            min={formatFieldValue(minimumDate)}
            value={fieldValue}
            onChange={event => setFieldValue(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>
  );
}
