import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ExtenderConfirm } from '@/components/devices/ExtenderConfirm';
import { ExtenderEntry } from '@/components/devices/ExtenderEntry';
import { ExtenderJoining } from '@/components/devices/ExtenderJoining';
import { reportError } from '@/platform/log';
import { refreshSite, useOpenSite, useSiteApi } from '@/store/openSite';
import type { ExtenderCode } from '@/types/discovery';

export default function AddExtender(): ReactElement {
  const { replace: replaces } = useLocalSearchParams<{ replace?: string }>();
  const api = useSiteApi();
  const [code, setCode] = useState<ExtenderCode | null>(null);
  const [stage, setStage] = useState<'entering' | 'confirming' | 'confirmed'>('entering');
  const [triedSerial, setTriedSerial] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const known = useOpenSite(({ devices }) =>
    devices.find(({ id, serial }) => (replaces ? id === replaces : serial === code?.serial)),
  );
  const progress = useOpenSite(({ adoptions }) => adoptions.find(({ deviceId }) => deviceId === known?.id));

  // Not a task that blocks the next: the owner may correct the code while the last one is still awaited.
  async function add(confirmed: ExtenderCode, name: string | undefined): Promise<void> {
    setError(null);
    setStage('confirmed');
    // A mistyped serial would stay in the list as an extender that never joined.
    const mistyped = api.getDevices().find(({ serial, ip }) => serial === triedSerial && ip === '');
    setTriedSerial(confirmed.serial);
    try {
      if (mistyped && triedSerial !== confirmed.serial) await api.forgetDevice(mistyped.id);
      await api.addExtender(confirmed, { name, replaces });
      await refreshSite();
    } catch (cause) {
      setError(reportError('adding an extender', cause));
      setStage('confirming');
    }
  }

  function offer(next: ExtenderCode): void {
    // The camera keeps reading behind the sheet, and must not swap the code that is being confirmed.
    if (stage !== 'entering') return;
    setError(null);
    setCode(next);
    setStage('confirming');
  }

  if (!api.abilities.adoption) return <Redirect href="/discover" />;
  if (stage === 'confirmed' && progress)
    return <ExtenderJoining progress={progress} onCorrect={() => setStage('entering')} />;
  return (
    <>
      <ExtenderEntry earlier={code} onCode={offer} />
      {code && stage !== 'entering' && (
        <ExtenderConfirm
          code={code}
          place={known?.ip ? known : undefined}
          busy={stage === 'confirmed'}
          error={error}
          onConfirm={(name) => void add(code, name)}
          onClose={() => setStage('entering')}
        />
      )}
    </>
  );
}
