import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '@/constants/theme';
import { useTask } from './useTask';

export function usePullToRefresh(refresh?: () => Promise<unknown>): ReactElement<RefreshControlProps> | undefined {
  const task = useTask(async () => refresh?.());
  if (!refresh) return undefined;
  return (
    <RefreshControl refreshing={task.busy} onRefresh={task.run} tintColor={colors.accent} colors={[colors.accent]} />
  );
}
