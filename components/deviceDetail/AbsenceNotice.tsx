import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Action } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import { offlineAdvice } from '@/domain/problemWords';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import type { Device } from '@/types/device';

/** Why a device is not answering, and the ways to get it, or its place, back. */
export function AbsenceNotice({ device }: { device: Device }): ReactElement | null {
  const { id, type, status, family, restarting } = device;
  const { abilities } = useSiteApi();
  const editsDisabled = useEditsDisabled();
  const isOnlyAccessPoint = useOpenSite(({ devices }) => !devices.some((one) => one.id !== id && one.type === 'ap'));
  if (restarting) return <Notice tone="info" message="It is restarting, which takes a minute or two." />;

  const isExtender = type === 'extender';
  const pathname = isExtender ? '/extenders/new' : '/discover';
  const replace = { label: 'Replace', onPress: () => router.push({ pathname, params: { replace: id } }) };
  const isReplaceable = abilities.adoption && family !== 'stack';
  // A new router usually has the old one's address, and so shows as a changed certificate.
  if (isReplaceable && device.problem?.kind === 'certificate')
    return (
      <Notice tone="info" message="Another box in its place can take over its name and job." actions={[replace]} />
    );
  // While nothing answers, the phone is more likely away than every device dead.
  if (status !== 'offline' || (editsDisabled && !isOnlyAccessPoint)) return null;

  const actions: Action[] = [
    ...(isExtender ? [{ label: 'Scan its label', onPress: () => router.push(pathname) }] : []),
    replace,
  ];
  const replacing = isReplaceable ? ' If it is broken, a new one can take over its name and its job.' : '';
  return (
    <Notice
      tone="warning"
      message={`It is not answering. ${offlineAdvice(type)}${replacing}`}
      actions={isReplaceable ? actions : []}
    />
  );
}
