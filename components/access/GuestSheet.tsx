import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { endOfLimit } from '@/domain/guestAccess';
import { isOnAir, lacksPassphrase } from '@/domain/networks';
import { newNetworkFor } from '@/domain/purposes';
import { ports } from '@/platform/ports';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import { networkDraftSchema, type WirelessNetwork } from '@/types/network';
import { openingHoursSchema, type OpeningHours } from '@/types/openingHours';
import { Button } from '@/components/controls/Button';
import { useFormChange } from '../change/useFormChange';
import { FormField } from '@/components/fields/FormField';
import { FormSheet } from '@/components/overlays/FormSheet';
import { OpeningHoursField } from '../network/OpeningHoursField';
import { WifiPasswordField } from '../network/WifiPasswordField';
import { Notice } from '@/components/states/Notice';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { TimeLimitField, type TimeLimit } from './TimeLimitField';

interface Props {
  /** Without one, the sheet also asks for the new guest network's name and password. */
  guest?: WirelessNetwork;
  onClose: () => void;
}

/** No limit unless one is running, so that guests who are turned on today are still on tomorrow. */
const startingLimit = (guest?: WirelessNetwork): TimeLimit =>
  guest?.guestUntil && isOnAir(guest, Date.now()) ? new Date(guest.guestUntil) : 'none';

export function GuestSheet({ guest, onClose }: Props): ReactElement {
  const { name, timeZone } = useOpenSite((open) => open.site);
  const disabled = useEditsDisabled();
  const [limit, setLimit] = useState(() => startingLimit(guest));
  const { abilities } = useSiteApi();
  const [suggested] = useState(() => newNetworkFor('guests', name, abilities, ports.crypto.randomBytes));
  const [editedHours, setHours] = useState<OpeningHours | null>();
  // New guests with a time limit are a one-off, perhaps late at night, so they get no hours unasked.
  const startingHours = guest ? guest.openingHours : limit === 'none' ? suggested.openingHours : null;
  const hours = editedHours === undefined ? (startingHours ?? null) : editedHours;
  const hoursAreWhole = hours === null || openingHoursSchema.safeParse(hours).success;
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
      // Hours that were not touched are not sent, which keeps another phone's edit.
      openingHours: guest ? editedHours : hours,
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
      dirty={isDirty || editedHours !== undefined}
      onClose={onClose}
      footer={<Button large label="Save" disabled={disabled || !hoursAreWhole} onPress={save} />}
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
          {security.value !== 'open' && (
            <WifiPasswordField control={control} name="passphrase" forGuests startRevealed />
          )}
        </>
      )}
      {abilities.openingHours && <OpeningHoursField value={hours} onChange={setHours} />}
    </FormSheet>
  );
}
