import { z } from 'zod';
import type { ChannelMove } from './channels';
import { clientNameSchema, clientRuleSchema, type ClientName, type RuleDraft } from './client';
import { wirelessNetworkSchema, type NetworkDraft } from './network';
import type { OpeningHours } from './openingHours';
import { siteDetailsSchema, type SiteDetails } from './site';

/** What the owner wants of a site, in either mode. */
export const siteConfigSchema = z.object({
  details: siteDetailsSchema,
  networks: z.array(wirelessNetworkSchema),
  clientRules: z.array(clientRuleSchema),
  /** Only clients with an allow rule may join. Never applies to guests or extender links. */
  allowedOnly: z.boolean(),
  /** In address order, and absent when there are none. */
  clientNames: z.array(clientNameSchema).optional(),
});
export type SiteConfig = z.infer<typeof siteConfigSchema>;

export interface NetworkEdit {
  draft: NetworkDraft;
  /** Absent for a new network. Only fields that differ from `opened` are saved, which keeps another phone's edits. */
  existing?: { id: string; opened: NetworkDraft };
}

export interface GuestAccess {
  enabled: boolean;
  /** Null for no time limit. */
  until: string | null;
  /** Null for all hours. Absent leaves them as they are. */
  openingHours?: OpeningHours | null;
  /** Needed only when the site has no guest network yet. */
  create?: Pick<NetworkDraft, 'ssid' | 'security' | 'passphrase'>;
}

/** Edits that are a pure function of the site's configuration. */
export type ConfigEdit =
  | ({ kind: 'saveNetwork' } & NetworkEdit)
  | { kind: 'deleteNetwork'; id: string }
  | { kind: 'setRule'; rule: RuleDraft }
  | { kind: 'deleteRule'; mac: string }
  /** An empty name forgets it. */
  | ({ kind: 'nameClient' } & ClientName)
  /** `allow` adds rules in the same change, so that those clients are never shut out in between. */
  | { kind: 'setAllowedOnly'; allowedOnly: boolean; allow?: RuleDraft[] }
  | ({ kind: 'setGuest' } & GuestAccess)
  | { kind: 'setDetails'; details: SiteDetails }
  | {
      kind: 'replace';
      details?: SiteDetails;
      networks: NetworkDraft[];
      clientRules: RuleDraft[];
      allowedOnly: boolean;
      clientNames?: ClientName[];
    };

export type SiteChange =
  | ConfigEdit
  | { kind: 'renameDevice'; deviceId: string; name: string }
  | { kind: 'setChannels'; moves: ChannelMove[] }
  | { kind: 'takeOver'; ssid: string; allow?: RuleDraft[] }
  /** Switches the original on again, and deletes the network that stands in for it. */
  | { kind: 'giveBack'; ssid: string }
  /** Back to the settings before this phone's last change. */
  | { kind: 'undo' }
  /** The last push again, for devices that failed it. */
  | { kind: 'retry'; deviceIds: string[] }
  /** The site's settings again, for devices that are behind or have drifted. */
  | { kind: 'repair'; deviceIds: string[] };
