// Shows a join code in large type, with its expiry.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useServerTime } from '../../hooks/common/useServerTime';
import type { JoinCodeResponse } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface JoinCodeCardProps {
  joinCode: JoinCodeResponse;
}

const GROUP_LENGTH = 4;

export function JoinCodeCard({
  joinCode: { code, expiresAt },
}: JoinCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const nowMs = useServerTime();
  return (
    <Card style={styles.card}>
      <AppText
        selectable
        variant="headline"
        testID="join-code"
        style={styles.code}
      >
        {code.slice(0, GROUP_LENGTH)}-{code.slice(GROUP_LENGTH)}
      </AppText>
      <AppText variant="secondary" isCentered>
        {t('contacts.codeExpiry', { time: formatDayAndTime(expiresAt, nowMs) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  code: { letterSpacing: 3, writingDirection: 'ltr' },
});
