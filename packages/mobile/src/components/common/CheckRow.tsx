// A row that is one choice of several, or one of a set of checkboxes.
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading'
> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress(): void;
}

export function CheckRow({
  isChecked,
  ...rowProps
}: CheckRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isChecked}
      trailing={
        isChecked ? (
          <Icon glyph={CircleCheck} color="accent" />
        ) : (
          <Icon glyph={Circle} color="outline" />
        )
      }
    />
  );
}
