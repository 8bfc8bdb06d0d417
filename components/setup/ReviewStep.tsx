import Router from 'lucide-react-native/icons/router';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { ChoiceWarnings } from '@/components/devices/ChoiceWarnings';
import { HelpersOffer } from '@/components/devices/HelpersOffer';
import { Card } from '@/components/layout/Card';
import { Notice } from '@/components/states/Notice';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/components/hooks/useTask';
import { NEW_NETWORK, SECURITY_NAMES } from '@/domain/networks';
import { countryName, zoneName } from '@/domain/places';
import { isUnused, selectionFault } from '@/domain/setupChoices';
import { countOf, listInWords } from '@/utils/text';
import { PageIntro } from './PageIntro';
import { StepHeader } from './StepHeader';
import type { Wizard } from './useWizard';

export function ReviewStep({ wizard, onApplied }: { wizard: Wizard; onApplied: () => void }): ReactElement {
  const { chosen, search, correct } = wizard;
  const [admin, site, network] = [wizard.admin.getValues(), wizard.site.getValues(), wizard.network.getValues()];
  const applying = useTask(() => wizard.apply().then(onApplied));
  const fault = selectionFault(chosen);
  const foundLater = search.devices.filter((device) => isUnused(device) && !(device.id in search.picks));
  const inUse = chosen
    .filter(({ inUse, ssids }) => inUse && !ssids?.includes(network.ssid))
    .map((device) => device.name);
  const chooseDevices = [{ label: 'Choose devices', onPress: () => correct('find') }];

  return (
    <Screen
      white
      header={<StepHeader step="review" />}
      footer={
        <>
          <Notice tone="danger" message={applying.error} />
          <Button
            large
            label={applying.error ? 'Retry' : 'Apply'}
            onPress={applying.run}
            busy={applying.busy}
            disabled={fault !== null}
          />
        </>
      }
    >
      <PageIntro title="Review and apply" message="Nothing has changed yet. Tap a line to correct it." />
      {fault && <Notice tone="danger" message={fault} actions={chooseDevices} />}
      {foundLater.length > 0 && (
        <Notice
          tone="info"
          message={`Lanward has since found ${countOf(foundLater.length, 'more new device')}.`}
          actions={chooseDevices}
        />
      )}
      {admin.password === network.passphrase && (
        <Notice
          tone="warning"
          message="The Wi-Fi password is also your admin password, so anyone on your Wi-Fi could change its settings."
          actions={[{ label: 'Change the admin password', onPress: () => correct('admin') }]}
        />
      )}
      <ChoiceWarnings chosen={chosen} ssids={[network.ssid]} />
      <Card flush>
        <Row
          icon={Router}
          title={countOf(chosen.length, 'device')}
          caption={listInWords(chosen.map(({ name }, index) => (index === 0 ? `${name} (primary)` : name)))}
          onPress={() => correct('find')}
        />
        <Row divider icon={User} title={admin.username} caption="Admin sign-in" onPress={() => correct('admin')} />
        <Row
          divider
          icon={Store}
          title={site.name}
          caption={`${countryName(site.country)} · ${zoneName(site.timeZone)} time`}
          onPress={() => correct('site')}
        />
        <Row
          divider
          icon={Wifi}
          title={network.ssid}
          caption={`Wi-Fi with a password (${SECURITY_NAMES[NEW_NETWORK.security]})`}
          onPress={() => correct('network')}
        />
      </Card>
      <HelpersOffer search={search} />
      {inUse.length > 0 && (
        <Notice tone="info" message={`The networks already on ${listInWords(inUse)} stay as they are.`} />
      )}
    </Screen>
  );
}
