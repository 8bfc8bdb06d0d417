import type { ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { goBack } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import type { AdoptionProgress } from '@/types/discovery';
import { AdoptionCard } from './AdoptionCard';

interface Props {
  progress: AdoptionProgress;
  onCorrect: () => void;
}

export function ExtenderJoining({ progress, onCorrect }: Props): ReactElement {
  const { state } = progress;
  return (
    <Screen
      header={<Header title="Add extender" />}
      footer={state === 'done' && <Button large label="Done" onPress={goBack} />}
    >
      <AdoptionCard progress={progress} />
      {state === 'running' && (
        <AppText variant="secondary">
          This takes up to 3 minutes. Keep Lanward open, and leave the extender plugged in near an access point.
        </AppText>
      )}
      {state === 'done' && (
        <Notice
          tone="accent"
          title="The extender is online"
          message="It now carries your Wi-Fi. You can move it to a socket about halfway between an access point and the weak spot."
        />
      )}
      {state !== 'done' && <Button kind="secondary" label="Use another code" onPress={onCorrect} />}
    </Screen>
  );
}
