import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useEditsDisabled } from '@/store/openSite';
import { ruleDraftSchema, type RuleDraft } from '@/types/client';
import { Button } from '@/components/controls/Button';
import { useFormChange } from '../change/useFormChange';
import { ChoiceChips } from '@/components/controls/ChoiceChips';
import { Fact } from '@/components/display/Fact';
import { FormField } from '@/components/fields/FormField';
import { FormSheet } from '@/components/overlays/FormSheet';
import { Notice } from '@/components/states/Notice';

const ACTIONS = [
  { value: 'block', label: 'Block' },
  { value: 'allow', label: 'Allow' },
];

/** A rule with no address yet is a new one. */
export function RuleSheet({ rule, onClose }: { rule: RuleDraft; onClose: () => void }): ReactElement {
  const form = useForm({ defaultValues: rule, resolver: zodResolver(ruleDraftSchema), mode: 'onTouched' });
  const { control } = form;
  const { isDirty } = form.formState;
  const { field: action } = useController({ control, name: 'action' });
  const { propose, busy, refusal } = useFormChange(form, onClose);
  const disabled = useEditsDisabled();
  const save = form.handleSubmit((draft) => propose({ kind: 'setRule', rule: draft }));
  return (
    <FormSheet
      visible={!busy}
      title={rule.mac ? 'Rule for this client' : 'Add rule'}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button large label="Save" disabled={disabled} onPress={save} />}
    >
      <Notice tone="danger" message={refusal} />
      {rule.mac ? (
        <Fact label="MAC address" value={rule.mac} />
      ) : (
        <FormField
          control={control}
          name="mac"
          label="MAC address"
          placeholder="A4:83:E7:12:34:56"
          hint="Find it on the client’s label, or in its Wi-Fi settings as “Wi-Fi address”."
          autoFocus={!isDirty}
          autoCapitalize="characters"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('note')}
        />
      )}
      <ChoiceChips
        label="Rule"
        options={ACTIONS}
        value={action.value}
        onPick={action.onChange}
        hint={
          action.value === 'block'
            ? 'It is dropped at once, and cannot join even with the password.'
            : 'It can still join when “Only allowed clients” is on.'
        }
      />
      <FormField
        control={control}
        name="note"
        label="Note"
        hint="Optional: whose it is, or why."
        autoCapitalize="sentences"
      />
    </FormSheet>
  );
}
