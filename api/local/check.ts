// The first step of every change: all devices are read at once, and nothing is altered.
import { awaitWave } from '@/api/clock';
import { noAnswer } from '@/api/http';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { busy } from '@/api/openwrt/transaction/stage';
import { isSiteError, type SiteError } from '@/types/errors';
import { catchUp } from './catchUp';
import type { LocalSite } from './LocalSite';
import type { Relocator } from './device/Relocator';

export interface Checked {
  /** Each with a session that has done nothing but read, ready for one write. */
  readings: Map<string, Reading>;
  faults: Map<string, SiteError>;
}

export function noteRefusal(site: LocalSite, deviceId: string, error: SiteError | null): void {
  if (error?.kind === 'signIn' || error?.kind === 'certificate') site.refusals.set(deviceId, error.kind);
  else site.refusals.delete(deviceId);
}

/** Devices in `knownDead` are not waited for. */
export async function checkDevices(
  site: LocalSite,
  relocator: Relocator,
  deviceIds: string[],
  knownDead: string[],
): Promise<Checked> {
  const checked: Checked = { readings: new Map(), faults: new Map() };
  async function check(deviceId: string, position: number): Promise<void> {
    try {
      if (knownDead.includes(deviceId)) throw noAnswer();
      await awaitWave(site.ports.clock, position);
      const reading = await site.inTurn(deviceId, () =>
        relocator.withSecondTry(() => site.connection(deviceId).open()),
      );
      if (reading.session.handedOver || reading.snapshot.hasDraft) throw busy();
      catchUp(site, reading);
      site.seen.set(deviceId, reading.snapshot);
      checked.readings.set(deviceId, reading);
    } catch (error) {
      if (!isSiteError(error)) throw error;
      if (!knownDead.includes(deviceId)) noteRefusal(site, deviceId, error);
      checked.faults.set(deviceId, error);
    }
  }
  await Promise.all([site.refreshPhoneAddress(), ...deviceIds.map(check)]);
  site.changed();
  return checked;
}
