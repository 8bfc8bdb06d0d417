// The iwinfo object. Its `device` is a Wi-Fi interface or a radio.
import { Beacon } from '../../air/Beacon';
import type { Station } from '../../air/Station';
import { Uplink } from '../../air/Uplink';
import type { Band } from '../../types/equipment';
import type { Device } from '../Device';
import { INVALID_ARGUMENT, NOT_FOUND, TIMED_OUT, type Answer, type Method } from '../rpc/call';
import { channelsIn, frequencyOf } from './channels';
import type { RadioPlan } from './plan';
import type { Radio, WifiLink } from './Radio';
import { encryptionReply, linkInfo, qualityOf, radioInfo, splitTraffic } from './replies';

const SCAN_MS = 7000;
/** As many entries as fit its buffer on the stack. */
const MOST_PEERS = 139;
const GIGAHERTZ: Record<Band, number> = { '2g': 2, '5g': 5, '6g': 6 };
const SIGNAL_OF_OWN_DEVICES = -55;

type RadioMethod = (radio: Radio, plan: RadioPlan, link: WifiLink | undefined) => Answer;

function peerReply(mac: string, station: Station, now: number): object {
  const signal = station.signalDbm;
  const { up, down } = splitTraffic(station.bytes);
  const traffic = (bytes: number): object => ({
    packets: Math.ceil(bytes / 1200),
    bytes,
    ht: true,
    vht: false,
    he: false,
    eht: false,
    mhz: 20,
    rate: 144_400,
    mcs: 15,
    '40mhz': false,
    short_gi: true,
  });
  return {
    mac: mac.toUpperCase(),
    signal,
    signal_avg: signal,
    noise: -92,
    inactive: 40,
    connected_time: Math.floor((now - station.joinedAt) / 1000),
    thr: 90_000,
    authorized: true,
    authenticated: true,
    preamble: 'short',
    wme: true,
    mfp: false,
    tdls: false,
    rx: { drop_misc: 0, ...traffic(up) },
    tx: { failed: 0, retries: 0, ...traffic(down) },
  };
}

/** An extender's own link lists its parent, and nothing marks an extender among a parent's clients. */
const assoclist: RadioMethod = (radio, _, link) => {
  const { device } = radio;
  const now = device.world.clock.now();
  const end = link?.end;
  if (end instanceof Uplink) {
    const { parent } = radio;
    return { results: parent ? [peerReply(parent.link.mac, end, now)] : [] };
  }
  const stations = [...(end?.stations ?? [])];
  if (stations.length <= MOST_PEERS) return { results: stations.map((it) => peerReply(it.mac, it, now)) };
  device.crashes.push('rpcd');
  device.sessions.clear();
  device.applier.forget();
  return TIMED_OUT;
};

const info: RadioMethod = (radio, plan, link) => ({
  hardware: { name: 'Generic MAC80211' },
  ...(link ? linkInfo(radio, plan, link) : { ...radioInfo(radio, plan), mode: 'Master', quality_max: 70 }),
  ...(radio.links.length > 0 && { center_chan1: plan.channel, htmode: plan.config.htmode }),
});

const freqlist: RadioMethod = ({ links }, { band, country, channel: tuned }) => ({
  results: channelsIn(band, country).map((channel) => ({
    band: GIGAHERTZ[band],
    channel,
    mhz: frequencyOf({ band, channel }),
    restricted: false,
    flags: band === '2g' ? ['no_80mhz', 'no_160mhz'] : [],
    active: links.length > 0 && channel === tuned,
  })),
});

/** It hears the neighbours and the site's other devices. rpcd answers nobody meanwhile. */
const scan: RadioMethod = ({ device, links }, { band }) => {
  const { air, devices } = device.world;
  const clients = links.reduce((sum, { end }) => sum + (end instanceof Beacon ? end.stations.size : 0), 0);
  device.scans.push({ band, clients });
  device.blockFor(SCAN_MS);
  const neighbours = air.neighbours.flatMap(({ near = device, signalDbm: signal = -70, ...heard }, index) => {
    const mac = `A4:91:B1:00:00:${index.toString(16).padStart(2, '0')}`;
    return near === device && heard.band === band ? [{ ...heard, signal, mac, security: 'psk2' as const }] : [];
  });
  const own = devices
    .flatMap((other) => (other === device ? [] : other.netifd.radios))
    .flatMap(({ plan, audibleLinks }) =>
      audibleLinks.flatMap(({ end, mac }) =>
        plan?.band === band && end instanceof Beacon
          ? [{ ...end.settings, channel: plan.channel, signal: SIGNAL_OF_OWN_DEVICES, mac }]
          : [],
      ),
    );
  return {
    results: [...neighbours, ...own].map(({ ssid, mac, channel, signal, security }) => ({
      ...{ ssid, bssid: mac.toUpperCase(), mode: 'Master', band: GIGAHERTZ[band], channel },
      ...{ mhz: frequencyOf({ band, channel }), signal, quality: qualityOf(signal), quality_max: 70 },
      ht_operation: { primary_channel: channel, secondary_channel_offset: 'no secondary', channel_width: 20 },
      encryption: encryptionReply(security),
    })),
  };
};

export function iwinfoObject(device: Device): Record<string, Method> {
  const onRadio =
    (method: RadioMethod): Method =>
    ({ device: name }) => {
      if (typeof name !== 'string') return INVALID_ARGUMENT;
      for (const radio of device.netifd.radios) {
        const link = radio.links.find(({ plan }) => plan.ifname === name);
        if (radio.plan && (link || name === radio.name || name === radio.phy)) return method(radio, radio.plan, link);
      }
      return NOT_FOUND;
    };
  return { assoclist: onRadio(assoclist), info: onRadio(info), freqlist: onRadio(freqlist), scan: onRadio(scan) };
}
