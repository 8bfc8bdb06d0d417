// Reading the site record from a device. `plan/recordSections.ts` writes it.
import type { Marker } from '@/domain/revisions';
import { mergeHistories } from '@/domain/history';
import { SiteError } from '@/types/errors';
import { historyEntrySchema, type HistoryEntry } from '@/types/history';
import { rosterSchema, settingsSchema, type Roster, type Settings } from '@/types/siteRecord';
import { checksum } from '@/utils/checksum';
import { oncePer } from '@/utils/oncePer';
import { parseJson } from '@/utils/parseJson';
import { isOwned, text, words, type UciOptions, type UciSection, type UciValue } from '../uci';

export const RECORD_VERSION = 2;

/** Ids are UUIDs, and section names take no hyphen. */
export const shortId = (id: string, length = 12): string => id.replaceAll('-', '').slice(0, length);

/** The last three are the first release's. */
export const isRosterSection = (name: string): boolean => /^lw_(members$|member_|event_|roster$|dev_|gone_)/.test(name);

const recordOf = oncePer((sections: UciSection[]): UciSection[] =>
  sections.filter((section) => section.config === 'luci' && isOwned(section)),
);

const optionsOf = (sections: UciSection[], type: string): UciOptions[] =>
  recordOf(sections)
    .filter((section) => section.type === `lanward_${type}`)
    .map(({ options }) => options);

const sumOfSection = oncePer(({ name, options: { sum, version, ...options } }: UciSection): string => {
  // Two phones may list the same removals in another order.
  const entries = Object.entries(options).map(
    ([option, value]) => `${option}=${option === 'removed' ? words(value).sort().join() : text(value)}`,
  );
  return checksum(`${name}\n${entries.sort().join('\n')}`);
});

const sumOf = (isRoster: boolean): ((sections: UciSection[]) => string) =>
  oncePer((sections: UciSection[]) =>
    checksum(
      recordOf(sections)
        .filter(({ name }) => isRosterSection(name) === isRoster)
        .map(sumOfSection)
        .sort()
        .join(),
    ),
  );

/** Each half of the record carries its own sum, which an edit by hand does not fit. */
export const settingsSum = sumOf(false);
export const rosterSum = sumOf(true);

export const markersOf = oncePer((sections: UciSection[]): Marker[] =>
  optionsOf(sections, 'change').map(({ id, revision, site }) => ({
    changeId: text(id),
    revision: Number(revision),
    recordId: text(site),
  })),
);

/** Undefined when the device holds no record. */
export function versionOf(sections: UciSection[]): number | undefined {
  const [site] = optionsOf(sections, 'site');
  return site && Number(site.version);
}

export function requireKnownVersion(sections: UciSection[]): void {
  if ((versionOf(sections) ?? 0) > RECORD_VERSION)
    throw new SiteError('unsupported', 'It was set up by a newer version of Lanward. Update the app on this phone.');
}

/** False for a device that was never adopted, or has been removed. */
export const holdsSite = (sections: UciSection[]): boolean => sections.some(isOwned);

/** Settings from the first release have no sum. */
export const hasSettingsSum = (sections: UciSection[]): boolean =>
  optionsOf(sections, 'change').some(({ sum }) => sum !== undefined);

/** Someone has edited the record by hand. */
export const isRecordDamaged = oncePer((sections: UciSection[]): boolean => {
  if (!holdsSite(sections)) return false;
  const [marker] = optionsOf(sections, 'change');
  const [head] = optionsOf(sections, 'members');
  const settingsFit = marker?.sum ? marker.sum === settingsSum(sections) : readSettings(sections, '') !== null;
  return !settingsFit || !(head ? head.sum === rosterSum(sections) : readRoster(sections));
});

function more(value: UciValue | undefined): object {
  const fields = parseJson(text(value));
  return fields instanceof Object ? fields : {};
}

const historyOf = (sections: UciSection[], type: string): HistoryEntry[] =>
  mergeHistories(
    optionsOf(sections, type).flatMap(
      (entry) =>
        historyEntrySchema.safeParse({
          ...entry,
          phone: text(entry.phone),
          phoneId: entry.phone_id,
          changes: parseJson(text(entry.changes)),
        }).data ?? [],
    ),
  );

const byMac = (sections: UciSection[], type: string): UciOptions[] =>
  optionsOf(sections, type).sort((one, other) => (text(one.mac) < text(other.mac) ? -1 : 1));

/** Null when the device holds none, or damaged ones. Networks come without their passphrases. */
export function readSettings(sections: UciSection[], siteId: string): Settings | null {
  const [site] = optionsOf(sections, 'site');
  const [marker] = optionsOf(sections, 'change');
  if (!site || (marker?.sum && marker.sum !== settingsSum(sections))) return null;
  const networks = optionsOf(sections, 'network').sort((one, other) => Number(one.position) - Number(other.position));
  const names = byMac(sections, 'name');
  const settings = {
    ...more(site.more),
    ...markersOf(sections)[0],
    ancestors: words(site.history),
    adminName: site.admin,
    keyIds: Object.fromEntries(networks.flatMap(({ id, key_id }) => (key_id ? [[id, key_id]] : []))),
    takenOver: [site.taken_over ?? []]
      .flat()
      .map((entry) => ({ deviceId: entry.split(' ')[0], ssid: entry.slice(entry.indexOf(' ') + 1) })),
    history: historyOf(sections, 'log'),
    config: {
      ...more(site.more_config),
      details: { name: site.name, country: site.country, timeZone: site.zone },
      allowedOnly: site.allowed_only === '1',
      networks: networks.map(({ id, ssid, security, vlan, bands, enabled, guest, until, more: fields }) => ({
        ...more(fields),
        ...{ id, siteId, ssid, security, passphrase: '', vlan: Number(vlan), bands: words(bands) },
        ...{ enabled: enabled === '1', isGuest: guest === '1', guestUntil: until },
      })),
      clientRules: byMac(sections, 'rule').map((rule) => ({ ...rule, id: rule.mac, siteId, note: text(rule.note) })),
      clientNames: names.length > 0 ? names : undefined,
    },
  };
  return settingsSchema.safeParse(settings).data ?? null;
}

/** Null when the device holds none, or a damaged one. */
export const readRoster = oncePer((sections: UciSection[]): Roster | null => {
  const [head] = optionsOf(sections, 'members');
  if (head ? head.sum !== rosterSum(sections) : optionsOf(sections, 'roster').length === 0) return null;
  const roster = {
    members: optionsOf(sections, head ? 'peer' : 'member').map(({ uplink, link, ...member }) => ({
      ...{ serial: '', mac: '', ...(uplink && { uplinkBand: uplink }), ...(link && { linkId: link }) },
      ...more(member.more),
      ...member,
      edits: Number(member.edits),
    })),
    removedIds: head ? words(head.removed) : optionsOf(sections, 'removed').map(({ id }) => id),
    earlierRemovals: Number(head?.earlier_removals ?? 0),
    passwordChanges: Number(head?.password_changes ?? 0),
    history: historyOf(sections, 'event'),
  };
  return rosterSchema.safeParse(roster).data ?? null;
});

/** Null when the device holds no record, or a damaged one. Throws for a newer app's. */
export function readRecord(sections: UciSection[], siteId: string): { settings: Settings; roster: Roster } | null {
  requireKnownVersion(sections);
  const [settings, roster] = [readSettings(sections, siteId), readRoster(sections)];
  return settings && roster && { settings, roster };
}
