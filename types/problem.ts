// What is wrong with a device of a local site. `domain/problemWords.ts` has the words and the next step for each.
import { z } from 'zod';

/** The most pressing first. */
export const PROBLEM_CODES = [
  'certificate',
  'signIn',
  'unusable', // it answers, and refuses to be read
  'adoption',
  'unverified',
  'cleared',
  'rival',
  'damaged',
  'behind',
  'drift',
  'noGateway', // it should carry a network kept apart, which has none
  'unreached',
  'unfit', // it can carry none of the site's networks
  'silent',
  'oldPassword',
  'setupOpen',
] as const;

export const problemSchema = z.object({
  code: z.enum(PROBLEM_CODES),
  /** The cause and the next step, where the code alone does not tell them. */
  detail: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
export type ProblemCode = Problem['code'];
