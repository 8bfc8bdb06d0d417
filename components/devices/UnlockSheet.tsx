import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Field } from '@/components/fields/Field';
import { Sheet } from '@/components/overlays/Sheet';
import { useTask } from '@/components/hooks/useTask';

interface Props {
  title: string;
  message: string;
  fieldLabel: string;
  onSubmit: (password: string) => Promise<void>;
  onClose: () => void;
  /** Under the field. */
  children?: ReactNode;
}

/** Asks for the password that one picked device has now. */
export function UnlockSheet({ title, message, fieldLabel, onSubmit, onClose, children }: Props): ReactElement {
  const [password, setPassword] = useState('');
  const unlocking = useTask(() => onSubmit(password));
  return (
    <Sheet
      visible
      title={title}
      onClose={unlocking.busy ? undefined : onClose}
      footer={<Button label="Unlock" onPress={unlocking.run} busy={unlocking.busy} disabled={password === ''} />}
    >
      <AppText variant="secondary">{message}</AppText>
      <Field
        label={fieldLabel}
        secret
        autoFocus
        autoComplete="current-password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => password !== '' && void unlocking.run()}
        error={unlocking.error ?? undefined}
      />
      {children}
    </Sheet>
  );
}
