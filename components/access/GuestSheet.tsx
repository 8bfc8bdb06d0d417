import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { endOfLimit, newGuestNetwork } from '@/domain/guestAccess';
import { isOnAir, lacksPassphrase } from '@/domain/networks';
import { suggestPassphrase } from '@/domain/suggestPassphrase';
import { ports } from '@/platform/ports';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { networkDraftSchema, type WirelessNetwork } from '@/types/network';
import { Button } from '@/components/controls/Button';
import { useFormChange } from '../change/useFormChange';
import { FormField } from '@/components/fields/FormField';
import { FormSheet } from '@/components/overlays/FormSheet';
import { WifiPasswordField } from '../network/WifiPasswordField';
import { Notice } from '@/components/states/Notice';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { TimeLimitField, type TimeLimit } from './TimeLimitField';

interface Props {
  /** Without one, the sheet also asks for the new guest network's name and password. */
  guest?: WirelessNetwork;
  onClose: () => void;
}

function startingLimit(guest?: WirelessNetwork): TimeLimit {
  if (!guest || !isOnAir(guest, Date.now())) return 'midnight';
  return guest.guestUntil ? new Date(guest.guestUntil) : 'none';
}

export function GuestSheet({ guest, onClose }: Props): ReactElement {
  const { name, timeZone } = useOpenSite((open) => open.site);
  const disabled = useEditsDisabled();
  const [limit, setLimit] = useState(() => startingLimit(guest));
  const [suggested] = useState(() => newGuestNetwork(name, suggestPassphrase(ports.crypto.randomBytes)));
  const form = useForm({
    defaultValues: { ...suggested, guestUntil: undefined },
    resolver: zodResolver(networkDraftSchema),
    mode: 'onChange',
  });
  const { control } = form;
  const { isDirty, errors } = form.formState;
  const { field: security } = useController({ control, name: 'security' });
  const { propose, busy, refusal } = useFormChange(
    form,
    onClose,
    guest ? ['guestUntil'] : ['guestUntil', 'ssid', 'passphrase'],
  );

  const save = form.handleSubmit(({ ssid, security, passphrase }) => {
    const until = limit instanceof Date ? limit.toISOString() : endOfLimit(limit, ports.clock.now(), timeZone);
    return propose({
      kind: 'setGuest',
      enabled: true,
      until,
      create: guest ? undefined : { ssid, security, passphrase },
    });
  });

  function changeLimit(next: TimeLimit): void {
    form.clearErrors('guestUntil');
    setLimit(next);
  }

  return (
    <FormSheet
      visible={!busy}
      title="Guest Wi-Fi"
      dirty={isDirty}
      onClose={onClose}
      footer={<Button large label="Save" disabled={disabled} onPress={save} />}
    >
      <Notice
        tone="danger"
        message={guest && lacksPassphrase(guest) ? 'Enter its password first: open it on the Network tab.' : refusal}
      />
      <TimeLimitField value={limit} onChange={changeLimit} timeZone={timeZone} error={errors.guestUntil?.message} />
      {!guest && (
        <>
          <FormField control={control} name="ssid" label="Network name" />
          <ToggleRow
            title="Ask for a password"
            value={security.value !== 'open'}
            onChange={(ask) => security.onChange(ask ? 'wpa2' : 'open')}
          />
          {security.value !== 'open' && <WifiPasswordField control={control} name="passphrase" startRevealed />}
        </>
      )}
    </FormSheet>
  );
}
