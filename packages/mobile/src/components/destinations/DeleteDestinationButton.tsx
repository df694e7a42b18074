// Deletes the saved destination, after a confirmation.

import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../common/ConfirmationSheet';
import { IconButton } from '../common/IconButton';

interface DeleteDestinationButtonProps {
  /** A rejection is shown in the confirmation. */
  onDelete(): Promise<void>;
}

export function DeleteDestinationButton({
  onDelete,
}: DeleteDestinationButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('destinations.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('destinations.deleteTitle')}
          message={t('destinations.deleteMessage')}
          confirmLabel={t('destinations.confirmDeletion')}
          isDestructive
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
