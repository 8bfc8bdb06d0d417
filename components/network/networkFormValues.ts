import { z } from 'zod';
import { MAIN_VLAN } from '@/constants/limits';
import { networkDraftSchema, type NetworkDraft } from '@/types/network';
import type { OpeningHours } from '@/types/openingHours';

/** A draft as it is typed. The VLAN is still text, and empty where Lanward is to pick it. A form cannot hold undefined. */
export type NetworkFormValues = Omit<NetworkDraft, 'vlan' | 'openingHours' | 'keptApart'> & {
  vlan: string;
  openingHours: OpeningHours | null;
  keptApart: boolean;
};

export const toFormValues = (draft: NetworkDraft): NetworkFormValues => ({
  ...draft,
  vlan: draft.keptApart && draft.vlan === MAIN_VLAN ? '' : String(draft.vlan),
  openingHours: draft.openingHours ?? null,
  keptApart: draft.keptApart ?? false,
});

/** Zero for anything but digits, which the network's own rule then refuses. */
function wholeNumberIn(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : 0;
}

export const networkFormSchema = z
  .custom<NetworkFormValues>()
  .transform(({ vlan, openingHours, keptApart, ...values }): z.input<typeof networkDraftSchema> => ({
    ...values,
    vlan: keptApart && vlan.trim() === '' ? MAIN_VLAN : wholeNumberIn(vlan),
    openingHours: openingHours ?? undefined,
    keptApart: keptApart || undefined,
  }))
  .pipe(networkDraftSchema);
