import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeviceView } from '@/components/deviceDetail/DeviceView';
import { MissingPage } from '@/components/states/MissingPage';
import { useOpenSite } from '@/store/openSite';

export default function DevicePage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const device = useOpenSite((open) => open.devices.find((candidate) => candidate.id === id));
  return device ? (
    <DeviceView device={device} />
  ) : (
    <MissingPage title="Device" message="This device is not part of the site any more." />
  );
}
