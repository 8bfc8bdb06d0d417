import type { ReactElement } from 'react';
import type { Device } from '@/types/device';
import { StatusBadge, type BadgeLook } from './StatusBadge';

export const DEVICE_STATUS_LOOKS: Record<Device['status'], BadgeLook> = {
  discovered: { label: 'Discovered', tone: 'neutral' },
  adopting: { label: 'Adopting', tone: 'info' },
  online: { label: 'Online', tone: 'accent' },
  offline: { label: 'Offline', tone: 'danger' },
  error: { label: 'Error', tone: 'danger' },
};

const RESTARTING: BadgeLook = { label: 'Restarting', tone: 'info' };

export function DeviceBadge({ status, restarting }: Pick<Device, 'status' | 'restarting'>): ReactElement {
  return <StatusBadge {...(restarting ? RESTARTING : DEVICE_STATUS_LOOKS[status])} />;
}
