import type { ReactElement } from 'react';
import { useTask } from '@/components/hooks/useTask';
import { Notice } from '@/components/states/Notice';
import { HELPERS_FAULTS, HELPERS_OFFER } from '@/domain/helperWords';
import { useEditsDisabled, useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';
import type { Device } from '@/types/device';
import { quoted } from '@/utils/text';

/** Draws nothing once the device has the latest helpers, or while that is not known. */
export function HelpersNotice({ device: { id, name, helpers, status } }: { device: Device }): ReactElement | null {
  const api = useSiteApi();
  const disabled = useEditsDisabled();
  const install = useTask(async () => {
    await api.installHelpers(id);
    showToast(`${quoted(name)} has the helpers.`);
  });
  if (!helpers || helpers === 'installed' || status !== 'online') return null;
  if (helpers === 'installing')
    return (
      <Notice
        tone="info"
        title="Installing helpers…"
        message={install.error ?? 'It takes about a minute, and its Wi-Fi stays on. You can leave this page.'}
      />
    );

  const fault = helpers === 'missing' ? install.error : HELPERS_FAULTS[helpers];
  return (
    <Notice
      tone={fault ? 'warning' : 'info'}
      title={fault ? 'Helpers not installed' : 'Helpers are recommended'}
      message={fault ?? HELPERS_OFFER}
      actions={[{ label: fault ? 'Retry' : 'Install helpers', onPress: install.run, busy: install.busy, disabled }]}
    />
  );
}
