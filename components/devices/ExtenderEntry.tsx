import { zodResolver } from '@hookform/resolvers/zod';
import Keyboard from 'lucide-react-native/icons/keyboard';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FormField } from '@/components/fields/FormField';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { useCameraAccess } from '@/platform/QrScanner';
import { extenderCodeSchema, type ExtenderCode } from '@/types/discovery';
import { ExtenderScanner } from './ExtenderScanner';
import { SettingsButton } from './SettingsButton';

const NO_CAMERA = {
  denied: 'Lanward may not use the camera. Type what is on the label, or allow the camera in settings.',
  missing: 'No camera is available. Type what is on the label.',
};

interface Props {
  /** A code to correct. */
  earlier: ExtenderCode | null;
  onCode: (code: ExtenderCode) => void;
}

/** Gets an extender's code, from the camera or typed. */
export function ExtenderEntry({ earlier, onCode }: Props): ReactElement {
  const camera = useCameraAccess();
  const [byChoice, setByChoice] = useState(earlier !== null);
  const { control, handleSubmit, setFocus } = useForm<ExtenderCode>({
    resolver: zodResolver(extenderCodeSchema),
    defaultValues: { serial: earlier?.serial ?? '', pairingCode: earlier?.pairingCode ?? '' },
  });
  const modelOf = (serial: string): string | undefined => (serial === earlier?.serial ? earlier.model : undefined);
  const submit = (): void => void handleSubmit((code) => onCode({ ...code, model: modelOf(code.serial) }))();
  const header = <Header title="Add extender" />;
  const noCamera = camera === 'denied' || camera === 'missing' ? NO_CAMERA[camera] : null;

  if (!byChoice && !noCamera)
    return (
      <Screen
        header={header}
        footer={<Button kind="secondary" icon={Keyboard} label="Type the code" onPress={() => setByChoice(true)} />}
      >
        <ExtenderScanner ready={camera === 'ready'} onCode={onCode} />
      </Screen>
    );
  return (
    <Screen header={header} footer={<Button large label="Continue" onPress={submit} />}>
      <Notice tone="warning" message={noCamera} />
      <Card title="From the extender’s label">
        <FormField
          control={control}
          name="serial"
          label="Serial number (SN)"
          autoCapitalize="characters"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('pairingCode')}
        />
        <FormField
          control={control}
          name="pairingCode"
          label="Pairing code (PC)"
          autoCapitalize="characters"
          onSubmitEditing={submit}
        />
      </Card>
      {camera === 'denied' && <SettingsButton page="app" kind="secondary" />}
      {!noCamera && <Button kind="plain" icon={QrCode} label="Scan the code" onPress={() => setByChoice(false)} />}
    </Screen>
  );
}
