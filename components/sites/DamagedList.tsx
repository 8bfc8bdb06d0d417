import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { loadSiteList, startNewList } from '@/store/siteList';
import { BlankState } from '../BlankState';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { useTask } from '../useTask';

export function DamagedList({ fault }: { fault: string }): ReactElement {
  const [asking, setAsking] = useState(false);
  const reload = useTask(loadSiteList);
  const restart = useTask(startNewList);
  return (
    <BlankState icon={CircleAlert} tone="danger" title="Your sites could not be read" message={fault}>
      <Button label="Try again" onPress={reload.run} busy={reload.busy} />
      <Button kind="secondary" label="Start a new list" onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        title="Start a new list?"
        message="Your devices still hold their settings. To get a site back, join its Wi-Fi and choose “Open an existing site”, or connect to its dashboard again."
        confirmLabel="Start a new list"
        onConfirm={restart.run}
        onCancel={() => setAsking(false)}
        busy={restart.busy}
        error={restart.error}
      />
    </BlankState>
  );
}
