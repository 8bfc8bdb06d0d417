// The wanted site after an edit. Both modes and the fake share these rules.
import type { z } from 'zod';
import { CLIENT_NAMES_MAX, NETWORKS_MAX, RULES_MAX } from '@/constants/limits';
import { clientNameSchema, ruleDraftSchema, type ClientName, type ClientRule, type RuleDraft } from '@/types/client';
import type { ConfigEdit, GuestAccess, NetworkEdit, SiteConfig } from '@/types/config';
import { SiteError } from '@/types/errors';
import { networkDraftSchema, networkSettingsSchema, type NetworkDraft, type WirelessNetwork } from '@/types/network';
import { siteDetailsSchema, type SiteDetails } from '@/types/site';
import { quoted } from '@/utils/text';
import { isSame } from '@/utils/isSame';
import { lacksPassphrase, NEW_NETWORK } from './networks';

export interface EditContext {
  siteId: string;
  now: number;
  newId: () => string;
  mayLackPassphrase?: boolean;
}

/** Raises the first fault against its field. */
export function validated<Output>(schema: z.ZodType<Output>, input: unknown, field?: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new SiteError('field', issue?.message ?? 'Check this value.', field ?? issue?.path[0]?.toString());
}

export function editConfig(config: SiteConfig, edit: ConfigEdit, context: EditContext): SiteConfig {
  const edited = applyEdit(config, edit, context);
  if (edited.networks.length > NETWORKS_MAX)
    throw new SiteError('refused', `A site holds at most ${NETWORKS_MAX} Wi-Fi networks. Delete one first.`);
  if (edited.clientRules.length > RULES_MAX)
    throw new SiteError('refused', `A site holds at most ${RULES_MAX} rules. Delete one first.`);
  if ((edited.clientNames?.length ?? 0) > CLIENT_NAMES_MAX)
    throw new SiteError('refused', `A site holds at most ${CLIENT_NAMES_MAX} names. Clear one first.`);
  if (edited.allowedOnly && !edited.clientRules.some((rule) => rule.action === 'allow'))
    throw new SiteError(
      'refused',
      'That would shut everyone out. Allow at least one client, or turn off “Only allowed clients”.',
    );
  const names = edited.networks.map((network) => network.ssid);
  const repeated = names.find((name, index) => names.indexOf(name) !== index);
  if (repeated !== undefined)
    throw new SiteError('field', `There is already a network called ${quoted(repeated)}. Choose another name.`, 'ssid');
  return edited;
}

/** A new site's configuration. An imported one starts without its passphrases. */
export function draftConfig(
  draft: Omit<Extract<ConfigEdit, { kind: 'replace' }>, 'kind'> & { details: SiteDetails },
  context: EditContext,
): SiteConfig {
  const empty = { details: draft.details, networks: [], clientRules: [], allowedOnly: false };
  return editConfig(empty, { kind: 'replace', ...draft }, { ...context, mayLackPassphrase: true });
}

function applyEdit(config: SiteConfig, edit: ConfigEdit, context: EditContext): SiteConfig {
  switch (edit.kind) {
    case 'saveNetwork':
      return saveNetwork(config, edit, context);
    case 'deleteNetwork':
      return { ...config, networks: config.networks.filter((network) => network.id !== edit.id) };
    case 'setRule':
      return withRules(config, [edit.rule], context);
    case 'deleteRule':
      return { ...config, clientRules: config.clientRules.filter((rule) => rule.mac !== edit.mac) };
    case 'nameClient': {
      const { clientNames = [], ...rest } = config;
      return { ...rest, ...toNames([...clientNames, edit]) };
    }
    case 'setAllowedOnly':
      return { ...withRules(config, edit.allow ?? [], context), allowedOnly: edit.allowedOnly };
    case 'setGuest':
      return saveNetwork(config, guestEdit(config, edit), context);
    case 'setDetails':
      return { ...config, details: validated(siteDetailsSchema, edit.details) };
    case 'replace':
      return {
        details: edit.details ? validated(siteDetailsSchema, edit.details) : config.details,
        // A network that keeps its name keeps its id, so that its clients stay connected.
        networks: edit.networks.map((draft) =>
          toNetwork(draft, config.networks.find(({ ssid }) => ssid === draft.ssid)?.id ?? context.newId(), context),
        ),
        clientRules: toRules(
          edit.clientRules.map((rule) => validated(ruleDraftSchema, rule)),
          context,
        ),
        allowedOnly: edit.allowedOnly,
        ...toNames(edit.clientNames ?? []),
      };
  }
}

