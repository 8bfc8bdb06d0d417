import type { ReactElement } from 'react';
import { ruleFor, type AccessEntry } from '@/domain/accessList';
import { useOpenSite } from '@/store/openSite';
import type { RuleDraft } from '@/types/client';
import { countOf, listInWords } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';

const NAMED_MAX = 10;
const OTHERS_OUT = 'The others are disconnected, and cannot join again.';

interface Props {
  /** The clients that the change would shut out. */
  unlisted: AccessEntry[];
  onChoose: (allow: RuleDraft[]) => void;
  onClose: () => void;
}

/** Asked before "only allowed clients" comes to cover anyone who is not on the list. */
export function WhoStaysSheet({ unlisted, onChoose, onClose }: Props): ReactElement {
  const hasList = useOpenSite(({ config }) => config.clientRules.some(({ action }) => action === 'allow'));
  const phone = unlisted.filter(({ client }) => client?.isThisPhone);
  const names = unlisted.map(({ name, mac, client }) => (client?.isThisPhone ? 'This phone' : name || mac));
  const allow = (entries: AccessEntry[]) => (): void => {
    onClose();
    onChoose(entries.map((entry) => ruleFor(entry, 'allow')));
  };
  return (
    <Sheet visible title="Who should stay connected?" onClose={onClose}>
      <AppText>
        Not on the allowed list yet: {countOf(unlisted.length, 'connected client')}. You can add more by address later.
      </AppText>
      <Card flush>
        <Row title="Allow everyone connected now" caption={listInWords(names, NAMED_MAX)} onPress={allow(unlisted)} />
        {phone.length > 0 && phone.length < unlisted.length && (
          <Row divider title="Allow just this phone" caption={OTHERS_OUT} onPress={allow(phone)} />
        )}
        {phone.length === 0 && hasList && (
          <Row divider title="Keep the allowed list as it is" caption={OTHERS_OUT} onPress={allow([])} />
        )}
      </Card>
    </Sheet>
  );
}
