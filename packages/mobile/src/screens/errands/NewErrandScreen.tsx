// Asks a circle for one errand.

import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoicePills } from '../../components/common/ChoicePills';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { FormField } from '../../components/common/FormField';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { SubmitButton } from '../../components/common/SubmitButton';
import { DueTimeRows } from '../../components/errands/DueTimeRows';
import { useErrandForm } from '../../hooks/errands/useErrandForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { selectCircles } from '../../store/circles/circleSelectors';
import { useAppSelector } from '../../store/hooks';

export function NewErrandScreen({
  navigation,
}: ScreenProps<'NewErrand'>): ReactElement {
  const { t } = useTranslation();
  const circles = useAppSelector(selectCircles);
  const { control, hasUnsavedChanges, submission } = useErrandForm(
    navigation.goBack
  );

  return (
    <ScreenLayout
      title={t('errands.new')}
      onBack={navigation.goBack}
      footer={<SubmitButton label={t('errands.send')} action={submission} />}
    >
      <DiscardGuard hasUnsavedChanges={hasUnsavedChanges} />
      <FormField
        control={control}
        name="text"
        label={t('errands.text')}
        placeholder={t('errands.textExample')}
        autoFocus
        multiline
        style={styles.text}
      />
      <FormField
        control={control}
        name="itemsText"
        label={t('errands.items')}
        hint={t('errands.itemsHint')}
        multiline
        style={styles.items}
      />
      <Controller
        control={control}
        name="dueTimeMs"
        render={({ field }) => (
          <DueTimeRows timeMs={field.value} onChange={field.onChange} />
        )}
      />
      {circles.length > 1 && (
        <Section title={t('errands.circle')}>
          <Controller
            control={control}
            name="circleId"
            render={({ field }) => (
              <ChoicePills
                label={t('errands.circle')}
                options={circles.map(({ id, name }) => ({
                  value: id,
                  label: name,
                }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Section>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 72, textAlignVertical: 'top' },
  items: { minHeight: 112, textAlignVertical: 'top' },
});
