// Everything that the wizard's steps share. It lives above them, so going back loses nothing.
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDeviceSearch } from '@/components/devices/useDeviceSearch';
import { guessSiteDetails } from '@/components/fields/SiteDetailsFields';
import { NEW_NETWORK } from '@/domain/networks';
import { adoptionOrder } from '@/domain/setupChoices';
import { adoptionOptions, pickedDevices, type DeviceSearchState } from '@/store/deviceSearch';
import { newFinder, startSite } from '@/store/newSite';
import type { FoundDevice } from '@/types/discovery';
import { networkDraftSchema, type NetworkDraft } from '@/types/network';
import { adminSchema, siteDetailsSchema, type SignIn, type SiteDetails } from '@/types/site';

export const WIZARD_STEPS = ['connect', 'find', 'primary', 'admin', 'site', 'network', 'review'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

export interface Wizard {
  step: WizardStep;
  /** Jumps from the review to a step. One with a form then leads straight back. */
  correct: (step: WizardStep) => void;
  next: () => void;
  /** Absent on the first step. */
  previous?: () => void;
  search: DeviceSearchState;
  /** The ticked devices, the primary first. */
  chosen: FoundDevice[];
  setPrimary: (id: string) => void;
  admin: UseFormReturn<SignIn>;
  site: UseFormReturn<SiteDetails>;
  network: UseFormReturn<z.input<typeof networkDraftSchema>, unknown, NetworkDraft>;
  typed: boolean;
  apply: () => Promise<void>;
}

export function useWizard(): Wizard {
  const [{ step, after }, setPlace] = useState<{ step: WizardStep; after?: WizardStep }>({ step: 'connect' });
  const [finder] = useState(newFinder);
  const [primaryId, setPrimary] = useState<string | null>(null);
  const [guessed] = useState(guessSiteDetails);
  const search = useDeviceSearch(finder, 'later');
  const admin = useForm<SignIn>({
    resolver: zodResolver(adminSchema),
    defaultValues: { username: 'admin', password: '' },
  });
  const site = useForm<SiteDetails>({ resolver: zodResolver(siteDetailsSchema), defaultValues: guessed });
  const network = useForm({ resolver: zodResolver(networkDraftSchema), defaultValues: NEW_NETWORK });

  const chosen = adoptionOrder(pickedDevices(search), primaryId);
  const index = WIZARD_STEPS.indexOf(step);
  const moveTo =
    (other = step) =>
    (): void =>
      setPlace({ step: other });

  async function apply(): Promise<void> {
    search.stop();
    await startSite(finder, {
      details: siteDetailsSchema.parse(site.getValues()),
      admin: adminSchema.parse(admin.getValues()),
      network: networkDraftSchema.parse(network.getValues()),
      foundIds: chosen.map((device) => device.id),
      options: adoptionOptions(search),
    });
  }

  return {
    step,
    correct: (other) => setPlace({ step: other, after: other === 'find' ? undefined : 'review' }),
    next: moveTo(after ?? WIZARD_STEPS[index + 1]),
    previous: index > 0 ? moveTo(WIZARD_STEPS[index - 1]) : undefined,
    search,
    chosen,
    setPrimary,
    admin,
    site,
    network,
    typed: [admin, site, network].map((form) => form.formState.isDirty).includes(true),
    apply,
  };
}
