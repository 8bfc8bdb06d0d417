// The owner's words for a site that is not working: whose fault it is, and what to do next.
import type { Device } from '@/types/device';
import type { NetworkTrouble, Outside, OutsideFault, PathFault, SiteHealth } from '@/types/health';
import type { WirelessNetwork } from '@/types/network';
import { listInWords, quoted } from '@/utils/text';

export interface Verdict {
  tone: 'accent' | 'neutral' | 'warning' | 'danger';
  title: string;
  message?: string;
  /** The device to open for the next step. */
  deviceId?: string;
}

type Words = Required<Pick<Verdict, 'title' | 'message'>>;
type Named = Pick<Device, 'id' | 'name'>;

const RESTART_ROUTER = 'Unplug the router for ten seconds, and give it three minutes.';

const OUTSIDE_WORDS: Record<OutsideFault, Words> = {
  routerSilent: {
    title: 'The router is not answering',
    message:
      'Nobody can get online without it. Check its power, and the cables between it and your access points. If they are fine, unplug it for ten seconds.',
  },
  routerBlocks: {
    title: 'The router is not passing the internet on',
    message: `It is online itself, so its firewall may have stopped. ${RESTART_ROUTER}`,
  },
  noNames: {
    title: 'The router cannot look up websites',
    message: `The internet itself is up. ${RESTART_ROUTER} If that does not help, check its DNS setting.`,
  },
  lineDown: {
    title: 'The internet is down',
    message:
      'Your router has no connection to your provider. Check the cable in its WAN port and restart the provider’s box. If that does not help, call your provider.',
  },
  noInternet: {
    title: 'The internet is down',
    message:
      'Your router answers, and nothing beyond it does. Restart the provider’s box. If that does not help, call your provider.',
  },
};

/** Undefined while there is no fault to tell of. */
export const outsideWords = (outside: Outside): Words | undefined =>
  outside === 'online' || outside === 'checking' || outside === 'unknown' ? undefined : OUTSIDE_WORDS[outside];

const EXPOSED = { label: 'Not kept apart', state: 'is not kept apart from your own network' };
const OFFLINE = { label: 'No internet', state: 'has no internet' };

/** `cause` follows the names of the devices. */
const PATH_WORDS: Record<PathFault, { label: string; state: string; cause: string; next: string }> = {
  firewallStopped: {
    ...EXPOSED,
    cause: 'the firewall has stopped',
    next: 'Restart the device, or turn this network off.',
  },
  firewallDisabled: {
    ...EXPOSED,
    cause: 'the firewall is switched off',
    next: 'Turn this network off, or enable and start the firewall in LuCI, under System, Startup.',
  },
  firewallWouldLockOut: {
    ...EXPOSED,
    cause: 'the firewall is off, and starting it as it is would lock you out',
    next: 'Turn this network off, and ask your installer to put the device’s address in a firewall zone that accepts input.',
  },
  notKeptApart: {
    ...EXPOSED,
    cause: 'the firewall has lost its rules for this network',
    next: 'Restore the site’s settings if that is offered, or restart the device. Until then, turn this network off.',
  },
  gatewayOffline: {
    ...OFFLINE,
    cause: 'the connection is lost, and this network gets its addresses and internet from there',
    next: 'Check that device’s power and cable.',
  },
  noAddress: { ...OFFLINE, cause: 'nobody who joins is given an address', next: 'Restart the device.' },
  noNames: {
    ...OFFLINE,
    cause: 'websites cannot be looked up',
    next: 'Restart the device. If that does not help, check its DNS server in LuCI.',
  },
  noWayOut: {
    ...OFFLINE,
    cause: 'its traffic is not getting out',
    next: 'Restart the device. If that does not help, check its gateway and firewall in LuCI.',
  },
};

/** `label` fits a badge. */
export function describeTrouble(
  trouble: NetworkTrouble,
  networks: WirelessNetwork[],
  devices: Named[],
): Verdict & { label: string; message: string } {
  const { label, state, cause, next } = PATH_WORDS[trouble.fault];
  const ssid = networks.find(({ id }) => id === trouble.networkId)?.ssid ?? '';
  const names = devices.filter(({ id }) => trouble.deviceIds.includes(id)).map(({ name }) => name);
  return {
    tone: 'danger',
    label,
    title: `${quoted(ssid)} ${state}`,
    message: `On ${listInWords(names)} ${cause}. ${next}`,
    deviceId: trouble.deviceIds[0],
  };
}

function wifiVerdict({ troubles }: SiteHealth, networks: WirelessNetwork[], devices: Device[]): Verdict | undefined {
  const [trouble] = troubles;
  if (trouble) {
    const { title, message, deviceId } = describeTrouble(trouble, networks, devices);
    return { tone: 'danger', title: `Wi-Fi problem: ${title}`, message, deviceId };
  }
  const down = devices.filter(
    ({ type, status, problem, restarting }) =>
      type !== 'switch' && !restarting && (status === 'offline' || problem?.kind === 'notOnAir'),
  );
  const [first] = down;
  if (!first) return undefined;
  const names = listInWords(down.map(({ name }) => name));
  const isOffline = down.every(({ status }) => status === 'offline');
  return {
    tone: 'warning',
    title: 'Part of the Wi-Fi is down',
    message: isOffline ? `No answer from ${names}. Check the power and cables there.` : `See ${names}.`,
    deviceId: down.length === 1 ? first.id : undefined,
  };
}

/** Overview's first line. A fault nearer the internet explains those behind it, so it goes first. */
export function siteVerdict(health: SiteHealth, networks: WirelessNetwork[], devices: Device[]): Verdict {
  const { outside } = health;
  const router = devices.find(({ isRouter }) => isRouter);
  if (router?.restarting) return { tone: 'neutral', title: 'The router is restarting' };
  const fault = outsideWords(router?.status === 'offline' ? 'routerSilent' : outside);
  if (fault) return { tone: 'danger', ...fault, deviceId: router?.id };
  const wifi = wifiVerdict(health, networks, devices);
  if (wifi) return wifi;
  if (outside === 'online') return { tone: 'accent', title: 'The internet is working' };
  if (outside === 'checking') return { tone: 'neutral', title: 'Checking the internet…' };
  return {
    tone: 'neutral',
    title: 'Your equipment is answering',
    message:
      'It cannot tell whether the internet is up. If websites do not open, restart your router, then call your provider.',
  };
}
