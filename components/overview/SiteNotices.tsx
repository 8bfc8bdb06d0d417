import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { devicesIn } from '@/domain/pushOutcome';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import type { Device } from '@/types/device';
import { listInWords } from '@/utils/text';
import { UnsettledChange } from '../change/LastChange';
import { ProblemNotice } from '../deviceDetail/ProblemNotice';
import { Notice } from '@/components/states/Notice';

/** What the owner must still do for this site. */
export function SiteNotices(): ReactElement {
  const { abilities } = useSiteApi();
  const devices = useOpenSite((open) => open.devices);
  const setupIsOpen = useOpenSite((open) => open.openSetup !== null);
  const hasNetwork = useOpenSite((open) => open.networks.length + open.otherNetworks.length > 0);
  const disabled = useEditsDisabled();
  const report = useOpenSite((open) => (open.push?.running ? null : open.push));
  const inDoubt = report ? devicesIn(report, 'unverified').map(({ deviceId }) => deviceId) : [];
  // These two have a notice for the whole site.
  const isToldAbove = ({ id, problem }: Device): boolean =>
    (setupIsOpen && problem?.kind === 'setupOpen') || (inDoubt.includes(id) && problem?.kind === 'notice');
  const troubled = devices.filter((device) => device.problem && !isToldAbove(device));
  return (
    <>
      <UnsettledChange />
      {setupIsOpen && (
        <Notice
          tone="warning"
          title="The setup Wi-Fi is still on"
          message="Anyone who can read a device’s label can join it. Move this phone to your own Wi-Fi, and Lanward turns it off."
          actions={[{ label: 'Finish setup', onPress: () => router.push('/setup/finish') }]}
        />
      )}
      {troubled.length > 2 ? (
        <Notice
          tone="warning"
          title={`${troubled.length} devices need attention`}
          message={`${listInWords(troubled.map((device) => device.name))}. Open each one to see what to do.`}
          actions={[{ label: 'Show devices', onPress: () => router.navigate('/devices') }]}
        />
      ) : (
        troubled.map((device) => <ProblemNotice key={device.id} device={device} title={device.name} />)
      )}
      {devices.length === 0 && abilities.adoption && (
        <Notice
          tone="info"
          title="This site has no devices yet"
          message="Plug in an access point, then let Lanward find it."
          actions={[{ label: 'Find devices', onPress: () => router.push('/discover') }]}
        />
      )}
      {devices.length > 0 && !hasNetwork && abilities.adoption && (
        <Notice
          tone="info"
          title="No Wi-Fi is on air yet"
          actions={[{ label: 'Add a network', disabled, onPress: () => router.push('/networks/new') }]}
        />
      )}
    </>
  );
}
