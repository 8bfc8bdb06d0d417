import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Screen } from '@/components/layout/Screen';
import { reviewChange } from '@/store/changeFlow';
import { useOpenSite } from '@/store/openSite';
import type { OtherNetwork } from '@/types/network';
import { listInWords, quoted } from '@/utils/text';
import { PageIntro } from './PageIntro';

interface Props {
  header: ReactElement;
  network: OtherNetwork;
  onKeep: () => void;
}

/** An adopted device already had a network with the name of one of the site's. */
export function TwinNetwork({ header, network: { ssid, deviceIds, canTakeOver }, onKeep }: Props): ReactElement {
  const where = useOpenSite(({ devices }) =>
    listInWords(devices.filter(({ id }) => deviceIds.includes(id)).map(({ name }) => name)),
  );
  const footer = (
    <>
      {canTakeOver && <Button large label="Take it over" onPress={() => reviewChange({ kind: 'takeOver', ssid })} />}
      <Button kind="secondary" label="Keep both" onPress={onKeep} />
    </>
  );
  return (
    <Screen white header={header} footer={footer}>
      <PageIntro
        icon={Wifi}
        title="Two networks have one name"
        message={`${where} already had a ${quoted(ssid)}, and it is still on air beside yours. If their passwords differ, phones and tills will keep failing to join.`}
      />
      <AppText variant="secondary" center>
        {canTakeOver
          ? 'Taking it over switches the old one off, so that only the password you gave Lanward works.'
          : 'Lanward cannot manage the old one. Switch it off where it was set up, or rename yours on the Network tab.'}
      </AppText>
    </Screen>
  );
}
