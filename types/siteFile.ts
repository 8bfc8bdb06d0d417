// The site file as it is read: the forms' own rules, and only the fields that an import uses.
import { z } from 'zod';
import {
  CLIENT_NAMES_MAX,
  NETWORKS_MAX,
  RULES_MAX,
  SITE_STACK_UNITS_MAX,
  SPELLS_MAX,
  STACK_UNITS_MAX,
} from '@/constants/limits';
import { toIso } from '@/utils/time';
import { clientNameSchema, ruleDraftSchema } from './client';
import { deviceTypeSchema } from './device';
import { instantSchema } from './fields';
import { BANDS, networkDraftSchema, networkSettingsSchema, type Band } from './network';
import { openingHoursSchema, spellSchema, WEEKDAYS, type OpeningHours, type Weekday } from './openingHours';
import { siteDetailsSchema, siteSchema } from './site';
import { stackMemberSchema } from './stack';

/** The highest that this release reads. */
export const SITE_FILE_VERSION = 2;

/** Far more than a dashboard's largest site. */
const DEVICES_MAX = 10_000;

/** Lets a network pass the form's rules before its real passphrase is known. Never saved or sent. */
export const STAND_IN_PASSPHRASE = 'not known yet';

const unquoted = (value: unknown, schema: unknown): unknown =>
  schema instanceof z.ZodNumber && typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;

/** An object whose keys may be in any letter case, whose numbers may be quoted, and where null means absent. */
function entry<Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<z.infer<z.ZodObject<Shape>>> {
  const names = new Map(Object.keys(shape).map((name) => [name.toLowerCase(), name]));
  const respell = (value: unknown): unknown =>
    typeof value !== 'object' || value === null || Array.isArray(value)
      ? value
      : Object.fromEntries(
          Object.entries(value).flatMap(([key, inner]) => {
            const name = names.get(key.toLowerCase());
            return name && inner !== null ? [[name, unquoted(inner, shape[name])]] : [];
          }),
        );
  return z.preprocess(respell, z.object(shape, { error: 'This part is missing or damaged.' }));
}

/** Counts the entries before it looks at any, since a fault apiece in a long list would use up the phone's memory. */
const listOf = <Item>(item: z.ZodType<Item>, most: number, tooMany: string): z.ZodType<Item[]> =>
  z
    .custom<unknown[]>(Array.isArray, { error: 'This list is missing or damaged.', abort: true })
    .refine((entries) => entries.length <= most, { error: tooMany, abort: true })
    .pipe(z.array(item));

/** 5, "5" and "5 GHz" are the same band. */
const respellBand = (band: unknown): unknown =>
  typeof band === 'string' || typeof band === 'number' ? `${band}`.replace(/\s|ghz/gi, '') : band;

const bandsSchema = listOf(
  z.unknown().transform(respellBand),
  BANDS.length,
  'Use each of "2.4", "5" and "6" at most once.',
).pipe(networkSettingsSchema.shape.bands as z.ZodType<Band[], unknown[]>);

/** A space may stand for the T, and an offset may lack its colon. A time with no zone is ambiguous, so it is refused. */
const respellTime = (time: unknown): unknown =>
  typeof time === 'string'
    ? time
        .trim()
        .toUpperCase()
        .replace(' ', 'T')
        .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    : time;

const daysSchema = listOf(z.unknown(), WEEKDAYS.length, 'Give each day at most once.').pipe(
  spellSchema.shape.days as z.ZodType<Weekday[], unknown[]>,
);

const hoursSchema = listOf(
  entry({ ...spellSchema.shape, days: daysSchema }),
  SPELLS_MAX,
  `Use at most ${SPELLS_MAX} sets of hours.`,
).pipe(openingHoursSchema as z.ZodType<OpeningHours, OpeningHours>);

const networkSchema = entry({
  ...networkSettingsSchema.shape,
  bands: bandsSchema,
  openingHours: hoursSchema.optional(),
  guestUntil: z
    .preprocess(
      respellTime,
      instantSchema.transform((time) => toIso(Date.parse(time))),
    )
    .optional(),
  /** An export has none. One that was written in by hand is checked as in the form. */
  passphrase: z.string({ error: 'Use text, or leave it out.' }).default(''),
}).superRefine((network, context) => {
  const faults = networkDraftSchema.safeParse({ ...network, passphrase: network.passphrase || STAND_IN_PASSPHRASE });
  for (const { path, message } of faults.error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
});

const networksSchema = listOf(
  networkSchema,
  NETWORKS_MAX,
  `A site holds at most ${NETWORKS_MAX} Wi-Fi networks.`,
).superRefine((networks, context) => {
  const names = networks.map(({ ssid }) => ssid);
  const index = names.findIndex((name, at) => names.indexOf(name) !== at);
  if (index >= 0)
    context.addIssue({ code: 'custom', path: [index, 'ssid'], message: 'An earlier network has this name.' });
});

const rulesSchema = listOf(
  entry({ ...ruleDraftSchema.shape, note: ruleDraftSchema.shape.note.default('') }),
  RULES_MAX,
  `A site holds at most ${RULES_MAX} rules.`,
).superRefine((rules, context) => {
  const actions = new Map(rules.map(({ mac, action }) => [mac, action]));
  const index = rules.findIndex(({ mac, action }) => actions.get(mac) !== action);
  if (index >= 0)
    context.addIssue({
      code: 'custom',
      path: [index, 'mac'],
      message: 'This address is both allowed and blocked. Keep one of its rules.',
    });
});

const stackSchema = listOf(
  entry(stackMemberSchema.shape),
  SITE_STACK_UNITS_MAX,
  `A site holds at most ${SITE_STACK_UNITS_MAX} stacked switches.`,
).refine(
  (members) => new Set(members.map(({ deviceId, unit }) => `${unit} ${deviceId}`)).size === members.length,
  `A stack holds at most ${STACK_UNITS_MAX} switches, each with its own unit number.`,
);

export const fileVersionSchema = entry({ formatVersion: z.number().int().min(1) });

export const siteFileSchema = entry({
  site: entry({
    ...siteDetailsSchema.shape,
    mode: siteSchema.shape.mode,
    dashboardSiteId: z
      .string({ error: 'Use the id that was exported, or leave it out.' })
      .trim()
      .toLowerCase()
      .optional(),
  }),
  devices: listOf(
    entry({ type: deviceTypeSchema }),
    DEVICES_MAX,
    `A file holds at most ${DEVICES_MAX} devices.`,
  ).default([]),
  networks: networksSchema,
  clientRules: rulesSchema,
  clientNames: listOf(
    entry(clientNameSchema.shape),
    CLIENT_NAMES_MAX,
    `A site holds at most ${CLIENT_NAMES_MAX} names.`,
  ).default([]),
  allowedOnly: z.boolean({ error: 'Use true or false.' }).default(false),
  stack: stackSchema.default([]),
});
export type SiteFile = z.infer<typeof siteFileSchema>;
