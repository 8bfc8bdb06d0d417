// The site record: the settings and the roster, as small sections of each device's `luci` config. It holds no secret.
import type { Marker } from '@/domain/revisions';
import { rosterSchema, settingsSchema, type Roster, type Settings } from '@/types/localSite';
import { SiteError } from '@/types/errors';
import { oncePer } from '@/utils/oncePer';
import { named, ofType, text, words, type UciOptions, type UciSection, type UciValue } from '../uci';

const RECORD_VERSION = 1;

/** Ids are UUIDs, and section names take no hyphen. */
export const shortId = (id: string, length = 12): string => id.replaceAll('-', '').slice(0, length);

function section(
  name: string,
  type: string,
  values: Record<string, UciValue | number | boolean | undefined>,
): UciSection {
  const options: UciOptions = {};
  for (const [option, value] of Object.entries(values)) {
    const stored = Array.isArray(value) ? value : String(typeof value === 'boolean' ? Number(value) : (value ?? ''));
    // uci cannot hold empty text or an empty list.
    if (stored.length > 0) options[option] = stored;
  }
  return { config: 'luci', name: `lw_${name}`, type: `lanward_${type}`, options };
}

export const settingsSections = oncePer(({ config, ...settings }: Settings): UciSection[] => [
  section('site', 'site', {
    version: RECORD_VERSION,
    id: settings.recordId,
    name: config.details.name,
    country: config.details.country,
    zone: config.details.timeZone,
    admin: settings.adminName,
    allowed_only: config.allowedOnly,
    history: settings.history.join(' '),
    taken_over: settings.takenOver.map(({ deviceId, ssid }) => `${deviceId} ${ssid}`),
  }),
  section(`change_${settings.changeId}`, 'change', {
    id: settings.changeId,
    site: settings.recordId,
    revision: settings.revision,
    parent: settings.history[0],
  }),
  ...config.networks.map(({ id, ssid, security, vlan, bands, enabled, isGuest, guestUntil }, position) =>
    section(`net_${shortId(id)}`, 'network', {
      id,
      position,
      ssid,
      security,
      vlan,
      bands,
      enabled,
      guest: isGuest,
      until: guestUntil,
    }),
  ),
  ...config.clientRules.map(({ mac, action, note }) =>
    section(`rule_${mac.replaceAll(':', '')}`, 'rule', { mac, action, note }),
  ),
]);

/** Lets a poll notice another phone's roster without reading it. */
export const rosterDigest = oncePer(({ members, removedIds }: Roster): string => {
  const entries = [
    ...members.map(({ id, edits, name, address }) => [id, edits, name, address].join()),
    ...removedIds,
  ].sort();
  let hash = 0;
  for (const character of entries.join()) hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  return hash.toString(16);
});

export const rosterSections = oncePer((roster: Roster): UciSection[] => [
  section('roster', 'roster', { digest: rosterDigest(roster) }),
  ...roster.members.map(({ uplinkBand, linkId, ...member }) =>
    section(`dev_${shortId(member.id)}`, 'member', { ...member, uplink: uplinkBand, link: linkId }),
  ),
  ...roster.removedIds.map((id) => section(`gone_${shortId(id)}`, 'removed', { id })),
]);

export const isRosterSection = (name: string): boolean => /^lw_(roster$|dev_|gone_)/.test(name);

const optionsOf = (sections: UciSection[], type: string): UciOptions[] =>
  ofType(sections, 'luci', `lanward_${type}`).map(({ options }) => options);

export const markersOf = (sections: UciSection[]): Marker[] =>
  optionsOf(sections, 'change').map(({ id, revision, site }) => ({
    changeId: text(id),
    revision: Number(revision),
    recordId: text(site),
  }));

export const heldRosterDigest = (sections: UciSection[]): string =>
  text(named(sections, 'luci', 'lw_roster')?.options.digest);

/** Null when the device holds no record, or a damaged one. Networks come without their passphrases. */
export function readRecord(sections: UciSection[], siteId: string): { settings: Settings; roster: Roster } | null {
  const [site] = optionsOf(sections, 'site');
  if (!site) return null;
  if (Number(site.version) > RECORD_VERSION)
    throw new SiteError('unsupported', 'It was set up by a newer version of Lanward. Update the app on this phone.');

  const settings = settingsSchema.safeParse({
    ...markersOf(sections)[0],
    history: words(site.history),
    adminName: site.admin,
    takenOver: [site.taken_over ?? []]
      .flat()
      .map((entry) => ({ deviceId: entry.split(' ')[0], ssid: entry.slice(entry.indexOf(' ') + 1) })),
    config: {
      details: { name: site.name, country: site.country, timeZone: site.zone },
      allowedOnly: site.allowed_only === '1',
      networks: optionsOf(sections, 'network')
        .sort((one, other) => Number(one.position) - Number(other.position))
        .map(({ id, ssid, security, vlan, bands, enabled, guest, until }) => ({
          ...{ id, siteId, ssid, security, passphrase: '' },
          ...{
            vlan: Number(vlan),
            bands: words(bands),
            enabled: enabled === '1',
            isGuest: guest === '1',
            guestUntil: until,
          },
        })),
      clientRules: optionsOf(sections, 'rule')
        .sort((one, other) => (text(one.mac) < text(other.mac) ? -1 : 1))
        .map(({ mac, action, note }) => ({ id: mac, siteId, mac, action, note: text(note) })),
    },
  }).data;
  const roster = rosterSchema.safeParse({
    members: optionsOf(sections, 'member').map((member) => ({
      serial: '',
      mac: '',
      ...member,
      edits: Number(member.edits),
      uplinkBand: member.uplink,
      linkId: member.link,
    })),
    removedIds: optionsOf(sections, 'removed').map(({ id }) => id),
  }).data;
  return settings && roster ? { settings, roster } : null;
}
