import { useEffect, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { AdoptableList } from '@/components/devices/AdoptableList';
import { Screen } from '@/components/layout/Screen';
import { isUnused, selectionFault } from '@/domain/setupChoices';
import { countOf } from '@/utils/text';
import { PageIntro } from './PageIntro';
import { StepHeader } from './StepHeader';
import type { Wizard } from './useWizard';

export function FindStep({ wizard: { search, chosen, next } }: { wizard: Wizard }): ReactElement {
  const { devices, picks, pick, obstacle } = search;
  const fault = selectionFault(chosen);

  // Only here, where the owner sees it happen. A device found during a later step is not taken unasked.
  useEffect(() => {
    const undecided = devices.filter((device) => isUnused(device) && !(device.id in picks)).map(({ id }) => id);
    if (undecided.length > 0) pick(undecided, true);
  }, [devices, picks, pick]);

  const footer = (
    <>
      {fault && (
        <AppText variant="secondary" center>
          {fault}
        </AppText>
      )}
      <Button
        large
        label={fault ? 'Continue' : `Continue with ${countOf(chosen.length, 'device')}`}
        disabled={fault !== null}
        onPress={next}
      />
    </>
  );

  return (
    <Screen white scroll={false} header={<StepHeader step="find" />} footer={devices.length > 0 && !obstacle && footer}>
      <AdoptableList
        search={search}
        intro={
          <PageIntro
            title="Your devices"
            message="Untick any that are not yours, and name the rest after where they are. You add extenders afterwards, by their QR code."
          />
        }
      />
    </Screen>
  );
}
