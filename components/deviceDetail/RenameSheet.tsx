import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { deviceNameFormSchema, type Device } from '@/types/device';
import { Button } from '@/components/controls/Button';
import { useFormChange } from '../change/useFormChange';
import { FormField } from '@/components/fields/FormField';
import { FormSheet } from '@/components/overlays/FormSheet';

export function RenameSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(deviceNameFormSchema),
    defaultValues: { name: device.name },
    mode: 'onChange',
  });
  const { isDirty, isValid } = form.formState;
  const { propose, busy, refusal } = useFormChange(form, onClose);
  const save = form.handleSubmit(({ name }) => propose({ kind: 'renameDevice', deviceId: device.id, name }));
  return (
    <FormSheet
      visible={!busy}
      dirty={isDirty}
      title="Rename device"
      onClose={onClose}
      footer={<Button label="Save" onPress={save} disabled={!isDirty || !isValid} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Device name"
        hint={`Say where it is, such as ${device.family === 'dashboard' ? 'Front-counter, with no spaces' : 'Front counter'}.`}
        error={refusal}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}
