import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { lookAlikeWarning } from '@/domain/lookAlikes';
import { isOnAir, lacksPassphrase } from '@/domain/networks';
import { newNetworkFor, purposeOf, type Purpose } from '@/domain/purposes';
import { ports } from '@/platform/ports';
import { useEditsDisabled, useSiteApi } from '@/store/openSite';
import type { NetworkDraft, WirelessNetwork } from '@/types/network';
import { Card } from '@/components/layout/Card';
import { useFormChange } from '../change/useFormChange';
import { FormField } from '@/components/fields/FormField';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { BelowTheFold } from '@/components/layout/BelowTheFold';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { networkFormSchema, toFormValues } from './networkFormValues';
import { DeleteNetwork } from './DeleteNetwork';
import { NetworkOptions } from './NetworkOptions';
import { OpeningHoursField } from './OpeningHoursField';
import { PurposeChoice } from './PurposeChoice';
import { useInterruptedDraft } from './useInterruptedDraft';
import { WifiPasswordField } from './WifiPasswordField';

/** Guest access that has ended opens as off. */
const openedAs = ({ id, siteId, ...draft }: WirelessNetwork): NetworkDraft => ({
  ...draft,
  enabled: isOnAir(draft, Date.now()),
});

interface Props {
  /** Without one, it adds a new one, starting from `purpose`. */
  network?: WirelessNetwork;
  purpose?: Purpose;
}

export function NetworkForm({ network, purpose: first = 'staff' }: Props): ReactElement {
  const api = useSiteApi();
  const defaultsFor = (purpose: Purpose): NetworkDraft =>
    newNetworkFor(purpose, api.getSite().name, api.abilities, ports.crypto.randomBytes);
  const [opened] = useState(() => (network ? openedAs(network) : defaultsFor(first)));
  const form = useForm({
    defaultValues: toFormValues(opened),
    resolver: zodResolver(networkFormSchema),
    mode: 'onChange',
  });
  const { control } = form;
  const { isValid, isDirty, dirtyFields } = form.formState;
  const [ssid, security, isGuest, keptApart] = useWatch({
    control,
    name: ['ssid', 'security', 'isGuest', 'keptApart'],
  });
  const { field: hours } = useController({ control, name: 'openingHours' });
  const secured = security !== 'open';
  const otherNames = [...api.getWirelessNetworks(), ...api.getOtherNetworks()]
    .map((other) => other.ssid)
    .filter((name) => name !== network?.ssid);
  const editsDisabled = useEditsDisabled();
  const guard = useDiscardGuard(isDirty);
  const { propose, busy, refusal } = useFormChange(form, guard.leave, [
    'ssid',
    'passphrase',
    'security',
    'bands',
    'vlan',
  ]);
  useInterruptedDraft(form, network?.id);

  /** A name or password that the owner has typed stays. */
  function pickPurpose(purpose: Purpose): void {
    if (purpose === purposeOf({ isGuest, keptApart })) return;
    const typed = (['ssid', 'passphrase'] as const)
      .filter((field) => dirtyFields[field])
      .map((field) => [field, form.getValues(field)] as const);
    form.reset(toFormValues(defaultsFor(purpose)));
    for (const [field, text] of typed) form.setValue(field, text, { shouldDirty: true, shouldValidate: true });
    if (form.getValues('ssid') === '') setTimeout(() => form.setFocus('ssid'));
    else Keyboard.dismiss();
  }

  const save = form.handleSubmit(async (typed) => {
    if (editsDisabled || busy) return;
    // A time limit belongs to one spell of guest access, so switching on or off here ends it.
    const draft = { ...typed, guestUntil: typed.enabled === opened.enabled ? opened.guestUntil : undefined };
    await propose({ kind: 'saveNetwork', draft, existing: network && { id: network.id, opened } });
  });

  const header = (
    <>
      <Header
        title={network ? 'Edit network' : 'Add network'}
        save={{ onPress: save, disabled: !isValid || editsDisabled, busy }}
      />
      <OfflineBanner />
    </>
  );

  return (
    <Screen header={header}>
      <Notice tone="danger" message={refusal} />
      {network && lacksPassphrase(network) && (
        <Notice
          tone="warning"
          message="This phone does not know this network’s password. Enter it, or choose a new one."
        />
      )}
      {!network && <PurposeChoice value={purposeOf({ isGuest, keptApart })} onPick={pickPurpose} />}
      <Card title={isGuest ? 'Guest network' : 'Wi-Fi network'}>
        <FormField
          control={control}
          name="ssid"
          label="Network name"
          hint="What people see in their Wi-Fi list."
          autoFocus={opened.ssid === ''}
          returnKeyType={secured ? 'next' : 'done'}
          onSubmitEditing={() => secured && form.setFocus('passphrase')}
          submitBehavior={secured ? 'submit' : 'blurAndSubmit'}
          blurOnSubmit={!secured}
        />
        {ssid !== network?.ssid && <Notice tone="warning" message={lookAlikeWarning(ssid, otherNames)} />}
        {secured && (
          <WifiPasswordField
            key={String(isGuest)}
            control={control}
            name="passphrase"
            forGuests={isGuest}
            startRevealed={isGuest}
            returnKeyType="done"
            onSubmitEditing={() => save()}
          />
        )}
      </Card>
      {isGuest && api.abilities.openingHours && (
        <Card>
          <OpeningHoursField value={hours.value} onChange={hours.onChange} />
        </Card>
      )}
      <BelowTheFold>
        <NetworkOptions form={form} isNew={!network} />
        {network && <DeleteNetwork networkId={network.id} disabled={editsDisabled || busy} propose={propose} />}
      </BelowTheFold>
      {guard.dialog}
    </Screen>
  );
}
