import type { ReactElement } from 'react';
import { NetworkForm } from '@/components/network/NetworkForm';

export default function NewNetwork(): ReactElement {
  return <NetworkForm />;
}
