import type { ReactElement } from 'react';
import { removeSite } from '@/store/openSite';
import { showToast } from '@/store/toast';
import type { Site } from '@/types/site';
import { quoted } from '@/utils/text';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useTask } from '@/components/hooks/useTask';

const WAY_BACK = {
  local: 'To manage it again, you will need its admin password: choose “Open an existing site” while on its Wi-Fi.',
  dashboard: 'To manage it again, connect to its dashboard.',
};

interface Props {
  site: Site;
  onClose: () => void;
  onRemoved?: () => void;
}

export function RemoveSiteDialog({ site, onClose, onRemoved }: Props): ReactElement {
  const remove = useTask(async () => {
    await removeSite(site);
    showToast(`${quoted(site.name)} was removed from this phone.`);
    onRemoved?.();
  });
  return (
    <ConfirmDialog
      visible
      danger
      title={`Remove ${quoted(site.name)}?`}
      message={`Its data and passwords leave this phone. The Wi-Fi keeps running. ${WAY_BACK[site.mode]}`}
      confirmLabel="Remove"
      onConfirm={remove.run}
      onCancel={onClose}
      busy={remove.busy}
      error={remove.error}
    />
  );
}
