// Stacks rows with a hairline between each two.
import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';

interface RowGroupProps {
  children: ReactNode;
}

export function RowGroup({ children }: RowGroupProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  separated: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
