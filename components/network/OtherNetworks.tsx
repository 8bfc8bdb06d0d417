import Radio from 'lucide-react-native/icons/radio';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { accessEntries, type AccessEntry } from '@/domain/accessList';
import { SECURITY_NAMES } from '@/domain/networks';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import type { RuleDraft } from '@/types/client';
import type { OtherNetwork } from '@/types/network';
import { listInWords } from '@/utils/text';
import { WhoStaysSheet } from '@/components/access/WhoStaysSheet';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';

export function OtherNetworks(): ReactElement | null {
  const networks = useOpenSite((open) => open.otherNetworks);
  const keptOff = useOpenSite((open) => open.takenOver).filter(({ networkId }) => !networkId);
  if (networks.length + keptOff.length === 0) return null;
  return (
    <Section title="Other networks">
      <AppText variant="secondary">
        These were set up outside Lanward, which leaves them alone.
        {networks.some((network) => network.canTakeOver) && ' Take one over to manage it here.'}
      </AppText>
      <Card flush>
        {networks.map((network, index) => (
          <OtherNetworkRow key={index} network={network} divider={index > 0} />
        ))}
        {keptOff.map(({ ssid }, index) => (
          <KeptOffRow key={ssid} ssid={ssid} divider={networks.length + index > 0} />
        ))}
      </Card>
    </Section>
  );
}

function OtherNetworkRow({ network, divider }: { network: OtherNetwork; divider: boolean }): ReactElement {
  const { ssid, security, enabled, deviceIds, canTakeOver } = network;
  const where = useOpenSite(({ devices }) =>
    listInWords(devices.filter(({ id }) => deviceIds.includes(id)).map(({ name }) => name)),
  );
  const facts = [security ? SECURITY_NAMES[security] : 'Other security', enabled ? where : `Off · ${where}`];
  return (
    <Row icon={Radio} tone="neutral" title={ssid} caption={facts.join(' · ')} divider={divider}>
      {canTakeOver ? (
        <TakeOver ssid={ssid} />
      ) : (
        <AppText variant="caption">Lanward cannot manage this one. Change it where it was set up.</AppText>
      )}
    </Row>
  );
}

/** The allowed list comes to cover the network, so its clients are asked about first. */
function TakeOver({ ssid }: { ssid: string }): ReactElement {
  const api = useSiteApi();
  const disabled = useEditsDisabled();
  const [unlisted, setUnlisted] = useState<AccessEntry[]>([]);
  const propose = (allow?: RuleDraft[]): void => void reviewChange({ kind: 'takeOver', ssid, allow });

  function start(): void {
    const { allowedOnly, clientRules, clientNames } = api.getConfig();
    const clients = api.getClients().filter((client) => allowedOnly && client.ssid === ssid);
    const atRisk = accessEntries(clients, clientRules, clientNames).connected.filter(({ rule }) => !rule);
    if (atRisk.length > 0) setUnlisted(atRisk);
    else propose();
  }

  return (
    <>
      <Button
        kind="secondary"
        label="Take over"
        spokenLabel={`Take over ${ssid}`}
        disabled={disabled}
        onPress={start}
        style={styles.takeOver}
      />
      {unlisted.length > 0 && <WhoStaysSheet unlisted={unlisted} onChoose={propose} onClose={() => setUnlisted([])} />}
    </>
  );
}

function KeptOffRow({ ssid, divider }: { ssid: string; divider: boolean }): ReactElement {
  return (
    <Row icon={Radio} tone="neutral" title={ssid} caption="Switched off when you took it over" divider={divider}>
      <Button
        kind="secondary"
        label="Give back"
        spokenLabel={`Give back ${ssid}`}
        disabled={useEditsDisabled()}
        onPress={() => reviewChange({ kind: 'giveBack', ssid })}
        style={styles.takeOver}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ takeOver: { alignSelf: 'flex-start', marginTop: space.xs } });
