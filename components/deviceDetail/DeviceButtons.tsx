import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useEditsDisabled, useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';
import type { Device } from '@/types/device';
import { quoted } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { useLocate } from '@/components/devices/useLocate';
import { Notice } from '@/components/states/Notice';
import { useTask } from '@/components/hooks/useTask';
import { LinkCutDialog } from './LinkCutDialog';

export function DeviceButtons({ device }: { device: Device }): ReactElement {
  const api = useSiteApi();
  const disabled = useEditsDisabled() || device.status !== 'online' || device.restarting;
  const [asking, setAsking] = useState(false);
  const [answer, setAnswer] = useState<string>();
  const name = quoted(device.name);

  const locate = useLocate(device.name, () => api.locate(device.id));
  const reboot = useTask(async () => {
    const said = await api.reboot(device.id);
    setAsking(false);
    if (said) setAnswer(said);
    else showToast(`${name} is rebooting.`);
  });

  return (
    <>
      <View style={styles.buttons}>
        {api.abilities.locate && device.family !== 'stack' && (
          <Button
            kind="secondary"
            label="Locate"
            icon={Lightbulb}
            onPress={locate.run}
            busy={locate.busy}
            disabled={disabled}
            style={styles.button}
          />
        )}
        <Button
          kind="secondary"
          label="Reboot"
          icon={RotateCw}
          onPress={() => setAsking(true)}
          disabled={disabled}
          style={styles.button}
        />
      </View>
      <Notice tone="danger" message={locate.error} />
      <Notice tone="info" message={answer} />
      {asking && (
        <LinkCutDialog
          deviceId={device.id}
          title={`Reboot ${name}?`}
          message="Everything connected through it is cut off for a few minutes. Its settings are kept."
          consequence={`It may be connected through ${name}. If the Wi-Fi drops, join it again once the device is back.`}
          confirmLabel="Reboot"
          onConfirm={reboot.run}
          onCancel={() => {
            setAsking(false);
            reboot.clear();
          }}
          busy={reboot.busy}
          error={reboot.error}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
