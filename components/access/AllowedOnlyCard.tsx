import { useState, type ReactElement } from 'react';
import { ruleFor, withoutRule, type AccessEntry, type AccessGroup } from '@/domain/accessList';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { countOf, listInWords } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { ToggleRow } from '@/components/controls/ToggleRow';

const namesOf = (entries: AccessEntry[]): string =>
  listInWords(entries.map(({ name, mac, client }) => (client?.isThisPhone ? 'This phone' : name || mac)));

export function AllowedOnlyCard({ entries }: { entries: Record<AccessGroup, AccessEntry[]> }): ReactElement {
  const config = useOpenSite((open) => open.config);
  const disabled = useEditsDisabled();
  const [choosing, setChoosing] = useState(false);
  const unlisted = withoutRule(entries.connected, config);
  const phone = unlisted.filter(({ client }) => client?.isThisPhone);

  function propose(allowedOnly: boolean, toAllow: AccessEntry[] = []): void {
    setChoosing(false);
    void reviewChange({ kind: 'setAllowedOnly', allowedOnly, allow: toAllow.map((entry) => ruleFor(entry, 'allow')) });
  }

  const othersOut = 'Other devices are disconnected.';
  return (
    <Card>
      <ToggleRow
        title="Only allowed devices"
        caption={
          config.allowedOnly
            ? 'Only devices on the allowed list can join. Guests are not affected.'
            : 'Off: any device with the password can join.'
        }
        value={config.allowedOnly}
        disabled={disabled}
        onChange={(on) => (on && unlisted.length > 0 ? setChoosing(true) : propose(on))}
      />
      <Sheet visible={choosing} title="Who should stay connected?" onClose={() => setChoosing(false)}>
        <AppText>
          Not on the allowed list yet: {countOf(unlisted.length, 'connected device')}. You can add more by address
          later.
        </AppText>
        <Card flush>
          <Row
            title="Allow everyone connected now"
            caption={namesOf(unlisted)}
            onPress={() => propose(true, unlisted)}
          />
          {phone.length > 0 && phone.length < unlisted.length && (
            <Row divider title="Allow just this phone" caption={othersOut} onPress={() => propose(true, phone)} />
          )}
          {phone.length === 0 && entries.allow.length > 0 && (
            <Row divider title="Keep the allowed list as it is" caption={othersOut} onPress={() => propose(true)} />
          )}
        </Card>
      </Sheet>
    </Card>
  );
}
