// A row with an on and off switch.
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          trackColor={{ true: palette.accentFill, false: palette.outline }}
          thumbColor={palette.onFill}
          onValueChange={onChange}
        />
      }
    />
  );
}
