// Text that a user wrote. It wraps and truncates in its own direction, whatever the app's language.

import type { ComponentProps, ReactElement } from 'react';

import { getTextDirection } from '../../helpers/formatting/bidirectionalText';
import { AppText } from './AppText';

interface UserTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

export function UserText({ style, ...textProps }: UserTextProps): ReactElement {
  const direction = getTextDirection(textProps.children);

  // Android aligns by `direction`, and iOS by `writingDirection`.
  return (
    <AppText
      {...textProps}
      style={[
        { direction, writingDirection: direction, maxWidth: '100%' },
        style,
      ]}
    />
  );
}
