import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Field } from '@/components/fields/Field';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { Notice } from '@/components/states/Notice';
import { twinNameWarning } from '@/domain/deviceNames';
import { useOpenSite } from '@/store/openSite';
import { deviceNameSchema, type Device } from '@/types/device';
import type { ExtenderCode } from '@/types/discovery';
import { quoted } from '@/utils/text';

interface Props {
  code: ExtenderCode;
  /** The device of the site whose place it takes, which may be its own. */
  place?: Device;
  busy: boolean;
  error: string | null;
  onConfirm: (name: string | undefined) => void;
  onClose: () => void;
}

export function ExtenderConfirm({ code, place, busy, error, onConfirm, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const devices = useOpenSite((open) => open.devices);
  const name = typed.trim() === '' ? undefined : deviceNameSchema.safeParse(typed);
  const otherNames = devices.filter(({ serial }) => serial !== code.serial).map((device) => device.name);
  return (
    <Sheet
      visible
      title="Add this extender?"
      onClose={onClose}
      footer={
        <Button
          large
          label="Add extender"
          onPress={() => onConfirm(name?.data)}
          busy={busy}
          disabled={name?.success === false}
        />
      }
    >
      <Card flush>
        <Row
          title={code.model ?? 'Extender'}
          caption={`Serial number ${code.serial}`}
          leading={<DeviceIcon type="extender" />}
        />
      </Card>
      <AppText variant="secondary">
        Check that this matches its label, and that it is plugged in near an access point. Your Wi-Fi may pause for a
        few seconds while it joins.
      </AppText>
      {place ? (
        <Notice tone="info" message={`It will be ${quoted(place.name)} in this site.`} />
      ) : (
        <Field
          label="Name (optional)"
          hint="Say where it will be, such as Terrace."
          autoCapitalize="sentences"
          value={typed}
          onChangeText={setTyped}
          error={name?.error?.issues[0]?.message}
        />
      )}
      <Notice tone="warning" message={twinNameWarning(typed, otherNames)} />
      <Notice tone="danger" message={error} />
    </Sheet>
  );
}
