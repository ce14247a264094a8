import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';

interface ChoiceGridProps {
  columnCount: number;
  /** `ChoiceTile`s. */
  children: ReactNode;
}

export function ChoiceGrid({ columnCount, children }: ChoiceGridProps): ReactElement {
  // Rounded down, because widths that add up to over 100% would wrap the last column.
  const width = `${Math.floor(100 / columnCount)}%` as const;
  return (
    <Card style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 8 },
  cell: { paddingVertical: 12 },
});
