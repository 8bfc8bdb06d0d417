import { zodResolver } from '@hookform/resolvers/zod';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/controls/Button';
import { FormField } from '@/components/fields/FormField';
import { useTask } from '@/components/hooks/useTask';
import { FormSheet } from '@/components/overlays/FormSheet';
import { Notice } from '@/components/states/Notice';
import { twinNameWarning } from '@/domain/deviceNames';
import { deviceNameFormSchema } from '@/types/device';

interface Props {
  name: string;
  otherNames: string[];
  onLocate: () => Promise<void>;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Names a device before it is adopted. Locate tells which box is being named. */
export function NameSheet({ name, otherNames, onLocate, onSave, onClose }: Props): ReactElement {
  const form = useForm({ resolver: zodResolver(deviceNameFormSchema), defaultValues: { name }, mode: 'onChange' });
  const typed = useWatch({ control: form.control, name: 'name' });
  const [isFlashing, setFlashing] = useState(false);
  const locate = useTask(() => onLocate().then(() => setFlashing(true)));
  const save = form.handleSubmit((values) => onSave(values.name));
  return (
    <FormSheet
      visible
      dirty={form.formState.isDirty}
      title="Name this device"
      onClose={onClose}
      footer={<Button label="Save" onPress={save} disabled={!form.formState.isValid} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Device name"
        hint="Say where it is, such as Front counter."
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        onSubmitEditing={() => save()}
      />
      <Notice tone="warning" message={twinNameWarning(typed, otherNames)} />
      <Button kind="secondary" icon={Lightbulb} label="Locate" onPress={locate.run} busy={locate.busy} />
      <Notice tone="danger" message={locate.error} />
      {isFlashing && !locate.error && <Notice tone="info" message="Look for the box with the flashing lights." />}
    </FormSheet>
  );
}
