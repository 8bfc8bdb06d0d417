// A phone and its shop exactly as the first release left them. Never regenerate the fixtures: migrate instead.
//
// atRest.json holds every device's saved sections, and the other moments only those that differ from it. In all of
// them the switch is off and has missed a change of the admin password.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openLocalSite } from '@/api/local';
import { createLab, createManualClock } from '@/lab';
import { labPorts, memoryStore } from '@/mocks/nodePorts';
import { ownerOf, SHOP_WIFI } from '../shop';

export const ADMIN_PASSWORD = 'the-next-password';

/** For the radios to start and the extender to find its parent. */
const WARM_UP_MS = 60_000;

const fixture = (moment) => readFileSync(join(__dirname, `../../../fixtures/version1/${moment}.json`), 'utf8');

function holdSections(device, sections) {
  const wanted = new Map(Object.entries(sections).filter(([, section]) => section !== null));
  const held = device.savedFiles();
  // Last first, since an anonymous section is named for its position.
  for (const [config, names] of Object.entries(held))
    for (const name of Object.keys(names).reverse())
      if (!wanted.has(`${config}.${name}`)) device.editAsLuci(config, name, null);
  for (const [key, { '.type': type, ...options }] of wanted) {
    const [config, name] = key.split('.');
    const stale = Object.keys(device.saved(config)[name] ?? {}).filter((option) => !option.startsWith('.'));
    const cleared = Object.fromEntries(stale.map((option) => [option, null]));
    device.editAsLuci(config, name, { ...cleared, ...options }, type);
  }
}

/** A rollback lives in the device's memory, so the calls that started it are made again. */
async function applyAgain({ phone }, device, { sessionTimeout, calls }) {
  async function send(session, batch) {
    const entries = batch.map((call, id) => ({ jsonrpc: '2.0', id, method: 'call', params: [session, ...call] }));
    const { body } = await phone.transport.request({
      url: `${device.url}/ubus`,
      method: 'POST',
      headers: {},
      body: JSON.stringify(entries),
      trust: { pin: device.pin },
      timeoutMs: 1000,
      signal: new AbortController().signal,
    });
    return JSON.parse(body);
  }
  const login = ['session', 'login', { username: 'root', password: device.password, timeout: sessionTimeout }];
  const [{ result }] = await send('0'.repeat(32), [login]);
  await send(result[1].ubus_rpc_session, calls);
}

export async function openVersion1(moment) {
  const recorded = JSON.parse(fixture('atRest')).devices;
  const { at } = JSON.parse(fixture(moment));
  const clock = createManualClock(at - WARM_UP_MS);
  const lab = createLab({ clock, roundTripMs: 20 });
  lab.addProviderRouter();
  for (const { spec, password } of Object.values(recorded)) lab.addDevice({ ...spec, password });
  // The lab makes new certificates in every process.
  const withPins = (name) =>
    JSON.parse(lab.devices.reduce((text, { name, pin }) => text.replaceAll(recorded[name].pin, pin), fixture(name)));
  const rest = withPins('atRest');
  const { site, storage, secrets, devices } = withPins(moment);

  for (const device of lab.devices) {
    const { sections, crontab } = rest.devices[device.name];
    for (const ssid of devices[device.name].refusedSsids ?? []) device.refusedSsids.add(ssid);
    holdSections(device, { ...sections, ...devices[device.name].sections });
    if (crontab) device.files.set('/etc/crontabs/root', crontab);
    device.reboot();
    if (!devices[device.name].powered) device.powerOff();
  }
  await clock.advance(WARM_UP_MS);
  lab.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase, lab.device('front'));
  for (const device of lab.devices)
    if (devices[device.name].unconfirmed) await clock.run(applyAgain(lab, device, devices[device.name].unconfirmed));

  const stores = { storage: memoryStore(Object.entries(storage)), secrets: memoryStore(Object.entries(secrets)) };
  const ports = { ...labPorts(lab, lab.phone, 'upgraded'), ...stores };
  return ownerOf({ clock, lab, ports }, await openLocalSite(ports, site));
}
