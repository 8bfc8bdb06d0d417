import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ruleFor, type AccessEntry } from '@/domain/accessList';
import { isPrivateMac } from '@/domain/networks';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { clientNameSchema, type RuleDraft } from '@/types/client';
import { useFormChange } from '@/components/change/useFormChange';
import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { Fact } from '@/components/display/Fact';
import { FormField } from '@/components/fields/FormField';
import { FormSheet } from '@/components/overlays/FormSheet';
import { Notice } from '@/components/states/Notice';

interface Props {
  entry: AccessEntry;
  onRule: (rule: RuleDraft) => void;
  onClose: () => void;
}

/** Names a client, which needs no rule. */
export function ClientSheet({ entry, onRule, onClose }: Props): ReactElement {
  const { mac, client, rule } = entry;
  const name = useOpenSite(({ config }) => config.clientNames?.find((named) => named.mac === mac)?.name ?? '');
  const form = useForm({ defaultValues: { mac, name }, resolver: zodResolver(clientNameSchema), mode: 'onChange' });
  const { isDirty } = form.formState;
  const { propose, busy, refusal } = useFormChange(form, onClose, ['name']);
  const disabled = useEditsDisabled();
  const save = form.handleSubmit((named) => propose({ kind: 'nameClient', ...named }));
  return (
    <FormSheet
      visible={!busy}
      title="Client"
      dirty={isDirty}
      onClose={onClose}
      footer={<Button large label="Save" disabled={disabled} onPress={save} />}
    >
      <Notice tone="danger" message={refusal} />
      <FormField
        control={form.control}
        name="name"
        label="Name"
        placeholder={rule?.note || client?.name || 'Front till'}
        hint="Only for your own lists. It changes nothing about its access."
        autoCapitalize="sentences"
        returnKeyType="done"
        onSubmitEditing={() => !disabled && save()}
      />
      {client?.name ? <Fact label="Calls itself" value={client.name} /> : null}
      <Fact label="MAC address" value={mac} />
      {isPrivateMac(mac) && (
        <AppText variant="caption">
          This is a private address. If the client makes up another, it shows here without its name.
        </AppText>
      )}
      <Button
        kind="secondary"
        label={rule ? 'Edit its rule' : 'Allow or block it'}
        disabled={isDirty}
        onPress={() => onRule(rule ?? ruleFor(entry, 'allow'))}
      />
    </FormSheet>
  );
}
