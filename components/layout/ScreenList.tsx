import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { column, space } from '@/constants/theme';
import { usePullToRefresh } from '@/components/hooks/usePullToRefresh';

interface Props<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  gap?: number;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list that fills a `<Screen scroll={false}>`, with room at its end for a snack bar. */
export function ScreenList<Item>({ gap = space.md, onRefresh, ...list }: Props<Item>): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      maxToRenderPerBatch={3}
      windowSize={3}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { gap }]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ content: { ...column, flexGrow: 1, padding: space.lg, paddingBottom: 96 } });
