// Text that a user wrote. Its lines align to its own direction, whatever the app's language.

import type { ComponentProps, ReactElement } from 'react';

import { getTextDirection } from '../../helpers/formatting/bidirectionalText';
import { AppText } from './AppText';

interface UserTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

export function UserText({ style, ...textProps }: UserTextProps): ReactElement {
  const direction = getTextDirection(textProps.children);

  // Android aligns `auto` by `direction`, and iOS by AppText's `writingDirection`.
  return (
    <AppText
      {...textProps}
      style={[{ direction, textAlign: 'auto', maxWidth: '100%' }, style]}
    />
  );
}
