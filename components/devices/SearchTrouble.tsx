import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { LinkState } from '@/api/ports';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import type { SearchObstacle } from '@/store/deviceSearch';
import { SettingsButton } from './SettingsButton';

interface Props {
  /** Null when the search ran and found nothing. */
  obstacle: SearchObstacle | null;
  link?: LinkState | null;
  /** More about what was looked for, when nothing was found. */
  hint?: string;
  onRetry: () => void;
}

/** Why no device is listed, and what to do about it. */
export function SearchTrouble({ obstacle, link, hint, onRetry }: Props): ReactElement {
  const retry = <Button label="Retry" kind="secondary" onPress={onRetry} />;
  switch (obstacle?.kind) {
    case 'permission':
      return (
        <BlankState
          icon={ShieldOff}
          tone="warning"
          title="Local network access is off"
          message="Lanward talks to your equipment directly over your Wi-Fi, and cannot look for it without this permission. In settings, turn on Local Network for Lanward, then come back."
        >
          <SettingsButton page="app" />
          {retry}
        </BlankState>
      );
    case 'noWifi':
      return (
        <BlankState
          icon={WifiOff}
          tone="warning"
          title={link?.mobileData ? 'This phone is on mobile data' : 'This phone is not on Wi-Fi'}
          message="Devices can only be found over Wi-Fi. Join your business’s Wi-Fi, or the setup network on a new access point’s label, then come back."
        >
          <SettingsButton page="wifi" />
          {retry}
        </BlankState>
      );
    case 'failed':
      return (
        <BlankState icon={CircleAlert} tone="danger" title="The search stopped" message={obstacle.message}>
          {retry}
        </BlankState>
      );
    case undefined:
      return (
        <BlankState
          icon={SearchX}
          tone="neutral"
          title="No devices found"
          message={`Check the cabling and power, and give a device two minutes to start. This phone must be on the same network, not a guest one. ${hint ?? ''}`.trim()}
        >
          {link?.vpn && (
            <Notice
              tone="warning"
              title="A VPN is on"
              message="That is the likely cause: a VPN can hide the devices around you. Turn it off, then retry."
            />
          )}
          <Button label="Retry" onPress={onRetry} />
        </BlankState>
      );
  }
}
