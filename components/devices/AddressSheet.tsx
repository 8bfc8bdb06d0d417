import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/fields/Field';
import { Sheet } from '@/components/overlays/Sheet';
import { useTask } from '@/components/hooks/useTask';

interface Props {
  offerStack?: boolean;
  onSubmit: (address: string) => Promise<void>;
  onClose: () => void;
}

export function AddressSheet({ offerStack, onSubmit, onClose }: Props): ReactElement {
  const [address, setAddress] = useState('');
  const finding = useTask(() => onSubmit(address));

  function addStack(): void {
    onClose();
    router.push('/stacks/new');
  }

  return (
    <Sheet
      visible
      title="Add by address"
      onClose={onClose}
      footer={
        <>
          <Button label="Find device" onPress={finding.run} busy={finding.busy} />
          {offerStack && <Button kind="plain" label="It is a Cisco switch stack" onPress={addStack} />}
        </>
      }
    >
      <Field
        label="IP address"
        hint="Your router’s list of connected devices shows it."
        placeholder="192.168.1.20"
        keyboardType="numbers-and-punctuation"
        autoFocus
        value={address}
        onChangeText={setAddress}
        onSubmitEditing={() => void finding.run()}
        error={finding.error ?? undefined}
      />
    </Sheet>
  );
}
