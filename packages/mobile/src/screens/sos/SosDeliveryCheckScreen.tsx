// Test SOS: sends a delivery check, lists each member's result, and shows this phone's own settings.
import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { QueryState } from '../../components/common/QueryState';
import { RowCard } from '../../components/common/RowCard';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { Section } from '../../components/common/Section';
import { SubmitButton } from '../../components/common/SubmitButton';
import { PermissionNotice } from '../../components/permissions/PermissionNotice';
import { DeliveryCheckResultRow } from '../../components/sos/DeliveryCheckResultRow';
import { QuietModeRow } from '../../components/sos/QuietModeRow';
import { StayReachableRow } from '../../components/sos/StayReachableRow';
import { useAsyncAction } from '../../hooks/common/useAsyncAction';
import { useRequestId } from '../../hooks/common/useRequestId';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { ScreenProps } from '../../navigation/routeParams';
import {
  useGetLatestSosDeliveryCheckQuery,
  useStartSosDeliveryCheckMutation,
} from '../../services/api/generatedApi';

export function SosDeliveryCheckScreen({
  navigation,
}: ScreenProps<'SosDeliveryCheck'>): ReactElement {
  const { t, formatters, nowMs } = useWordingContext();
  const checkQuery = useGetLatestSosDeliveryCheckQuery();
  const [startCheck] = useStartSosDeliveryCheckMutation();
  const { getRequestId, resetRequestId } = useRequestId();
  const submission = useAsyncAction(async () => {
    await startCheck({ id: getRequestId(null) }).unwrap();
    resetRequestId();
  });

  return (
    <ScreenLayout
      title={t('sos.check.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton label={t('sos.check.send')} action={submission} />}
    >
      <AppText color="secondaryText">{t('sos.check.hint')}</AppText>
      <QueryState query={checkQuery}>
        {check =>
          check && (
            <Section
              title={t('sos.check.results', {
                time: formatters.formatNearTime(check.createdAt, nowMs),
              })}
              hint={t('sos.check.resultsHint')}
            >
              <RowCard>
                {check.results.map(result => (
                  <DeliveryCheckResultRow
                    key={result.user.id}
                    result={result}
                    sentAt={check.createdAt}
                  />
                ))}
              </RowCard>
            </Section>
          )
        }
      </QueryState>
      <Section title={t('settings.thisPhone')}>
        <PermissionNotice name="notifications" />
        <QuietModeRow />
        <StayReachableRow />
      </Section>
    </ScreenLayout>
  );
}
