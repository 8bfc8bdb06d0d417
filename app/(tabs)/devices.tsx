import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Router from 'lucide-react-native/icons/router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { AddDeviceButtons } from '@/components/devices/AddDeviceButtons';
import { ClashNotice } from '@/components/devices/ClashNotice';
import { DeviceCard } from '@/components/devices/DeviceCard';
import { DeviceListTools } from '@/components/devices/DeviceListTools';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { SiteHeader } from '@/components/layout/SiteHeader';
import { space } from '@/constants/theme';
import { arrangeDevices, type DeviceView } from '@/domain/deviceList';
import { refreshSite, useOpenSite, useSiteApi } from '@/store/openSite';

const EVERY_DEVICE = { query: '', filter: 'all' } as const;

export default function DevicesTab(): ReactElement {
  const { abilities } = useSiteApi();
  const devices = useOpenSite((open) => open.devices);
  const [view, setView] = useState<DeviceView>({ ...EVERY_DEVICE, order: 'status' });
  const listed = useMemo(() => arrangeDevices(devices, view), [devices, view]);

  const blank =
    devices.length === 0 ? (
      <BlankState
        icon={Router}
        title="No devices yet"
        message="Plug in an access point or a switch, then tap Discover to add it."
      />
    ) : (
      <BlankState icon={SearchX} tone="neutral" title="No devices match" message="Try another word or filter.">
        <Button kind="secondary" label="Show all devices" onPress={() => setView({ ...view, ...EVERY_DEVICE })} />
      </BlankState>
    );

  return (
    <Screen scroll={false} header={<SiteHeader title="Devices" />}>
      <ScreenList
        data={listed}
        keyExtractor={(device) => device.id}
        renderItem={({ item }) => <DeviceCard device={item} />}
        initialNumToRender={4}
        onRefresh={refreshSite}
        // A new order redraws every card in the window, so it is kept small.
        windowSize={3}
        ListHeaderComponentStyle={styles.top}
        ListHeaderComponent={
          <>
            <AddDeviceButtons />
            <ClashNotice />
            {devices.length > 0 && <DeviceListTools view={view} onChange={setView} />}
          </>
        }
        ListEmptyComponent={blank}
        ListFooterComponent={
          abilities.stacks ? (
            <Button kind="plain" icon={Layers} label="Add switch stack" onPress={() => router.push('/stacks/new')} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.md } });