function withRules(config: SiteConfig, added: RuleDraft[], context: EditContext): SiteConfig {
  const valid = added.map((rule) => validated(ruleDraftSchema, rule));
  return { ...config, clientRules: toRules([...config.clientRules, ...valid], context) };
}

/** The last one wins, and they come in address order. */
const onePerMac = <Entry extends { mac: string }>(entries: Entry[]): Entry[] =>
  [...new Map(entries.map((entry) => [entry.mac, entry])).values()].sort((one, other) =>
    one.mac < other.mac ? -1 : 1,
  );

const toRules = (drafts: RuleDraft[], { siteId }: EditContext): ClientRule[] =>
  onePerMac(drafts).map(({ mac, action, note }) => ({ id: mac, siteId, mac, action, note }));

function toNames(drafts: ClientName[]): Pick<SiteConfig, 'clientNames'> {
  const clientNames = onePerMac(drafts.map((draft) => validated(clientNameSchema, draft))).filter(({ name }) => name);
  return clientNames.length > 0 ? { clientNames } : {};
}

function toNetwork(draft: NetworkDraft, id: string, context: EditContext): WirelessNetwork {
  const { guestUntil, openingHours, keptApart, ...valid } =
    context.mayLackPassphrase && lacksPassphrase(draft)
      ? { ...validated(networkSettingsSchema, draft), passphrase: '' }
      : validated(networkDraftSchema, draft);
  return {
    ...valid,
    id,
    siteId: context.siteId,
    passphrase: valid.security === 'open' ? '' : valid.passphrase,
    ...(valid.isGuest && guestUntil ? { guestUntil } : {}),
    ...(valid.isGuest && openingHours ? { openingHours } : {}),
    ...(!valid.isGuest && keptApart ? { keptApart } : {}),
  };
}

function saveNetwork(config: SiteConfig, { draft, existing }: NetworkEdit, context: EditContext): SiteConfig {
  const current = config.networks.find(({ id }) => id === existing?.id);
  if (existing && !current)
    throw new SiteError('refused', 'That network was deleted from another phone. Add it again if you need it.');

  const fields = Object.keys({ ...draft, ...existing?.opened }) as (keyof NetworkDraft)[];
  const changed = fields.filter((field) => !isSame(draft[field], existing?.opened[field]));
  const merged = { ...draft, ...current, ...Object.fromEntries(changed.map((field) => [field, draft[field]])) };
  const network = toNetwork(merged, current?.id ?? context.newId(), context);

  const switchesOn = network.enabled && (changed.includes('enabled') || changed.includes('guestUntil'));
  if (switchesOn && network.guestUntil && Date.parse(network.guestUntil) <= context.now)
    throw new SiteError('field', 'That time has passed. Choose a later one.', 'guestUntil');
  const networks = current
    ? config.networks.map((other) => (other === current ? network : other))
    : [...config.networks, network];
  return { ...config, networks };
}

function guestEdit(config: SiteConfig, { enabled, until, openingHours, create }: GuestAccess): NetworkEdit {
  const access = {
    enabled,
    guestUntil: (enabled && until) || undefined,
    ...(openingHours === undefined ? {} : { openingHours: openingHours ?? undefined }),
  };
  const guest = config.networks.find((network) => network.isGuest);
  if (guest) return { draft: { ...guest, ...access }, existing: { id: guest.id, opened: guest } };
  return { draft: { ...NEW_NETWORK, ...create, ...access, isGuest: true } };
}
