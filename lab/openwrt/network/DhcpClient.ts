import type { Lease } from '../../net/types';
import type { Device } from '../Device';

/** udhcpc on one interface. With no server it waits for the network to change, so that it keeps no timer going. */
export class DhcpClient {
  lease: Lease | null = null;
  leasedAt = 0;
  private cancel: () => void = () => {};

  constructor(
    private readonly device: Device,
    private readonly point: string,
    /** Its settings. When they change it starts again. */
    readonly signature: string,
  ) {}

  askLater(delayMs = this.device.world.leaseMs): void {
    this.cancel = this.device.after(delayMs, () => this.ask());
  }

  ask(): void {
    const { fabric, clock } = this.device.world;
    const before = this.lease;
    this.lease = fabric.segmentAt(this.point).leaseFor(this.device.address, this.device.node);
    if (!before) this.leasedAt = clock.now();
    if (before?.address !== this.lease?.address) this.device.netifd.interfaces.changed();
    if (this.lease) this.askLater(this.lease.pool.seconds * 1000);
    else this.cancel = fabric.onNextChange(() => this.askLater());
  }

  stop(): void {
    this.cancel();
  }
}
