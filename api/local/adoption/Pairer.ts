// Pairs extenders one at a time, since an access point has one pairing network. The owner's latest scan comes first.
import { validated } from '@/domain/editConfig';
import { deviceNameSchema } from '@/types/device';
import { extenderCodeSchema, type ExtenderCode, type ExtenderOptions } from '@/types/discovery';
import { SiteError } from '@/types/errors';
import type { Pairing } from '@/types/localSite';
import { quoted } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import type { Adopter } from './Adopter';
import { failPairing, joinExtender, startPairing } from './joinExtender';
import { closePairing } from './pairingNetwork';

interface Turn {
  pairing: Pairing;
  stop: AbortController;
  isFound: boolean;
  done: Promise<void>;
}

interface Members {
  /** Those that are not known to be offline, and accept the password. */
  usable(): string[];
  /** It answered its latest poll. */
  isAlive(deviceId: string): boolean;
}

export class Pairer {
  private turn: Turn | null = null;

  constructor(
    private readonly site: LocalSite,
    private readonly adopter: Adopter,
    private readonly members: Members,
  ) {}

  get isBusy(): boolean {
    return this.turn !== null;
  }

  /** Scanning an extender of the site again, or one that is still awaited, carries on with it under this code. */
  pairingFor(typed: ExtenderCode, { name, replaces }: ExtenderOptions): Pairing {
    const { site } = this;
    const code = validated(extenderCodeSchema, typed);
    const twin = site.data.roster.members.find(({ serial }) => serial === code.serial);
    if (twin && (this.members.isAlive(twin.id) || twin.type !== 'extender' || (replaces ?? twin.id) !== twin.id))
      throw new SiteError(
        'refused',
        `That extender is already part of this site, as ${twin.name}. Find it under Devices.`,
      );
    if (replaces && site.member(replaces).type !== 'extender')
      throw new SiteError('refused', `${quoted(site.member(replaces).name)} is no extender. Use Discover instead.`);
    if (this.parentIds().length === 0)
      throw new SiteError(
        'refused',
        'An extender needs a working access point to join. Adopt one first, or check its power.',
      );
    const earlier = site.data.pairings.find(({ serial }) => serial === code.serial);
    const deviceId = twin?.id ?? replaces ?? earlier?.deviceId ?? site.ports.crypto.uuid();
    const chosen = name === undefined ? earlier?.name : validated(deviceNameSchema, name, 'name');
    return { ...code, deviceId, ...(chosen && { name: chosen }), failure: null };
  }

  /** Lists it as adopting at once. Resolves when it is online or has failed, under this code or a later one. */
  async pair(pairing: Pairing): Promise<void> {
    if (!this.isUnderWay(pairing)) this.begin(pairing);
    while (this.turn?.pairing.deviceId === pairing.deviceId) await this.turn.done;
  }

  /** For an extender that is forgotten while it is awaited. */
  cancel(deviceId: string): void {
    const { turn } = this;
    if (turn?.pairing.deviceId !== deviceId || turn.isFound) return;
    turn.stop.abort();
    this.follow(turn.pairing, () => closePairing(this.site, this.parentIds())).stop.abort();
  }

  /** A turn that has failed, and is only closing its pairing network, is over. */
  private isActive(turn: Turn | null): turn is Turn {
    const isRunning = this.adopter.states.of(turn?.pairing.deviceId ?? '')?.state === 'running';
    return turn !== null && isRunning && !turn.stop.signal.aborted;
  }

  private isUnderWay({ deviceId, serial, pairingCode }: Pairing): boolean {
    const { turn } = this;
    if (!this.isActive(turn) || turn.pairing.deviceId !== deviceId) return false;
    return turn.isFound || (turn.pairing.serial === serial && turn.pairing.pairingCode === pairingCode);
  }

  private begin(pairing: Pairing): void {
    const { site, adopter, turn: earlier } = this;
    if (this.isActive(earlier)) {
      if (earlier.isFound)
        throw new SiteError('busy', 'Another extender is still joining. Wait for it, then try again.');
      earlier.stop.abort();
      failPairing(site, adopter, earlier.pairing, { code: 'gaveWay' });
    }
    startPairing(site, adopter, pairing);
    this.follow(pairing, async (turn) => {
      const onFound = (): void => void (turn.isFound = true);
      const { signal } = turn.stop;
      if (!signal.aborted)
        await joinExtender({ site, adopter, pairing, signal, onFound, parentIds: () => this.parentIds() });
    });
  }

  /** Runs `work` once the turn before it has stopped writing. */
  private follow(pairing: Pairing, work: (turn: Turn) => Promise<void>): Turn {
    const turn: Turn = {
      pairing,
      stop: new AbortController(),
      isFound: false,
      done: Promise.resolve(this.turn?.done)
        .then(() => work(turn))
        .finally(() => this.turn === turn && (this.turn = null)),
    };
    return (this.turn = turn);
  }

  private parentIds(): string[] {
    return this.members.usable().filter((id) => this.site.member(id).type === 'ap' && !this.site.isUnresolved(id));
  }
}
