// The dashboard's templates as networks: the app's own, and those that it only lists.
import { z } from 'zod';
import { clientNameSchema, ruleDraftSchema } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import { SiteError } from '@/types/errors';
import { networkSettingsSchema, type OtherNetwork, type Security } from '@/types/network';
import { parseJson } from '@/utils/parseJson';
import { ENCRYPTION } from '../openwrt/read/wifi';
import { NOTES_VERSION, sectionPrefix, TEMPLATE_NAME } from './renderTemplate';
import type { TemplateRow } from './replies';
import { unescapeUci } from './uciText';

type SharedConfig = Omit<SiteConfig, 'details'>;

const notesSchema = z.object({
  version: z.literal(NOTES_VERSION),
  networks: z.array(networkSettingsSchema.extend({ id: z.string().regex(/^\w+$/) })),
  clientRules: z.array(ruleDraftSchema),
  clientNames: z.array(clientNameSchema).optional(),
  allowedOnly: z.boolean(),
});

const uciWifi = z.object({
  config_value: z.string().catch(''),
  mode: z.literal('ap'),
  ssid: z.string().transform(unescapeUci),
  encryption: z.string().catch('none'),
  key: z.string().transform(unescapeUci).catch(''),
  disabled: z.unknown().optional(),
});

const netJsonWifi = z.object({
  disabled: z.boolean().catch(false),
  wireless: z.object({
    mode: z.literal('access_point'),
    ssid: z.string(),
    encryption: z.object({ protocol: z.string(), key: z.string().catch('') }).catch({ protocol: 'none', key: '' }),
  }),
});

const PROTOCOLS: Record<Security, string> = { wpa2: 'wpa2_personal', wpa3: 'wpa3_personal', open: 'none' };

const securityNamed = (names: Record<Security, string>, name: string | undefined): Security | null =>
  (Object.keys(names) as Security[]).find((security) => names[security] === name) ?? null;

const matching = <Item>(schema: z.ZodType<Item>, list: unknown): Item[] =>
  Array.isArray(list) ? list.flatMap((item) => schema.safeParse(item).data ?? []) : [];

export const ownTemplate = (templates: TemplateRow[]): TemplateRow | undefined =>
  templates.find((template) => template.name === TEMPLATE_NAME);

/** Name, security and password come from what devices get, so that an edit on the dashboard shows. */
export function readOwnTemplate(
  template: Pick<TemplateRow, 'notes' | 'config'> | undefined,
  siteId: string,
): SharedConfig {
  if (!template) return { networks: [], clientRules: [], allowedOnly: false };
  const notes = notesSchema.safeParse(parseJson(template.notes)).data;
  if (!notes)
    throw new SiteError(
      'refused',
      `The notes of the template “${TEMPLATE_NAME}” were edited on the dashboard, or saved by a newer Lanward. Update the app, or restore the template there.`,
    );
  const sections = matching(uciWifi, template.config.wireless);
  return {
    networks: notes.networks.map((network) => {
      const section = sections.find(({ config_value: name }) => name.startsWith(sectionPrefix(network.id)));
      const security = securityNamed(ENCRYPTION, section?.encryption) ?? network.security;
      return { ...network, siteId, security, ssid: section?.ssid ?? network.ssid, passphrase: section?.key ?? '' };
    }),
    clientRules: notes.clientRules.map((rule) => ({ ...rule, id: rule.mac, siteId })),
    ...(notes.clientNames && { clientNames: notes.clientNames }),
    allowedOnly: notes.allowedOnly,
  };
}

const wifiIn = ({ config }: TemplateRow): { ssid: string; key: string; security: Security | null; on: boolean }[] => [
  ...matching(netJsonWifi, config.interfaces).map(({ disabled, wireless: { ssid, encryption } }) => ({
    ssid,
    key: encryption.key,
    security: securityNamed(PROTOCOLS, encryption.protocol),
    on: !disabled,
  })),
  ...matching(uciWifi, config.wireless).map(({ ssid, key, encryption, disabled }) => ({
    ssid,
    key,
    security: securityNamed(ENCRYPTION, encryption),
    on: disabled !== '1' && disabled !== true,
  })),
];

export function readOtherNetworks(templates: TemplateRow[]): OtherNetwork[] {
  const networks = new Map<string, OtherNetwork>();
  for (const { ssid, security, on } of templates.filter(({ name }) => name !== TEMPLATE_NAME).flatMap(wifiIn)) {
    const enabled = on || (networks.get(ssid)?.enabled ?? false);
    networks.set(ssid, { ssid, security, enabled, deviceIds: [], canTakeOver: false });
  }
  return [...networks.values()];
}

export const passphrasesIn = (templates: TemplateRow[]): string[] =>
  templates.flatMap(wifiIn).flatMap(({ key }) => key || []);
