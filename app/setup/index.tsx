import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { ConnectStep } from '@/components/setup/ConnectStep';
import { FindStep } from '@/components/setup/FindStep';
import { AdminStep, NetworkStep, SiteStep } from '@/components/setup/FormSteps';
import { PrimaryStep } from '@/components/setup/PrimaryStep';
import { ReviewStep } from '@/components/setup/ReviewStep';
import { useWizard } from '@/components/setup/useWizard';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';

const PAGES = {
  connect: ConnectStep,
  find: FindStep,
  primary: PrimaryStep,
  admin: AdminStep,
  site: SiteStep,
  network: NetworkStep,
  review: ReviewStep,
};

export default function SetupWizard(): ReactElement {
  const wizard = useWizard();
  // A screen above this one may close it, as when an existing site is opened instead.
  const focused = useIsFocused();
  const { dialog, leave } = useDiscardGuard(focused && (wizard.typed || Boolean(wizard.previous)), wizard.previous);
  const Page = PAGES[wizard.step];
  return (
    <>
      <Page wizard={wizard} onApplied={() => leave(() => router.replace('/setup/finish?wizard=1'))} />
      {dialog}
    </>
  );
}
