import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DiscoverAndAdopt } from '@/components/devices/DiscoverAndAdopt';
import { EnrolmentGuide } from '@/components/devices/EnrolmentGuide';
import { useOpenSite, useSiteApi } from '@/store/openSite';

export default function Discover(): ReactElement {
  const { replace } = useLocalSearchParams<{ replace?: string }>();
  const replaced = useOpenSite(({ devices }) => devices.find(({ id }) => id === replace));
  return useSiteApi().abilities.adoption ? <DiscoverAndAdopt replaced={replaced} /> : <EnrolmentGuide />;
}
