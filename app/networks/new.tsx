import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NetworkForm } from '@/components/network/NetworkForm';
import { offeredPurposes } from '@/domain/purposes';
import { useSiteApi } from '@/store/openSite';

export default function NewNetwork(): ReactElement {
  const { purpose } = useLocalSearchParams<{ purpose?: string }>();
  return <NetworkForm purpose={offeredPurposes(useSiteApi().abilities).find((offered) => offered === purpose)} />;
}
