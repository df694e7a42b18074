// Creates a circle, with the user as its parent.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnsurePermission } from '../../context/PermissionPromptContext';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useCreateCircleMutation } from '../../services/api/generatedApi';
import { circleSelected } from '../../store/circles/circlesSlice';
import { useAppDispatch } from '../../store/hooks';
import { CircleNameSheet } from './CircleNameSheet';

interface NewCircleSheetProps {
  onClose(): void;
}

export function NewCircleSheet({ onClose }: NewCircleSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const ensurePermission = useEnsurePermission();
  const { getRequestId } = useRequestId();
  const [createCircle] = useCreateCircleMutation();

  async function handleSubmit(name: string): Promise<void> {
    const id = getRequestId(name);
    await createCircle({ id, name }).unwrap();
    dispatch(circleSelected(id));
    // Not awaited, so that this sheet closes before the prompt is answered.
    ensurePermission('notifications');
  }

  return (
    <CircleNameSheet
      title={t('circles.new')}
      submitLabel={t('circles.confirmCreation')}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
