// One choice among a few, as pills.
import type { ReactElement } from 'react';
import type { IconGlyph } from './Icon';
import { Pill } from './Pill';
import { PillGroup } from './PillGroup';

interface ChoicePillsProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconGlyph }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoicePills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoicePillsProps<Value>): ReactElement {
  return (
    <PillGroup role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Pill
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </PillGroup>
  );
}
