import { z } from 'zod';
import { ADMIN_PASSWORD_MAX, STACK_PRIORITY_MAX, STACK_UNITS_MAX } from '@/constants/limits';
import { requiredText, wordFrom } from './fields';

const wholeNumber = (least: number, most: number): z.ZodNumber => {
  const help = `Use a whole number from ${least} to ${most}.`;
  return z.number({ error: help }).int(help).min(least, help).max(most, help);
};

export const stackEditSchema = z.object({
  unit: wholeNumber(1, STACK_UNITS_MAX),
  priority: wholeNumber(0, STACK_PRIORITY_MAX),
});
export type StackEdit = z.infer<typeof stackEditSchema>;

export const stackMemberSchema = stackEditSchema.extend({
  deviceId: z.string({ error: 'Give the id of the stack’s device.' }),
  role: wordFrom(['active', 'standby', 'member']),
});
export type StackMember = z.infer<typeof stackMemberSchema>;

export interface SwitchStack {
  deviceId: string;
  /** In unit order. `pendingUnit` is the number that a member takes at its next restart. */
  members: (StackMember & { serial: string; model: string; ready: boolean; pendingUnit: number | null })[];
  links: { fromUnit: number; toUnit: number; up: boolean }[];
}

const SIGN_IN_HELP = 'Use the sign-in of a switch user with privilege 15.';

/** The switch made this sign-in, so the limits of the site's admin password do not apply. */
export const stackSignInSchema = z.object({
  username: requiredText('the switch’s username', 64).refine((name) => !name.includes(':'), SIGN_IN_HELP),
  password: z.string().min(1, 'Enter the switch’s password.').max(ADMIN_PASSWORD_MAX, SIGN_IN_HELP),
});
