// The button that runs an action, under the reason for its last failure.
import type { ReactElement } from 'react';
import type { AsyncAction } from '../../hooks/common/useAsyncAction';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface SubmitButtonProps extends Omit<ButtonProps, 'isLoading' | 'onPress'> {
  action: AsyncAction;
}

export function SubmitButton({
  action,
  ...buttonProps
}: SubmitButtonProps): ReactElement {
  return (
    <>
      <ErrorNotice error={action.error} />
      <Button
        {...buttonProps}
        isLoading={action.isRunning}
        onPress={action.run}
      />
    </>
  );
}
