// A device's cables. The far end of each is set up to suit the settings that the device came with.
import { Line } from '../../net/Line';
import { CABLE, splice, trunk, UNTAGGED, type Wire } from '../../net/wires';
import type { Device } from '../Device';

interface CableState {
  cabled: boolean;
  wanCabled: boolean;
  passesTags: boolean;
}

export class Cabling {
  state: Readonly<CableState>;
  private readonly line: Line;
  private readonly farEnd: string;

  constructor(private readonly device: Device) {
    const { board, world, spec } = device;
    this.state = { cabled: board.type !== 'extender', wanCabled: board.router, passesTags: true };
    this.line = new Line(`${device.id}/line`, () => world.internet);
    if (board.wan) world.fabric.add(this.line);
    this.farEnd = spec.pluggedInto ? `${spec.pluggedInto.device.id}/${spec.pluggedInto.port}` : CABLE;
  }

  set(change: Partial<CableState>): void {
    this.state = { ...this.state, ...change };
    this.device.netifd.interfaces.load();
  }

  hasCarrier(port: string): boolean {
    const { board, world, id } = this.device;
    if (port === board.cable[0]) return this.state.cabled;
    if (port === board.wan?.[0]) return this.state.wanCabled;
    return world.devices.some(({ cabling }) => cabling.farEnd === `${id}/${port}` && cabling.state.cabled);
  }

  wires(): Wire[] {
    const { board, world, netifd } = this.device;
    const { cabled, wanCabled, passesTags } = this.state;
    const [port, shopTag] = board.cable;
    const own = netifd.switching.point(port);
    const tagsPass = passesTags && (world.passesTags || this.farEnd !== CABLE);
    const toShop = [
      ...splice([own, shopTag], [this.farEnd, UNTAGGED]),
      ...trunk(own, this.farEnd, (tag) => tagsPass && tag !== UNTAGGED && tag !== shopTag),
    ];
    const toLine =
      board.wan && splice([netifd.switching.point(board.wan[0]), board.wan[1]], [this.line.point, UNTAGGED]);
    return [...(cabled ? toShop : []), ...((wanCabled && toLine) || [])];
  }
}
