import { useState, type ReactElement } from 'react';
import { useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';
import type { Device } from '@/types/device';
import { isSiteError } from '@/types/errors';
import { adminPasswordSchema } from '@/types/site';
import { quoted } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Field } from '@/components/fields/Field';
import { goBack } from '@/components/shell/navigation';
import { useTask } from '@/components/hooks/useTask';
import { LinkCutDialog } from './LinkCutDialog';

const WHAT_REMOVING_DOES: Record<Device['family'], string> = {
  prepared: 'Your Wi-Fi networks and admin password are taken off it, and it is ready to be adopted again.',
  stock: 'It gets its own settings back, and its log is cleared. Your Wi-Fi networks and admin password come off it.',
  stack: 'Lanward stops watching it and drops its sign-in. Nothing changes on the switches.',
  dashboard:
    'The dashboard tells it to drop its settings, Wi-Fi included, and then deletes it for everyone. Nothing confirms that it did, so it may keep your Wi-Fi passwords. Reset it before you pass it on.',
};

const VLAN_SETUP_STAYS =
  'One change stays: its ports remain set up for VLANs, because undoing that could cut it off. They work as before.';

function whatRemovingDoes({ family, helpers, keepsVlanSetup }: Device): string {
  if (family !== 'stock') return WHAT_REMOVING_DOES[family];
  const then = helpers === 'installed' ? 'So do Lanward’s helpers.' : 'This takes a minute or two.';
  return `${WHAT_REMOVING_DOES.stock} ${then}${keepsVlanSetup ? `\n\n${VLAN_SETUP_STAYS}` : ''}`;
}

const isOutOfReach = ({ status, problem }: Device): boolean =>
  status === 'offline' || problem?.kind === 'certificate' || problem?.kind === 'signIn';

export function RemoveDeviceDialog({ device, onClose }: { device: Device; onClose: () => void }): ReactElement {
  const api = useSiteApi();
  const holdsSecrets = device.family === 'prepared' || device.family === 'stock';
  const needsPassword = device.family === 'stock';
  const [forgetting, setForgetting] = useState(device.family !== 'stack' && isOutOfReach(device));
  const [password, setPassword] = useState('');
  // Held, because the device changes while it is being removed.
  const [message] = useState(() => whatRemovingDoes(device));
  const [tried, setTried] = useState(false);
  const passwordFault = needsPassword ? adminPasswordSchema.safeParse(password).error?.issues[0]?.message : undefined;
  const name = quoted(device.name);

  const remove = useTask(async () => {
    const caveat = await (forgetting
      ? api.forgetDevice(device.id)
      : api.removeDevice(device.id, needsPassword ? password : undefined));
    showToast(`${name} is no longer part of this site.${caveat ? ` ${caveat}` : ''}`);
    goBack();
  });
  const shared = { danger: true, onConfirm: remove.run, onCancel: onClose, busy: remove.busy, error: remove.error };

  if (forgetting)
    return (
      <ConfirmDialog
        visible
        title={`Forget ${name}?`}
        message={`${holdsSecrets ? 'Lanward cannot reach it, so it keeps your Wi-Fi and admin passwords.' : 'It is deleted from the dashboard, for everyone. It is offline, so it keeps your Wi-Fi passwords.'} Reset it before you pass it on. If it is lost or stolen, change those passwords.`}
        confirmLabel="Forget"
        {...shared}
      />
    );

  return (
    <LinkCutDialog
      deviceId={device.id}
      title={`Remove ${name}?`}
      message={message}
      consequence={`It may be connected through ${name}. To keep managing this site, it must be in range of another access point.`}
      confirmLabel="Remove"
      ready={() => {
        setTried(true);
        return !passwordFault;
      }}
      {...shared}
    >
      {needsPassword && (
        <Field
          secret
          label="Password to leave on it"
          hint="Write it down. You will need it to sign in to this device again."
          value={password}
          onChangeText={setPassword}
          error={tried ? passwordFault : null}
        />
      )}
      {holdsSecrets && isSiteError(remove.cause, 'unreachable', 'certificate', 'signIn') && (
        <Button
          kind="secondary"
          label="Forget it instead"
          onPress={() => {
            remove.clear();
            setForgetting(true);
          }}
        />
      )}
    </LinkCutDialog>
  );
}
