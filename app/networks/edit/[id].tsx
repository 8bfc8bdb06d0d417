import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MissingPage } from '@/components/states/MissingPage';
import { NetworkForm } from '@/components/network/NetworkForm';
import { useSiteApi } from '@/store/openSite';

export default function EditNetwork(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const api = useSiteApi();
  // Read once, so that a poll never replaces or closes a form that is being filled in.
  const [network] = useState(() => api.getWirelessNetworks().find((one) => one.id === id));
  if (network) return <NetworkForm network={network} />;
  return <MissingPage title="Edit network" message="This network was deleted, perhaps from another phone." />;
}
