import { z } from 'zod';
import { networkDraftSchema, type NetworkDraft } from '@/types/network';

/** A draft as it is typed, with the VLAN still as text. */
export type NetworkFormValues = Omit<NetworkDraft, 'vlan'> & { vlan: string };

export const toFormValues = (draft: NetworkDraft): NetworkFormValues => ({ ...draft, vlan: String(draft.vlan) });

/** Zero for anything but digits, which the network's own rule then refuses. */
function wholeNumberIn(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d{1,9}$/.test(digits) ? Number(digits) : 0;
}

export const networkFormSchema = z
  .custom<NetworkFormValues>()
  .transform((values): z.input<typeof networkDraftSchema> => ({ ...values, vlan: wholeNumberIn(values.vlan) }))
  .pipe(networkDraftSchema);
