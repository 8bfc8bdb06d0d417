// One network on one radio, as local mode writes it and as a dashboard's template holds it.
import { macFilterFor } from '@/domain/networks';
import type { SiteConfig } from '@/types/config';
import type { WirelessNetwork } from '@/types/network';
import { shortId } from '../read/siteRecord';
import { ENCRYPTION } from '../read/wifi';
import type { UciOptions } from '../uci';
import { timedOptions } from './expiryJob';
import { GUEST_WIFI_OPTIONS } from './guestSections';

interface Placement {
  radio: { name: string; position: number };
  /** The interface that carries the network. Guests have their own. */
  attachTo: string;
}

export function wifiOptions(
  config: SiteConfig,
  network: WirelessNetwork,
  { radio, attachTo }: Placement,
  now: number,
): UciOptions {
  const filter = macFilterFor(config, network);
  return {
    device: radio.name,
    // A fixed name keeps one network's change from restarting the others. WDS leaves room for 9 characters.
    ifname: `lw${shortId(network.id, 6)}${radio.position}`,
    mode: 'ap',
    ssid: network.ssid,
    encryption: ENCRYPTION[network.security],
    ...(network.security === 'open' ? {} : { key: network.passphrase }),
    ...(network.isGuest ? GUEST_WIFI_OPTIONS : { network: attachTo }),
    ...(filter ? { macfilter: filter.mode, maclist: filter.macs } : {}),
    ...timedOptions(network, now, config.details.timeZone),
  };
}
