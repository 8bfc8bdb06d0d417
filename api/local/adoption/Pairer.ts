// Pairing an extender: open its pairing network, claim it there, move it to the site's link, and only then close the first.
import { radioFor, uplinkSsid, type PairingNetwork } from '@/api/openwrt/plan/links';
import type { Part } from '@/api/openwrt/plan/operations';
import { EXTENDER_LIMIT_MS, MINUTE } from '@/constants/timing';
import { validated } from '@/domain/editConfig';
import { failureOf } from '@/domain/failureWords';
import { linkIdOf } from '@/domain/roster';
import { extenderCodeSchema, type ExtenderCode } from '@/types/discovery';
import { ownerMessage, SiteError } from '@/types/errors';
import type { Pairing } from '@/types/localSite';
import { toHex } from '@/utils/text';
import type { Adopter } from './Adopter';
import { findExtender, pairingSecrets, type FoundExtender } from './findExtender';
import { goalFor } from '../device/goals';
import { writeOrThrow } from '../device/writeDevice';
import { linkKeyKnown, memberEdited, pairingEnded, pairingFailed, pairingStarted } from '../state/members';
import { defaultName, identify } from '@/api/openwrt/read/identity';
import type { LocalSite } from '../device/LocalSite';

/** The access points close the pairing network by themselves after this long, even if the app is gone. */
const PAIRING_OPEN_MS = 5 * MINUTE;

export class Pairer {
  private running: { deviceId: string; done: Promise<void> } | null = null;

  constructor(
    private readonly site: LocalSite,
    private readonly adopter: Adopter,
    /** The members that answer and accept the password. */
    private readonly answering: () => string[],
  ) {}

  get isBusy(): boolean {
    return this.running !== null;
  }

  /** Returns the extender's id. Scanning the same one again carries on with it, under the code given now. */
  add(typed: ExtenderCode): string {
    const { site } = this;
    const code = validated(extenderCodeSchema, typed);
    const earlier = site.data.pairings.find(({ serial }) => serial === code.serial);
    const twin = site.adopted().find(({ serial }) => serial === code.serial);
    if (twin && this.answering().includes(twin.id))
      throw new SiteError(
        'refused',
        `That extender is already part of this site, as ${twin.name}. Find it under Devices.`,
      );
    if (this.parentIds().length === 0)
      throw new SiteError(
        'refused',
        'An extender needs a working access point to join. Adopt one first, or check its power.',
      );
    const deviceId = earlier?.deviceId ?? site.ports.crypto.uuid();
    this.requireFree(deviceId);
    site.store.apply(pairingStarted({ ...code, deviceId, failure: null }));
    return deviceId;
  }

  async pair(pairing: Pairing): Promise<void> {
    this.requireFree(pairing.deviceId);
    this.running ??= { deviceId: pairing.deviceId, done: this.run(pairing).finally(() => (this.running = null)) };
    await this.running.done;
  }

  private requireFree(deviceId: string): void {
    if (this.running && this.running.deviceId !== deviceId)
      throw new SiteError('busy', 'Another extender is still joining. Wait for it, then try again.');
  }

  private parentIds(): string[] {
    return this.answering().filter((id) => this.site.member(id).type === 'ap' && !this.site.isUnresolved(id));
  }

