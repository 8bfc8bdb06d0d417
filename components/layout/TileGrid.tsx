import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

/** Two columns of equal tiles. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>{Children.map(children, (tile) => tile && <View style={styles.cell}>{tile}</View>)}</View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.sm },
  cell: { width: '50%', padding: space.sm },
});
