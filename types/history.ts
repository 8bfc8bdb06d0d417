import { z } from 'zod';
import { instantSchema } from './fields';

/** One change to a site, as its devices remember it. It holds no secret. */
export const historyEntrySchema = z.object({
  id: z.string().regex(/^\w+$/),
  at: instantSchema,
  /** The name of the phone that made it, and that phone's id in this site. */
  phone: z.string(),
  phoneId: z.string(),
  /** In the owner's words. */
  changes: z.array(z.string()),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export interface ListedChange extends HistoryEntry {
  byThisPhone: boolean;
  /** The one that Undo would take back, while the last push can be undone. */
  isLastPush: boolean;
}
