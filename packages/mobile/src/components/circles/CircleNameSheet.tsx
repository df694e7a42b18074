// Takes the name of a circle, and closes once it is saved.

import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { MAX_NAME_LENGTH } from '../../config/limits';
import { buildRequiredTextSchema } from '../../helpers/fieldSchemas';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { FormField } from '../common/FormField';
import { ModalSheet } from '../common/ModalSheet';

interface CircleNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** A rejection is shown in the sheet. */
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
}

export function CircleNameSheet({
  title,
  submitLabel,
  initialName = '',
  onSubmit,
  onClose,
}: CircleNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const schema = object({
    name: buildRequiredTextSchema(
      MAX_NAME_LENGTH,
      t('circles.nameRequired'),
      t
    ),
  });
  const { control, handleSubmit } = useForm({
    defaultValues: { name: initialName },
    resolver: yupResolver(schema),
  });
  const submission = useAsyncAction(() =>
    handleSubmit(async ({ name }) => {
      await onSubmit(name);
      onClose();
    })()
  );

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('circles.name')}
        placeholder={t('circles.nameExample')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submission.run()}
      />
      <ErrorNotice error={submission.error} />
    </ModalSheet>
  );
}
