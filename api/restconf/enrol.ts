// First contact with a stack at an address that the owner typed.
import { SITE_STACK_UNITS_MAX, STACK_UNITS_MAX } from '@/constants/limits';
import { localUrl, parseLocalAddress } from '@/domain/address';
import { validated } from '@/domain/editConfig';
import { isSiteError, SiteError } from '@/types/errors';
import type { SignIn } from '@/types/site';
import { stackSignInSchema } from '@/types/stack';
import { probeCertificate } from '../http';
import { requireLocalAccess } from '../localAccess';
import type { Ports } from '../ports';
import { readParts } from './actions';
import { connect } from './client';
import { CONTAINERS, notAStack, toHardware, toStackReading, type Hardware, type StackReading } from './replies';
import { withReading, type SavedStack } from './savedStack';

interface Contact {
  access: SavedStack['access'];
  reading: StackReading;
  hardware: Hardware;
}

export async function contactStack(ports: Ports, typed: string, signIn: SignIn, signal: AbortSignal): Promise<Contact> {
  const address = parseLocalAddress(typed);
  const login = validated(stackSignInSchema, signIn);
  await requireLocalAccess(ports.link);
  try {
    const access = { ...login, address, pin: await probeCertificate(ports, localUrl(address), signal) };
    const restconf = connect(ports, access, signal);
    const reading = toStackReading(await restconf.read(CONTAINERS.stack));
    return {
      access,
      reading,
      hardware: toHardware((await readParts(restconf, ports.log, ['hardware'])).parts.hardware),
    };
  } catch (error) {
    ports.log.note('first contact with a stack', error);
    if (isSiteError(error, 'signIn')) throw new SiteError('field', error.message, 'password');
    if (isSiteError(error, 'unsupported', 'field')) throw new SiteError('field', notAStack().message, 'address');
    throw error;
  }
}

/** A stack that shares a switch with a known one is that stack, under a new address, certificate or password. */
export function enrol({ access, reading, hardware }: Contact, known: SavedStack[], newId: string): SavedStack {
  const macs = reading.members.map(({ mac }) => mac).filter(Boolean);
  const same = known.find(({ members }) => members.some(({ mac }) => macs.includes(mac)));
  const otherUnits = known.filter((stack) => stack !== same).flatMap(({ members }) => members).length;
  if (reading.members.some(({ unit }) => unit > STACK_UNITS_MAX))
    throw new SiteError(
      'refused',
      `Lanward manages stacks of up to ${STACK_UNITS_MAX} switches, numbered 1 to ${STACK_UNITS_MAX}. Manage this one with Cisco’s own tools.`,
    );
  if (otherUnits + reading.members.length > SITE_STACK_UNITS_MAX)
    throw new SiteError(
      'refused',
      `A site holds at most ${SITE_STACK_UNITS_MAX} stacked switches. Remove a stack, or add this one to another site.`,
    );
  const { id, name, members } = same ?? { id: newId, name: `Switch stack ${known.length + 1}`, members: [] };
  const { firmware, modelsBySerial } = hardware;
  return withReading(
    { id, name, members, access, firmware, modelsBySerial, links: [], lastSeen: null, offline: false },
    reading,
  );
}
