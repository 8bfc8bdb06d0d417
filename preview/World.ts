import type { MdnsBrowser, PhoneLink } from '@/api/ports';
import type { BarSection } from './bar/types';
import type { Route } from './nodeTransport';
import type { SimulatedPhone } from './SimulatedPhone';

/** What is around the simulated phone: the lab, or the real devices named by `--device`. */
export interface World {
  route: Route;
  mdns: MdnsBrowser;
  link: PhoneLink;
  /** The one line that shows while the bar is folded. */
  summary(): string;
  sections(phone: SimulatedPhone): BarSection[];
  close(): Promise<void>;
}
