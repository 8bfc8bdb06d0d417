import type { ReactElement } from 'react';
import { ChangeList } from '@/components/change/ChangeList';
import { UndoButton } from '@/components/change/LastChange';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { useOpenSite } from '@/store/openSite';
import type { ListedChange } from '@/types/history';
import { formatInZone } from '@/utils/time';

export function HistoryCard({ entry }: { entry: ListedChange }): ReactElement {
  const { at, phone, byThisPhone, isLastPush, changes } = entry;
  const timeZone = useOpenSite((open) => open.site.timeZone);
  return (
    <Card>
      <ChangeList changes={changes} />
      <AppText variant="secondary">
        {formatInZone(at, timeZone, 'EEE d MMM yyyy, HH:mm')} · {byThisPhone ? 'This phone' : phone}
      </AppText>
      {isLastPush && <UndoButton label="Undo this change" />}
    </Card>
  );
}
