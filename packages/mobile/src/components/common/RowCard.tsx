// A card that holds a list of rows.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { RowGroup } from './RowGroup';

interface RowCardProps {
  children: ReactNode;
}

export function RowCard({ children }: RowCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
