import { z } from 'zod';
import { STACK_PRIORITY_MAX, STACK_UNITS_MAX } from '@/constants/limits';
import { wordFrom } from './fields';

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
  deviceId: z.string(),
  role: wordFrom(['active', 'standby', 'member']),
});
export type StackMember = z.infer<typeof stackMemberSchema>;

export interface SwitchStack {
  deviceId: string;
  /** In unit order. `pendingUnit` is the number that a member takes at its next restart. */
  members: (StackMember & { serial: string; model: string; ready: boolean; pendingUnit: number | null })[];
  links: { fromUnit: number; toUnit: number; up: boolean }[];
}
