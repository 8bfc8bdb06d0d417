import Settings from 'lucide-react-native/icons/settings';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import { useTask } from '@/components/hooks/useTask';
import { openAppSettings, openWifiSettings } from '@/platform/systemSettings';

const PAGES = {
  app: { label: 'Open settings', icon: Settings, open: openAppSettings },
  wifi: { label: 'Open Wi-Fi settings', icon: Wifi, open: openWifiSettings },
};

interface Props {
  page: keyof typeof PAGES;
  kind?: 'primary' | 'secondary';
  large?: boolean;
}

/** Leads to the phone's own settings. */
export function SettingsButton({ page, ...look }: Props): ReactElement {
  const { label, icon, open } = PAGES[page];
  const opening = useTask(open);
  return (
    <>
      <Button label={label} icon={icon} onPress={opening.run} {...look} />
      <Notice tone="danger" message={opening.error && 'Settings did not open. Open it from your home screen.'} />
    </>
  );
}
