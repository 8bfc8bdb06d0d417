import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { NumberedSteps } from '@/components/devices/NumberedSteps';
import { SearchTrouble } from '@/components/devices/SearchTrouble';
import { SettingsButton } from '@/components/devices/SettingsButton';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/components/hooks/useTask';
import { onForegroundChange } from '@/platform/appState';
import { ports } from '@/platform/ports';
import { CableDrawing } from './CableDrawing';
import { EquipmentSheet } from './EquipmentSheet';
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
  const [explaining, setExplaining] = useState(false);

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
      <PageIntro
        title="Plug in and join"
        message="You need an access point that runs OpenWrt. One with no Lanward label may need a computer first."
      />
      <Button kind="plain" label="Will my equipment work?" onPress={() => setExplaining(true)} />
      <CableDrawing />
      <NumberedSteps steps={STEPS} />
      <SettingsButton page="wifi" kind="secondary" />
      <EquipmentSheet visible={explaining} onClose={() => setExplaining(false)} />
    </Screen>
  );
}
