// Takes a child's name and birth year, and issues the join code.

import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { AppText } from '../../components/common/AppText';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { FormField } from '../../components/common/FormField';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SubmitButton } from '../../components/common/SubmitButton';
import { MAX_CHILD_AGE_YEARS, MAX_NAME_LENGTH } from '../../config/limits';
import { buildRequiredTextSchema } from '../../helpers/fieldSchemas';
import { parseYear } from '../../helpers/years';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useServerTime } from '../../hooks/common/useServerTime';
import type { ScreenProps } from '../../navigation/routeParams';
import { useIssueChildCodeMutation } from '../../services/api/generatedApi';

export function AddChildScreen({
  navigation,
  route,
}: ScreenProps<'AddChild'>): ReactElement {
  const { circleId } = route.params;
  const { t } = useTranslation();
  const { getRequestId } = useRequestId();
  const [issueChildCode] = useIssueChildCodeMutation();
  const maxYear = new Date(useServerTime()).getUTCFullYear();
  const minYear = maxYear - MAX_CHILD_AGE_YEARS;

  const schema = object({
    childName: buildRequiredTextSchema(
      MAX_NAME_LENGTH,
      t('circles.children.nameRequired'),
      t
    ),
    birthYear: string()
      .defined()
      .test({
        message: t('circles.children.invalidBirthYear', { minYear, maxYear }),
        test: year => parseYear(year) >= minYear && parseYear(year) <= maxYear,
      }),
  });
  const { control, formState, handleSubmit, setFocus } = useForm({
    defaultValues: { childName: '', birthYear: '' },
    resolver: yupResolver(schema),
  });
  const submission = useAsyncAction(() =>
    handleSubmit(async ({ childName, birthYear }) => {
      const request = { circleId, childName, birthYear: parseYear(birthYear) };
      const joinCode = await issueChildCode({
        ...request,
        id: getRequestId(request),
      }).unwrap();
      navigation.replace('ChildCode', {
        childName,
        joinCode,
        approvalKind: 'child_account',
      });
    })()
  );

  return (
    <ScreenLayout
      title={t('circles.children.add')}
      onBack={navigation.goBack}
      footer={
        <SubmitButton
          label={t('circles.children.getCode')}
          action={submission}
        />
      }
    >
      <DiscardGuard
        hasUnsavedChanges={formState.isDirty && !submission.isRunning}
      />
      <AppText color="secondaryText">{t('circles.children.addHint')}</AppText>
      <FormField
        control={control}
        name="childName"
        label={t('circles.children.name')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('birthYear')}
      />
      <FormField
        control={control}
        name="birthYear"
        label={t('circles.children.birthYear')}
        inputMode="numeric"
        onSubmitEditing={() => submission.run()}
      />
    </ScreenLayout>
  );
}
