import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { loadSiteList, startNewList } from '@/store/siteList';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useTask } from '@/components/hooks/useTask';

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
        message="Local sites that can still be read go on the new list. The rest are erased from this phone, with their passwords. Your equipment keeps its settings: choose “Open an existing site”, or connect to the dashboard again."
        confirmLabel="Start a new list"
        onConfirm={restart.run}
        onCancel={() => setAsking(false)}
        busy={restart.busy}
        error={restart.error}
      />
    </BlankState>
  );
}
