// A row that shows the current choice, and opens a sheet to change it.
import { useState, type ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { CheckRow } from '../common/CheckRow';
import type { IconGlyph } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { RowGroup } from '../common/RowGroup';

interface ChoiceRowProps<Value> {
  icon: IconGlyph;
  title: string;
  /** Shown in the sheet, under the options. */
  hint?: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({
  icon,
  title,
  hint,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(selectedValue: Value): void {
    setIsSheetOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title={title} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {options.map(option => (
              <CheckRow
                key={option.label}
                role="radio"
                title={option.label}
                isChecked={option.value === value}
                onPress={() => handleSelect(option.value)}
              />
            ))}
          </RowGroup>
          {hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
        </ModalSheet>
      )}
    </>
  );
}
