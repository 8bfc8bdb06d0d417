import { z } from 'zod';
import { ADMIN_PASSWORD_MAX, ADMIN_PASSWORD_MIN, SITE_NAME_MAX } from '@/constants/limits';
import { countrySchema, hasControlCharacter, instantSchema, requiredText, timeZoneSchema, wordFrom } from './fields';

export const siteDetailsSchema = z.object({
  name: requiredText('a name for the site', SITE_NAME_MAX),
  country: countrySchema,
  timeZone: timeZoneSchema,
});
export type SiteDetails = z.infer<typeof siteDetailsSchema>;

export const siteSchema = siteDetailsSchema.extend({
  id: z.string().min(1),
  mode: wordFrom(['local', 'dashboard']),
  dashboardUrl: z.string().optional(),
  dashboardSiteId: z.string().optional(),
  createdAt: instantSchema,
});
export type Site = z.infer<typeof siteSchema>;

export const adminPasswordSchema = z
  .string()
  .min(ADMIN_PASSWORD_MIN, `Use at least ${ADMIN_PASSWORD_MIN} characters.`)
  .max(ADMIN_PASSWORD_MAX, `Use at most ${ADMIN_PASSWORD_MAX} characters.`)
  .refine((text) => !hasControlCharacter(text), 'Remove the line break or hidden character.')
  .refine((text) => text === text.trim(), 'Remove the space at the start or end.');

export const adminSchema = z.object({
  username: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z0-9][a-z0-9._-]{0,31}$/, 'Use 1–32 letters, digits, dots or dashes, with no spaces.'),
  password: adminPasswordSchema,
});
export type SignIn = z.infer<typeof adminSchema>;
