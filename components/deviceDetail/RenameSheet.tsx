import { useState, type ReactElement } from 'react';
import { reviewChange } from '@/store/changeFlow';
import { deviceNameSchema, type Device } from '@/types/device';
import { Button } from '../Button';
import { Field } from '../Field';
import { Sheet } from '../Sheet';
import { useTask } from '../useTask';

export function RenameSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState(device.name);
  const [refusal, setRefusal] = useState<string | null>(null);
  const { data: name, error } = deviceNameSchema.safeParse(typed);
  const rename = useTask(async () => {
    if (name === undefined || name === device.name) return;
    const onFieldError = (_field: string, message: string): void => setRefusal(message);
    if (await reviewChange({ kind: 'renameDevice', deviceId: device.id, name }, { onFieldError })) onClose();
  });
  return (
    <Sheet
      visible={!rename.busy}
      title="Rename device"
      onClose={onClose}
      footer={<Button label="Save" onPress={rename.run} disabled={name === undefined || name === device.name} />}
    >
      <Field
        label="Device name"
        hint="Say where it is, such as Front counter."
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setRefusal(null);
        }}
        error={error?.issues[0]?.message ?? refusal}
        autoFocus
        selectTextOnFocus
        autoCapitalize="sentences"
        onSubmitEditing={() => rename.run()}
      />
    </Sheet>
  );
}
