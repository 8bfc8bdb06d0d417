// Writes and reads the site file, which docs/site-file.md describes. Reading is all or nothing.
import type { z } from 'zod';
import { SITE_FILE_MAX_BYTES } from '@/constants/limits';
import type { SiteConfig } from '@/types/config';
import type { Device } from '@/types/device';
import { ownerMessage, SiteError } from '@/types/errors';
import type { NetworkDraft } from '@/types/network';
import type { Site } from '@/types/site';
import {
  fileVersionSchema,
  SITE_FILE_VERSION,
  siteFileSchema,
  STAND_IN_PASSPHRASE,
  type SiteFile,
} from '@/types/siteFile';
import type { StackMember } from '@/types/stack';
import { byteLength, countOf } from '@/utils/text';
import { toIso } from '@/utils/time';
import { editConfig } from './editConfig';

interface SiteContents {
  site: Site;
  config: SiteConfig;
  devices: Device[];
  stack: StackMember[];
}

/** What a decoder leaves for bytes that are not UTF-8. */
const UNREADABLE = '\ufffd';

/** Fields are listed and never spread, so that a secret added to an entity cannot reach the file. */
const pick = <Entity>(entity: Entity, fields: (keyof Entity)[]): object =>
  Object.fromEntries(fields.map((field) => [field, entity[field]]));

/** The first release ignores what it does not know, so it would leave guests on all night and tills with no gateway. */
const versionFor = ({ networks }: SiteConfig): number =>
  networks.some(({ keptApart, openingHours }) => keptApart || openingHours) ? 2 : 1;

export function writeSiteFile({ site, config, devices, stack }: SiteContents, now: number): string {
  const file = {
    formatVersion: versionFor(config),
    exportedAt: toIso(now),
    site: pick({ ...site, ...config.details }, [
      'id',
      'name',
      'mode',
      'dashboardUrl',
      'dashboardSiteId',
      'country',
      'timeZone',
      'createdAt',
    ]),
    devices: devices.map((device) =>
      pick(device, ['id', 'siteId', 'type', 'model', 'serial', 'mac', 'ip', 'name', 'firmware', 'status', 'lastSeen']),
    ),
    networks: config.networks.map((network) =>
      pick(network, [
        'id',
        'siteId',
        'ssid',
        'security',
        'vlan',
        'bands',
        'enabled',
        'isGuest',
        'guestUntil',
        'openingHours',
        'keptApart',
      ]),
    ),
    clientRules: config.clientRules.map((rule) => pick(rule, ['id', 'siteId', 'mac', 'action', 'note'])),
    clientNames: config.clientNames?.map((named) => pick(named, ['mac', 'name'])),
    allowedOnly: config.allowedOnly,
    stack: stack.map((member) => pick(member, ['deviceId', 'unit', 'role', 'priority'])),
  };
  return `${JSON.stringify(file, null, 2).replaceAll(UNREADABLE, '\\ufffd')}\n`;
}

const refused = (message: string): SiteError => new SiteError('refused', message);

/** Call before reading a file, too, so that a huge one is never loaded. */
export function checkSiteFileSize(sizeBytes: number): void {
  if (sizeBytes > SITE_FILE_MAX_BYTES)
    throw refused('That file is over 5 MB, which no site file is. Choose one made by Export site.');
}

function parseText(text: string): unknown {
  if (text.includes(UNREADABLE) || text.includes('\0'))
    throw refused('That file is not UTF-8 text. If you edited it, save it again as UTF-8.');
  try {
    // Trimming also takes off a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw refused(
      'That file is not valid JSON: it is empty, cut short or has a stray comma or comment. Choose one made by Export site.',
    );
  }
}

const FAULTS_SHOWN = 3;

const ENTRY_NAMES: Record<string, string> = {
  site: 'Site',
  devices: 'Device',
  networks: 'Network',
  clientRules: 'Rule',
  clientNames: 'Client name',
  stack: 'Stack member',
};

/** Names the entry and the field. Values are never quoted, since one may be a passphrase. */
function describeFault({ path: [part, ...rest], message }: z.core.$ZodIssue): string {
  if (rest.length === 0) return `"${String(part)}": ${message}`;
  const number = typeof rest[0] === 'number' ? ` ${rest[0] + 1}` : '';
  const field = rest.find((step) => typeof step === 'string');
  return `${ENTRY_NAMES[String(part)]}${number}${field ? `, "${field}"` : ''}: ${message}`;
}

/** The limits of a whole site, by the same rules as any other edit. */
function checkAsEdit({ site, networks, clientRules, allowedOnly }: SiteFile): void {
  const drafts = networks.map((network) => ({ ...network, passphrase: STAND_IN_PASSPHRASE }));
  editConfig(
    { details: site, networks: [], clientRules: [], allowedOnly: false },
    { kind: 'replace', networks: drafts, clientRules, allowedOnly },
    { siteId: '', now: 0, newId: () => '' },
  );
}

export function readSiteFile(text: string): SiteFile {
  checkSiteFileSize(byteLength(text));
  const json = parseText(text);
  const version = fileVersionSchema.safeParse(json).data?.formatVersion;
  if (version === undefined)
    throw refused('That is not a site file: it has no "formatVersion" number. Choose one made by Export site.');
  if (version > SITE_FILE_VERSION)
    throw refused('That file was made by a newer version of Lanward. Update the app, then import it again.');

  const parsed = siteFileSchema.safeParse(json);
  const fault = (what: string): SiteError => refused(`${what} Correct the file and choose it again.`);
  if (!parsed.success)
    throw fault([...new Set(parsed.error.issues.slice(0, FAULTS_SHOWN).map(describeFault))].join(' '));
  try {
    checkAsEdit(parsed.data);
  } catch (error) {
    throw fault(ownerMessage(error));
  }
  return parsed.data;
}

/** A network keeps the passphrase that the site has under the same name. The rest must be asked for. */
export const withKnownPassphrases = (networks: NetworkDraft[], known: NetworkDraft[]): NetworkDraft[] =>
  networks.map((network) => ({
    ...network,
    passphrase: known.find(({ ssid }) => ssid === network.ssid)?.passphrase || network.passphrase,
  }));

export const contentsInWords = ({ networks, clientRules }: Record<'networks' | 'clientRules', unknown[]>): string =>
  `${countOf(networks.length, 'Wi-Fi network')} and ${countOf(clientRules.length, 'access rule')}`;
