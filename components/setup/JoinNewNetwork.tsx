import { router } from 'expo-router';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { SettingsButton } from '@/components/devices/SettingsButton';
import { JoinDetails } from '@/components/network/JoinDetails';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/components/hooks/useTask';
import { useSiteApi } from '@/store/openSite';
import type { WifiJoin } from '@/types/push';
import { quoted } from '@/utils/text';
import { PageIntro } from './PageIntro';

interface Props {
  header: ReactElement;
  /** Null when the site has no network to move to. */
  network: WifiJoin | null;
}

/** Moves the owner off the setup network, which stays on air until they have left it. */
export function JoinNewNetwork({ header, network }: Props): ReactElement {
  const api = useSiteApi();
  const closing = useTask(() => api.closeSetupNetworks());
  const next = network ? (
    <SettingsButton page="wifi" large />
  ) : (
    <Button large label="Add a network" onPress={() => router.push('/networks/new')} />
  );
  return (
    <Screen
      white
      header={header}
      footer={
        <>
          <Notice tone="danger" message={closing.error} />
          {next}
          <Button
            kind="secondary"
            label={network ? 'I have joined' : 'I am on another Wi-Fi'}
            onPress={closing.run}
            busy={closing.busy}
          />
        </>
      }
    >
      <PageIntro
        icon={Wifi}
        title={network ? 'Join your Wi-Fi' : 'Add your own Wi-Fi'}
        message={
          network
            ? `${quoted(network.ssid)} is on air. Copy its password, join it in this phone’s Wi-Fi settings, then come back.`
            : 'This site has no network of its own on air for this phone to move to.'
        }
      />
      {network && <JoinDetails network={network} />}
      <AppText variant="secondary" center>
        The setup Wi-Fi stays on until this phone has left it, so you cannot be locked out.
      </AppText>
    </Screen>
  );
}
