import type { StackMember, SwitchStack } from '@/types/stack';
import type { BadgeLook } from '@/components/display/StatusBadge';

export type DrawnMember = SwitchStack['members'][number];

const ROLE_LOOKS: Record<StackMember['role'], BadgeLook> = {
  active: { label: 'Active', tone: 'accent' },
  standby: { label: 'Standby', tone: 'info' },
  member: { label: 'Member', tone: 'neutral' },
};

export const lookOf = ({ role, ready }: DrawnMember): BadgeLook =>
  ready ? ROLE_LOOKS[role] : { label: 'Not ready', tone: 'warning' };

export function cablesInWords({ members, links }: SwitchStack): string {
  if (members.length === 1) return 'One switch, with no stack cables in use.';
  const broken = links.find(({ up }) => !up);
  if (broken) return `The cable between units ${broken.fromUnit} and ${broken.toUnit} is down. Check both of its ends.`;
  return links.length >= members.length
    ? 'The cables make a full ring, so the stack keeps working if one fails.'
    : 'The cables do not make a full ring. Connect the last switch to the first, or one failed cable splits the stack.';
}
