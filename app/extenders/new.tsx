import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { ExtenderEntry } from '@/components/devices/ExtenderEntry';
import { ExtenderJoining } from '@/components/devices/ExtenderJoining';
import { Notice } from '@/components/states/Notice';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { useTask } from '@/components/hooks/useTask';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import type { ExtenderCode } from '@/types/discovery';

export default function AddExtender(): ReactElement {
  const api = useSiteApi();
  const [code, setCode] = useState<ExtenderCode | null>(null);
  const [stage, setStage] = useState<'entering' | 'confirming' | 'confirmed'>('entering');
  const [triedSerial, setTriedSerial] = useState<string | null>(null);
  const adding = useTask(async (confirmed: ExtenderCode) => {
    setStage('confirmed');
    // A mistyped serial would stay in the list as an extender that never joined.
    const mistyped = api.getDevices().find(({ serial, ip }) => serial === triedSerial && ip === '');
    if (mistyped && triedSerial !== confirmed.serial) await api.forgetDevice(mistyped.id);
    setTriedSerial(confirmed.serial);
    await api.addExtender(confirmed);
  });
  const progress = useOpenSite(({ devices, adoptions }) => {
    const extender = devices.find((device) => device.serial === code?.serial);
    return adoptions.find((adoption) => adoption.deviceId === extender?.id);
  });

  function offer(next: ExtenderCode): void {
    // The camera keeps reading behind the sheet, and must not swap the code that is being confirmed.
    if (stage !== 'entering') return;
    adding.clear();
    setCode(next);
    setStage('confirming');
  }

  if (!api.abilities.adoption) return <Redirect href="/discover" />;
  if (stage === 'confirmed' && progress && !adding.error)
    return <ExtenderJoining progress={progress} onCorrect={() => setStage('entering')} />;
  return (
    <>
      <ExtenderEntry earlier={code} onCode={offer} />
      {code && (
        <Sheet
          visible={stage !== 'entering'}
          title="Add this extender?"
          onClose={adding.busy ? undefined : () => setStage('entering')}
          footer={<Button large label="Add extender" onPress={() => void adding.run(code)} busy={adding.busy} />}
        >
          <Card flush>
            <Row
              title={code.model ?? 'Extender'}
              caption={`Serial number ${code.serial}`}
              leading={<DeviceIcon type="extender" />}
            />
          </Card>
          <AppText variant="secondary">
            Check that this matches its label, and that it is plugged in near an access point. Your Wi-Fi may pause for
            a few seconds while it joins.
          </AppText>
          <Notice tone="danger" message={adding.error} />
        </Sheet>
      )}
    </>
  );
}
