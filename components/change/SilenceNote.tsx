import type { ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { useNow } from '@/components/hooks/useNow';
import { SECOND } from '@/constants/timing';
import { formatCountdown } from '@/utils/format';

/** For a device that has stopped answering in the middle of a change. */
export function SilenceNote({ deadline }: { deadline: number }): ReactElement {
  const leftMs = deadline - useNow(SECOND);
  return (
    <AppText variant="secondary">
      {leftMs > 0
        ? `Check its power and cable. Lanward waits another ${formatCountdown(leftMs)} for it.`
        : 'Check its power and cable. Lanward is looking once more.'}
    </AppText>
  );
}
