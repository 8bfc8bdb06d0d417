import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Unplug from 'lucide-react-native/icons/unplug';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useOpenSite } from '@/store/openSite';
import type { Device } from '@/types/device';
import { FigureTile } from '@/components/display/FigureTile';
import { TileGrid } from '@/components/layout/TileGrid';

const useDeviceCount = (status: Device['status']): number =>
  useOpenSite((open) => open.devices.filter((device) => device.status === status).length);

const showDevices = (): void => router.navigate('/devices');

export function SiteFigures(): ReactElement {
  const online = useDeviceCount('online');
  const adopting = useDeviceCount('adopting');
  const failed = useDeviceCount('error');
  const offline = useDeviceCount('offline') + failed;
  const clients = useOpenSite((open) => open.status.clientCount);
  const networks = useOpenSite((open) => open.networks.length + open.otherNetworks.length);
  return (
    <TileGrid>
      <FigureTile
        icon={CircleCheck}
        label="Devices online"
        value={String(online)}
        note={adopting > 0 ? `${adopting} more being set up` : undefined}
        onPress={showDevices}
      />
      <FigureTile
        icon={Unplug}
        label="Devices offline"
        value={String(offline)}
        note={failed > 0 ? `${failed} with an error` : undefined}
        tone={offline > 0 ? 'danger' : 'neutral'}
        onPress={showDevices}
      />
      <FigureTile
        icon={Users}
        label="Wi-Fi clients"
        value={String(clients ?? '–')}
        onPress={() => router.push('/access')}
      />
      <FigureTile
        icon={Wifi}
        label="Wi-Fi networks"
        value={String(networks)}
        onPress={() => router.navigate('/network')}
      />
    </TileGrid>
  );
}
