import { useState, type ReactElement } from 'react';
import { withoutRule, type AccessEntry } from '@/domain/accessList';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import type { RuleDraft } from '@/types/client';
import { Card } from '@/components/layout/Card';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { WhoStaysSheet } from './WhoStaysSheet';

const propose = (allowedOnly: boolean, allow: RuleDraft[] = []): void =>
  void reviewChange({ kind: 'setAllowedOnly', allowedOnly, allow });

export function AllowedOnlyCard({ connected }: { connected: AccessEntry[] }): ReactElement {
  const config = useOpenSite((open) => open.config);
  const disabled = useEditsDisabled();
  const [choosing, setChoosing] = useState(false);
  const unlisted = withoutRule(connected, config);
  return (
    <Card>
      <ToggleRow
        title="Only allowed clients"
        caption={
          config.allowedOnly
            ? 'Only phones, tills and printers on the allowed list can join. Guests are not affected.'
            : 'Off: any phone, till or printer with the password can join.'
        }
        value={config.allowedOnly}
        disabled={disabled}
        onChange={(on) => (on && unlisted.length > 0 ? setChoosing(true) : propose(on))}
      />
      {choosing && (
        <WhoStaysSheet
          unlisted={unlisted}
          onChoose={(allow) => propose(true, allow)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
