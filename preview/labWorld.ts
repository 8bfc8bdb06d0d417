import type { Lab, LabDevice, LabHost } from '@/lab';
import { cameraSection, phoneSection, settingRow } from './bar/phoneRows';
import type { BarButton, BarRow, BarSection } from './bar/types';
import type { SimulatedPhone } from './SimulatedPhone';
import type { World } from './World';

/** Lines to show under a host that is not an OpenWrt device, such as its login, by the host's name. */
export type HostNotes = Record<string, string[]>;

const isSetupNetwork = (lab: Lab, ssid: string): boolean =>
  lab.devices.some(({ label }) => label?.setup?.ssid === ssid);

function summarise(lab: Lab): string {
  const ssid = lab.phone.joined?.ssid;
  if (ssid === undefined) return 'Not on Wi-Fi';
  return isSetupNetwork(lab, ssid) ? `On setup Wi-Fi ${ssid}` : `On Wi-Fi ${ssid}`;
}

function wifiSection(lab: Lab, phone: SimulatedPhone): BarSection {
  const act = (label: string, change: () => unknown): BarRow['buttons'] => [
    { label, returnsToApp: true, press: () => phone.visitSettings(change) },
  ];
  function networkRow({ ssid, key }: { ssid: string; key: string }): BarRow {
    const details = isSetupNetwork(lab, ssid) ? ['Setup Wi-Fi, from a device’s label'] : [];
    return ssid === lab.phone.joined?.ssid
      ? { title: ssid, details: [...details, '✓ Connected'], buttons: act('Disconnect', () => lab.phone.leaveWifi()) }
      : { title: ssid, details, buttons: act('Join', () => lab.phone.join(ssid, key)) };
  }
  const networks = lab.visibleNetworks();
  return {
    id: 'wifi',
    title: 'Wi-Fi settings',
    hint: networks.length > 0 ? 'Join types the network’s current password for you.' : 'No network is on air.',
    rows: networks.map(networkRow),
  };
}

function deviceFacts({ label, password, spec, blinking }: LabDevice): string[] {
  return [
    blinking && '💡 Its light is blinking',
    label && `Label: ${label.model}, serial ${label.serial}`,
    label?.pairingCode && `Pairing code ${label.pairingCode}`,
    label?.setup && `Setup Wi-Fi ${label.setup.ssid}, password ${label.setup.key}`,
    spec.type !== 'extender' && (password ? `Admin password ${password}` : 'No admin password yet'),
  ].filter((line) => typeof line === 'string');
}

const powerButton = (hosts: LabHost[]): BarButton =>
  hosts.some(({ powered }) => powered)
    ? { label: 'Power off', press: () => hosts.forEach((host) => host.powerOff()) }
    : { label: 'Power on', press: () => hosts.forEach((host) => host.powerOn()) };

function hostRow(lab: Lab, host: LabHost, notes: HostNotes): BarRow {
  const device = lab.devices.find((candidate) => candidate === host);
  return {
    title: `${host.name} at ${host.url}`,
    details: [...(host.powered ? [] : ['Switched off']), ...(device ? deviceFacts(device) : (notes[host.name] ?? []))],
    buttons: [powerButton([host]), ...(device ? [{ label: 'Reset', press: () => device.factoryReset() }] : [])],
  };
}

const labels = (lab: Lab): { title: string; code: string }[] =>
  lab.devices.flatMap(({ label }) =>
    label?.qr && label.pairingCode ? [{ title: `Label on the extender ${label.serial}`, code: label.qr }] : [],
  );

export function labWorld(lab: Lab, notes: HostNotes = {}): World {
  const served = lab.serve();
  return {
    route: (url) => served.route(url, lab.phone),
    mdns: lab.phone.mdns,
    link: lab.phone.link,
    summary: () => summarise(lab),
    sections: (phone) => [
      wifiSection(lab, phone),
      cameraSection(phone, labels(lab)),
      {
        id: 'equipment',
        title: 'Equipment',
        hint: 'A device takes about 40 seconds to start. Reset puts it back as it came.',
        rows: [
          { title: 'Everything', buttons: [powerButton(lab.hosts)] },
          ...lab.hosts.map((host) => hostRow(lab, host, notes)),
        ],
      },
      phoneSection(
        phone,
        lab.phone,
        settingRow(phone, {
          title: 'Mobile data',
          isOn: lab.phone.mobileData,
          set: (on) => (lab.phone.mobileData = on),
        }),
      ),
    ],
    close: () => served.close(),
  };
}
