// Asks before an action, runs it, and closes once it has succeeded.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { SubmitButton } from './SubmitButton';

export interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** A rejection is shown in the sheet. */
  onConfirm(): unknown;
  onClose(): void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            action={confirmation}
          />
          <Button
            label={t('common.cancel')}
            variant="plain"
            onPress={onClose}
          />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
    </ModalSheet>
  );
}