  private async run(pairing: Pairing): Promise<void> {
    const { site, adopter } = this;
    const { deviceId, serial } = pairing;
    const name = defaultName('extender', serial);
    const show = (fraction: number, message: string): void =>
      adopter.report({ deviceId, name, state: 'running', fraction, message });
    const { clock } = site.ports;
    const giveUpAt = clock.elapsed() + EXTENDER_LIMIT_MS;
    try {
      site.store.apply(pairingStarted({ ...pairing, failure: null }));
      show(0.05, 'Getting the access points ready');
      const { ssid, passphrase, firstPassword } = await pairingSecrets(site.ports.crypto, pairing);
      const open = (): Promise<void> =>
        this.tellParents(['pairing', 'links', 'roster'], {
          serial,
          ssid,
          passphrase,
          until: site.now() + PAIRING_OPEN_MS,
        });
      await site.store.saved();
      await open();

      const failedToMove = pairing.failure !== null && site.find(deviceId) !== undefined;
      if (!site.find(deviceId)) {
        show(0.1, 'Waiting for it to join');
        const found = await findExtender(site, serial, firstPassword, giveUpAt - clock.elapsed());
        if (!found)
          throw new SiteError(
            'unreachable',
            'It did not join within 3 minutes. Plug it in near an access point, check the code on its label, then retry.',
          );
        if (!site.data.pairings.some((other) => other.deviceId === deviceId)) return await this.close();
        await this.enrol(deviceId, found, firstPassword);
      }
      const beforeSettings = async (): Promise<void> => {
        if (failedToMove) await this.fallBackIfStillPairing(deviceId, ssid);
        await open();
      };
      await adopter.adopt(deviceId, { beforeSettings });
      const failure = site.record(deviceId).adoption?.failure;
      if (site.signal.aborted) return;
      // The pairing network stays for a while, as its way back.
      if (failure) return site.store.apply(pairingFailed(deviceId, failure));
      site.store.apply(pairingEnded(deviceId));
    } catch (error) {
      if (site.signal.aborted) return;
      site.ports.log.note(`pair ${deviceId}`, error);
      site.store.apply(pairingFailed(deviceId, failureOf(error)));
      adopter.report({ deviceId, name, state: 'failed', fraction: 0.1, message: ownerMessage(error) });
    }
    await this.close();
  }

  private enrol(id: string, { snapshot, address, pin }: FoundExtender, firstPassword: string): Promise<void> {
    const { site } = this;
    const has5 = (deviceId: string): boolean =>
      [site.seen.get(deviceId) ?? []].flat().some((parent) => radioFor(parent, '5'));
    const uplinkBand = radioFor(snapshot, '5') && this.parentIds().some(has5) ? '5' : '2.4';
    const linkId = linkIdOf(site.data.roster) || toHex(site.ports.crypto.randomBytes(6));
    if (site.linkPassphrase === '') site.store.apply(linkKeyKnown(linkId, toHex(site.ports.crypto.randomBytes(16))));
    return this.adopter.enrol(
      { ...identify(snapshot), id, edits: 0, address, pin, uplinkBand, linkId },
      firstPassword,
      snapshot,
    );
  }

  /** It was heard on 2.4 GHz, which reaches further. One that did move must keep the link that it moved to. */
  private async fallBackIfStillPairing(deviceId: string, pairingSsid: string): Promise<void> {
    const { site } = this;
    const { snapshot } = await site.connection(deviceId).open();
    const isStillPairing = uplinkSsid(snapshot.sections) === pairingSsid;
    if (isStillPairing && site.member(deviceId).uplinkBand !== '2.4')
      site.store.apply(memberEdited(deviceId, { uplinkBand: '2.4' }));
  }

  private close(): Promise<void> {
    return this.tellParents(['pairing'], null).catch(this.site.ports.log.catching('close the pairing network'));
  }

  /** One access point is enough. The others catch up later. */
  private async tellParents(parts: Part[], pairing: PairingNetwork | null): Promise<void> {
    const { site } = this;
    const goalId = site.ports.crypto.uuid();
    const results = await Promise.allSettled(
      this.parentIds().map((id) => writeOrThrow(site, id, goalFor(site, id, goalId, { parts, pairing }))),
    );
    for (const result of results) if (result.status === 'rejected') site.ports.log.note('tell a parent', result.reason);
    if (results.some(({ status }) => status === 'fulfilled')) return;
    const [first] = results;
    throw new SiteError(
      'refused',
      `No access point could get ready for it. ${first?.status === 'rejected' ? ownerMessage(first.reason) : 'Check their power, then retry.'}`,
    );
  }
}
