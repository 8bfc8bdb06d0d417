import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/states/Notice';
import { describeTrouble, type Verdict } from '@/domain/healthWords';
import { useOpenSite } from '@/store/openSite';

/** What keeps one network, or any, from working. The most pressing comes first. */
export function useTroubles(networkId?: string): ReturnType<typeof describeTrouble>[] {
  const troubles = useOpenSite(({ status }) => status.health?.troubles);
  const networks = useOpenSite((open) => open.networks);
  const devices = useOpenSite((open) => (troubles?.length ? open.devices : undefined));
  return (troubles ?? [])
    .filter((trouble) => trouble.networkId === (networkId ?? trouble.networkId))
    .map((trouble) => describeTrouble(trouble, networks, devices ?? []));
}

export function VerdictNotice({ tone, title, message, deviceId: id }: Verdict): ReactElement {
  const name = useOpenSite(({ devices }) => devices.find((device) => device.id === id)?.name);
  const open = {
    label: `Open ${name}`,
    onPress: () => id && router.push({ pathname: '/devices/[id]', params: { id } }),
  };
  return <Notice tone={tone} title={title} message={message} actions={name ? [open] : []} />;
}

export function NetworkTroubles(): ReactElement[] {
  return useTroubles().map((trouble) => <VerdictNotice key={trouble.title + trouble.message} {...trouble} />);
}
