import type { ReactElement } from 'react';
import { DiscoverAndAdopt } from '@/components/devices/DiscoverAndAdopt';
import { EnrolmentGuide } from '@/components/devices/EnrolmentGuide';
import { useSiteApi } from '@/store/openSite';

export default function Discover(): ReactElement {
  return useSiteApi().abilities.adoption ? <DiscoverAndAdopt /> : <EnrolmentGuide />;
}
