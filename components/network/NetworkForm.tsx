import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { isOnAir, lacksPassphrase, NEW_NETWORK } from '@/domain/networks';
import { useEditsDisabled } from '@/store/openSite';
import type { NetworkDraft, WirelessNetwork } from '@/types/network';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { useFormChange } from '../change/useFormChange';
import { FormField } from '@/components/fields/FormField';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { networkFormSchema, toFormValues } from './networkFormValues';
import { NetworkOptions } from './NetworkOptions';
import { useInterruptedDraft } from './useInterruptedDraft';
import { WifiPasswordField } from './WifiPasswordField';

/** Guest access that has ended opens as off. */
const openedAs = ({ id, siteId, ...draft }: WirelessNetwork): NetworkDraft => ({
  ...draft,
  enabled: isOnAir(draft, Date.now()),
});

/** Without `network`, it adds a new one. */
export function NetworkForm({ network }: { network?: WirelessNetwork }): ReactElement {
  const [opened] = useState(() => (network ? openedAs(network) : NEW_NETWORK));
  const form = useForm({
    defaultValues: toFormValues(opened),
    resolver: zodResolver(networkFormSchema),
    mode: 'onChange',
  });
  const { control } = form;
  const { isValid, isDirty } = form.formState;
  const secured = useWatch({ control, name: 'security' }) !== 'open';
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
      <Card title={opened.isGuest ? 'Guest network' : 'Wi-Fi network'}>
        <FormField
          control={control}
          name="ssid"
          label="Network name"
          hint="What people see in their Wi-Fi list."
          autoFocus={!network}
          returnKeyType={secured ? 'next' : 'done'}
          onSubmitEditing={() => secured && form.setFocus('passphrase')}
          submitBehavior={secured ? 'submit' : 'blurAndSubmit'}
          blurOnSubmit={!secured}
        />
        {secured && (
          <WifiPasswordField control={control} name="passphrase" returnKeyType="done" onSubmitEditing={() => save()} />
        )}
      </Card>
      <NetworkOptions form={form} />
      {network && (
        <Button
          kind="danger"
          icon={Trash}
          label="Delete network"
          disabled={editsDisabled || busy}
          onPress={() => propose({ kind: 'deleteNetwork', id: network.id })}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
