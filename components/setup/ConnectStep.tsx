import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { NumberedSteps } from '@/components/devices/NumberedSteps';
import { SearchTrouble } from '@/components/devices/SearchTrouble';
import { SettingsButton } from '@/components/devices/SettingsButton';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { Sheet } from '@/components/overlays/Sheet';
import { useTask } from '@/components/hooks/useTask';
import { onForegroundChange } from '@/platform/appState';
import { ports } from '@/platform/ports';
import { CableDrawing } from './CableDrawing';
import { PageIntro } from './PageIntro';
import { StepHeader } from './StepHeader';
import type { Wizard } from './useWizard';

const STEPS = [
  'Run a cable from your internet router to a LAN port on the access point, and switch it on. If it is to be your router, the internet line goes in its WAN port.',
  'After two minutes, join the setup Wi-Fi on its label: point this phone’s camera at the QR code. Stay on it, even if it has no internet.',
  'Allow Lanward to reach your local network, if this phone asks.',
];

export function ConnectStep({ wizard: { search, next } }: { wizard: Wizard }): ReactElement {
  const [denied, setDenied] = useState(false);
  const [unlabelled, setUnlabelled] = useState(false);

  const asking = useTask(async () => {
    if ((await ports.link.askPermission()) === 'denied') return setDenied(true);
    void search.start();
    next();
  });

  const askAgain = useEffectEvent(() => void asking.run());
  useEffect(() => onForegroundChange((foreground) => foreground && denied && askAgain()), [denied]);

  const header = <StepHeader step="connect" />;
  if (denied)
    return (
      <Screen white header={header}>
        <SearchTrouble obstacle={{ kind: 'permission' }} onRetry={asking.run} />
      </Screen>
    );
  return (
    <Screen
      white
      header={header}
      footer={
        <>
          <Notice tone="danger" message={asking.error} />
          <Button large label="Allow access and find devices" onPress={asking.run} busy={asking.busy} />
        </>
      }
    >
      <PageIntro title="Plug in and join" />
      <CableDrawing />
      <NumberedSteps steps={STEPS} />
      <SettingsButton page="wifi" kind="secondary" />
      <Button kind="plain" label="My device has no label" onPress={() => setUnlabelled(true)} />
      <Sheet visible={unlabelled} title="A device with no label" onClose={() => setUnlabelled(false)}>
        <AppText variant="title">If it already runs OpenWrt on your network</AppText>
        <AppText>
          Stay on your usual Wi-Fi and carry on. Lanward finds it, asks for its password and keeps its networks.
        </AppText>
        <AppText variant="title">If OpenWrt was only just installed</AppText>
        <AppText>
          Its Wi-Fi is off, so a phone cannot reach it yet. It must be prepared once from a computer, with the
          prepare.sh script that comes with Lanward. That makes the label. Whoever supplied the device can do it.
        </AppText>
      </Sheet>
    </Screen>
  );
}
