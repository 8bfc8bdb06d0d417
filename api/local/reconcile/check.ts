// The first step of every change: all devices are read at once, and nothing is altered.
import { awaitWave } from '@/api/clock';
import { noAnswer } from '@/api/http';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { busy } from '@/api/openwrt/transaction/stage';
import { Refusal } from '@/domain/failureWords';
import { isSiteError, type SiteError } from '@/types/errors';
import type { LocalSite } from '../device/LocalSite';
import type { Relocator } from '../device/Relocator';
import { learnFrom } from './learn';

export interface Checked {
  /** Each with a session that has done nothing but read, ready for one write. */
  readings: Map<string, Reading>;
  faults: Map<string, SiteError>;
}

export function noteRefusal(site: LocalSite, deviceId: string, error: SiteError | null): void {
  if (error) site.ports.log.note(`read ${deviceId}`, error);
  if (error?.kind === 'signIn' || error?.kind === 'certificate') site.refusals.set(deviceId, { code: error.kind });
  else if (error?.kind === 'unsupported') site.refusals.set(deviceId, { code: 'unusable', detail: error.message });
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
    if (site.isUnresolved(deviceId))
      return void checked.faults.set(deviceId, new Refusal('busy', { code: 'unsettled' }));
    if (knownDead.includes(deviceId)) return void checked.faults.set(deviceId, noAnswer());
    try {
      await awaitWave(site.ports.clock, position);
      await site.withDevice(deviceId, async () => {
        const reading = await relocator.withSecondTry(() => site.connection(deviceId).open());
        if (!(await learnFrom(site, deviceId, reading))) throw busy();
        checked.readings.set(deviceId, reading);
      });
    } catch (error) {
      if (!isSiteError(error)) throw error;
      noteRefusal(site, deviceId, error);
      checked.faults.set(deviceId, error);
    }
  }
  await Promise.all([site.refreshPhoneAddress(), ...deviceIds.map(check)]);
  for (const byDevice of [checked.readings, checked.faults])
    for (const id of byDevice.keys()) if (!site.find(id)) byDevice.delete(id);
  site.changed();
  return checked;
}
