// The site record as small sections of each device's `luci` config. It holds no secret.
import type { HistoryEntry } from '@/types/history';
import type { Roster, Settings } from '@/types/localSite';
import { oncePer } from '@/utils/oncePer';
import { RECORD_VERSION, rosterSum, settingsSum, shortId, versionOf } from '../read/siteRecord';
import type { UciOptions, UciSection, UciValue } from '../uci';
import type { Operation } from './operations';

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

const inOrder = (_name: string, value: unknown): unknown =>
  value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)))
    : value;

/** Fields without an option of their own, spelt the same by every phone. */
function more(fields: object): string {
  const json = JSON.stringify(fields, inOrder);
  return json === '{}' ? '' : json;
}

const entrySection =
  (type: string) =>
  ({ id, at, phone, phoneId, changes }: HistoryEntry): UciSection =>
    section(`${type}_${id}`, type, { id, at, phone, phone_id: phoneId, changes: JSON.stringify(changes) });

export const settingsSections = oncePer((settings: Settings): UciSection[] => {
  const { config, recordId, revision, changeId, ancestors, adminName, keyIds, takenOver, history, ...rest } = settings;
  const { details, networks, clientRules, clientNames = [], allowedOnly, ...restOfConfig } = config;
  const marker = { id: changeId, site: recordId, revision, parent: ancestors[0] };
  const sections = [
    section('site', 'site', {
      version: RECORD_VERSION,
      id: recordId,
      name: details.name,
      country: details.country,
      zone: details.timeZone,
      admin: adminName,
      allowed_only: allowedOnly,
      history: ancestors.join(' '),
      taken_over: takenOver.map(({ deviceId, ssid }) => `${deviceId} ${ssid}`),
      more: more(rest),
      more_config: more(restOfConfig),
    }),
    ...networks.map(
      ({ id, siteId, passphrase, ssid, security, vlan, bands, enabled, isGuest, guestUntil, ...fields }, position) =>
        section(`net_${shortId(id)}`, 'network', {
          ...{ id, position, ssid, security, vlan, bands, enabled },
          ...{ guest: isGuest, until: guestUntil, key_id: keyIds[id], more: more(fields) },
        }),
    ),
    ...clientRules.map(({ mac, action, note }) =>
      section(`rule_${mac.replaceAll(':', '')}`, 'rule', { mac, action, note }),
    ),
    ...clientNames.map(({ mac, name }) => section(`name_${mac.replaceAll(':', '')}`, 'name', { mac, name })),
    ...history.map(entrySection('log')),
  ];
  const markerWith = (sum?: string): UciSection => section(`change_${changeId}`, 'change', { ...marker, sum });
  return [markerWith(settingsSum([markerWith(), ...sections])), ...sections];
});

/** None is named as the first release named them, so that it cannot write over a roster that it does not understand. */
export const rosterSections = oncePer((roster: Roster): UciSection[] => {
  const head = (sum?: string): UciSection =>
    section('members', 'members', {
      removed: roster.removedIds.join(' '),
      earlier_removals: roster.earlierRemovals,
      password_changes: roster.passwordChanges,
      sum,
    });
  const sections = [
    ...roster.members.map(({ id, edits, name, type, family, model, serial, mac, pin, address, ...fields }) =>
      section(`member_${shortId(id)}`, 'peer', {
        ...{ id, edits, name, type, family, model, serial, mac, pin, address },
        more: more(fields),
      }),
    ),
    ...roster.history.map(entrySection('event')),
  ];
  return [head(rosterSum([head(), ...sections])), ...sections];
});

export const rosterSumOf = oncePer((roster: Roster): string => rosterSum(rosterSections(roster)));

/** For a device that gets the roster alone, because its settings are behind. */
export const raiseRecordVersion = (held: UciSection[]): Operation[] =>
  (versionOf(held) ?? RECORD_VERSION) < RECORD_VERSION
    ? [
        {
          part: 'roster',
          config: 'luci',
          name: 'lw_site',
          action: 'edit',
          set: { version: `${RECORD_VERSION}` },
          unset: [],
        },
      ]
    : [];
