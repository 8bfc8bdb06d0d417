import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactElement } from 'react';
import { contentsInWords } from '@/domain/siteFile';
import { useSiteIfOpen } from '@/store/openSite';
import { isFromAnotherSite, type SiteImport } from '@/store/siteImport';
import type { SiteFile } from '@/types/siteFile';
import { countOf, listInWords, quoted } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Fact } from '@/components/display/Fact';
import { Header } from '@/components/layout/Header';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';

interface Props {
  file: SiteFile;
  onBack: () => void;
  onConfirmed: (job: SiteImport) => void;
}

const EQUIPMENT_CAPTIONS = {
  new: [
    'You sign in to the equipment that this file came from.',
    'Takes the networks and rules. You add devices afterwards.',
  ],
  replace: ['Also takes the file’s site name, country and time zone.', 'Takes only the networks and rules.'],
};

export function ImportChoices({ file, onBack, onConfirmed }: Props): ReactElement {
  const openName = useSiteIfOpen((open) => open?.site.name);
  const unreachable = useSiteIfOpen((open) => Boolean(open?.status.offlineSince));
  const [replace, setReplace] = useState(false);
  const [equipment, setEquipment] = useState<'same' | 'different' | null>(null);
  const [asking, setAsking] = useState(false);
  const [same, different] = EQUIPMENT_CAPTIONS[replace ? 'replace' : 'new'];
  const cannotBeSame = useSiteIfOpen((open) => replace && open !== null && isFromAnotherSite(file, open.site));
  const chosen = cannotBeSame && equipment === 'same' ? null : equipment;

  return (
    <Screen
      header={<Header title="Import site" onBack={onBack} />}
      footer={<Button large label="Continue" disabled={chosen === null} onPress={() => setAsking(true)} />}
    >
      <Card title={file.site.name}>
        <Fact
          icon={Wifi}
          label="Wi-Fi networks"
          value={
            listInWords(
              file.networks.map(({ ssid }) => ssid),
              Infinity,
            ) || 'None'
          }
        />
        <Fact icon={ShieldCheck} label="Access control" value={countOf(file.clientRules.length, 'rule')} />
      </Card>
      {openName !== undefined && (
        <Card flush title="Import as">
          <Row single title="A new site" checked={!replace} onPress={() => setReplace(false)} />
          <Row
            single
            divider
            title={`Replace ${quoted(openName)}`}
            caption={unreachable ? 'Not while it is offline.' : undefined}
            disabled={unreachable}
            checked={replace}
            onPress={() => setReplace(true)}
          />
        </Card>
      )}
      <Card flush title="Which equipment?">
        <Row
          single
          title="The same equipment"
          caption={cannotBeSame ? 'This file is from another site.' : same}
          disabled={cannotBeSame}
          checked={chosen === 'same'}
          onPress={() => setEquipment('same')}
        />
        <Row
          single
          divider
          title="Different equipment"
          caption={different}
          checked={chosen === 'different'}
          onPress={() => setEquipment('different')}
        />
      </Card>
      <ConfirmDialog
        visible={asking}
        danger={replace}
        title={replace ? `Replace ${quoted(openName ?? '')}?` : `Add ${quoted(file.site.name)} as a new site?`}
        message={`${replace ? 'Its networks and rules give way to' : 'It gets'} the file’s ${contentsInWords(file)}. Nothing is sent to a device until you have reviewed it.`}
        confirmLabel={replace ? 'Replace' : 'Import'}
        onConfirm={() => onConfirmed({ file, replace, sameEquipment: chosen === 'same' })}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
