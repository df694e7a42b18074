// The state and the submission of the New errand form.

import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { number, object, string } from 'yup';

import {
  MAX_ERRAND_ITEM_COUNT,
  MAX_ERRAND_ITEM_LENGTH,
  MAX_ERRAND_TEXT_LENGTH,
} from '../../config/limits';
import { parseErrandItems } from '../../helpers/errands/errandItems';
import { buildRequiredTextSchema } from '../../helpers/fieldSchemas';
import { countCharacters } from '../../helpers/text';
import { selectCurrentCircle } from '../../store/circles/circleSelectors';
import { createErrand } from '../../store/errands/errandThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useAsyncAction, type AsyncAction } from '../common/useAsyncAction';
import { useRequestId } from '../common/useRequestId';

interface ErrandFormValues {
  circleId: string;
  text: string;
  /** One item per line. */
  itemsText: string;
  dueTimeMs: number | null;
}

interface ErrandForm {
  control: Control<ErrandFormValues>;
  hasUnsavedChanges: boolean;
  submission: AsyncAction;
}

export function useErrandForm(onCreated: () => void): ErrandForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentCircle = useAppSelector(selectCurrentCircle);
  const { getRequestId } = useRequestId();

  const schema = object({
    circleId: string().required(),
    text: buildRequiredTextSchema(
      MAX_ERRAND_TEXT_LENGTH,
      t('errands.textRequired'),
      t
    ),
    itemsText: string()
      .defined()
      .test({
        message: t('errands.tooManyItems', { maxCount: MAX_ERRAND_ITEM_COUNT }),
        test: text => parseErrandItems(text).length <= MAX_ERRAND_ITEM_COUNT,
      })
      .test({
        message: t('errands.itemTooLong', {
          maxLength: MAX_ERRAND_ITEM_LENGTH,
        }),
        test: text =>
          parseErrandItems(text).every(
            item => countCharacters(item) <= MAX_ERRAND_ITEM_LENGTH
          ),
      }),
    dueTimeMs: number().defined().nullable(),
  });
  const { control, formState, handleSubmit } = useForm<ErrandFormValues>({
    defaultValues: {
      circleId: currentCircle?.id,
      text: '',
      itemsText: '',
      dueTimeMs: null,
    },
    resolver: yupResolver(schema),
  });

  const submission = useAsyncAction(() =>
    handleSubmit(async ({ circleId, text, itemsText, dueTimeMs }) => {
      const request = {
        circleId,
        text,
        items: parseErrandItems(itemsText),
        dueAt: dueTimeMs === null ? null : new Date(dueTimeMs).toISOString(),
      };
      await dispatch(createErrand({ ...request, id: getRequestId(request) }));
      onCreated();
    })()
  );

  const hasUnsavedChanges = formState.isDirty && !submission.isRunning;
  return { control, hasUnsavedChanges, submission };
}
