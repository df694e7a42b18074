// Renders a query's last response, or else its loading or error state.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { spacing } from '../../theme/tokens';
import { ErrorNotice } from './ErrorNotice';

interface QueryStateProps<Data> {
  query: {
    data?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  children(data: Data): ReactNode;
}

export function QueryState<Data>({
  query,
  children,
}: QueryStateProps<Data>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  if (query.error && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xxl },
});
