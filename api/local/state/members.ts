// Transitions for who belongs to the site.
import { withEdit, withEvent, withMember, without, type MemberEdit } from '@/domain/roster';
import type { Failure } from '@/types/failure';
import type { HistoryEntry } from '@/types/history';
import type { DeviceRecord, Member, Pairing, PendingApply } from '@/types/localSite';
import { NO_RECORD } from './selectors';
import { transition, withRecord, type Transition } from './transition';

const marking = (deviceIds: string[], mark: Partial<DeviceRecord>): Transition =>
  transition((data) => deviceIds.reduce((so, id) => ({ ...so, devices: withRecord(so, id, mark) }), data));

/** Its present password is stored with it, before it is told the site's. */
export const memberEnrolled = (member: Member, password: string, entry?: HistoryEntry): Transition =>
  transition(({ roster, devices }) => ({
    roster: withMember(entry ? withEvent(roster, entry) : roster, member),
    devices: {
      ...devices,
      [member.id]: {
        ...NO_RECORD,
        otherPasswords: [{ password }],
        needsSitePassword: true,
        adoption: { failure: null },
      },
    },
  }));

/** A member that is adopted again has been cleared, and may have lost the site's password with the rest. */
export const adoptionStarted = (deviceId: string): Transition =>
  transition((data) => ({
    devices: withRecord(data, deviceId, {
      adoption: { failure: null },
      ...(!data.devices[deviceId]?.adoption && { needsSitePassword: true, pending: null, unresolved: null }),
    }),
  }));

export const adoptionApplied = (deviceId: string, pending: PendingApply | null): Transition =>
  transition((data) => ({ devices: withRecord(data, deviceId, { pending }) }));

export const adoptionFailed = (deviceId: string, failure: Failure): Transition =>
  transition((data) => ({ devices: withRecord(data, deviceId, { adoption: { failure } }) }));

export const adoptionFinished = (deviceId: string, entry: HistoryEntry): Transition =>
  transition((data) => ({
    devices: withRecord(data, deviceId, { adoption: null, pending: null }),
    roster: withEvent(data.roster, entry),
  }));

export const helpersWanted = (deviceIds: string[]): Transition => marking(deviceIds, { wantsHelpers: true });

/** `entry` is for edits that the owner asked for. */
export const memberEdited = (deviceId: string, edit: MemberEdit, entry?: HistoryEntry): Transition =>
  transition(({ roster }) => ({ roster: withEdit(entry ? withEvent(roster, entry) : roster, deviceId, edit) }));

export const memberRemoved = (deviceId: string, entry: HistoryEntry): Transition =>
  transition(({ roster, pairings }) => ({
    pairings: pairings.filter((pairing) => pairing.deviceId !== deviceId),
    roster: withEvent(without(roster, [deviceId]), entry),
  }));

export const extenderForgotten = (serial: string, isForgotten = true): Transition =>
  transition(({ forgottenExtenders: serials = [] }) =>
    serials.includes(serial) === isForgotten
      ? null
      : { forgottenExtenders: isForgotten ? [...serials, serial] : serials.filter((one) => one !== serial) },
  );

export const clashDismissed = (deviceIds: string[]): Transition => marking(deviceIds, { clashIsKnown: true });

export const pairingStarted = (pairing: Pairing): Transition =>
  transition(({ pairings }) => ({
    pairings: [...pairings.filter(({ deviceId }) => deviceId !== pairing.deviceId), pairing],
  }));

export const pairingFailed = (deviceId: string, failure: Failure): Transition =>
  transition(({ pairings }) => ({
    pairings: pairings.map((pairing) => (pairing.deviceId === deviceId ? { ...pairing, failure } : pairing)),
  }));

export const pairingEnded = (deviceId: string): Transition =>
  transition(({ pairings }) => ({ pairings: pairings.filter((pairing) => pairing.deviceId !== deviceId) }));

export const linkKeyKnown = (id: string, passphrase: string): Transition =>
  transition(() => ({ link: { id, passphrase } }));
