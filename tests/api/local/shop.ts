// A site set up in the lab on a manual clock, with the owner's usual moves.
import { createFinder, createLocalSite, openLocalSite } from '@/api/local';
import { createLab, createManualClock, smallShop } from '@/lab';
import { setUpSite, SHOP_ADMIN, SHOP_DETAILS, SHOP_WIFI } from '@/mocks/labSite';
import { labPorts, memoryStore, nodeCrypto } from '@/mocks/nodePorts';

export { SHOP_ADMIN, SHOP_DETAILS, SHOP_WIFI };

export function newLab(scenario = smallShop) {
  const clock = createManualClock();
  const lab = scenario({ clock, roundTripMs: 20 });
  return { clock, lab, ports: labPorts(lab) };
}

export function ownerOf({ clock, lab, ports }, api, phone = lab.phone) {
  let launches = 0;
  const owner = {
    clock,
    lab,
    ports,
    api,
    phone,
    run: clock.run,
    device: (name) => owner.api.getDevices().find(({ mac }) => mac === lab.device(name).id),
    network: (ssid = SHOP_WIFI.ssid) => owner.api.getWirelessNetworks().find((network) => network.ssid === ssid),
    add: (draft) => ({ kind: 'saveNetwork', draft: { ...SHOP_WIFI, ...draft } }),
    edit(fields, ssid = SHOP_WIFI.ssid) {
      const opened = owner.network(ssid);
      return { kind: 'saveNetwork', draft: { ...opened, ...fields }, existing: { id: opened.id, opened } };
    },
    plan: (change) => clock.run(owner.api.plan(change)),
    push: async (change) => clock.run(owner.api.push(await owner.plan(change))),
    /** What the last push says of each device, by its name in the lab. */
    states: () =>
      Object.fromEntries(
        owner.api.getPush().devices.map(({ deviceId, state }) => {
          const { mac } = owner.api.getDevices().find(({ id }) => id === deviceId);
          return [lab.devices.find(({ id }) => id === mac).name, state];
        }),
      ),
    /** Lets time pass with the app in the foreground. */
    async watch(seconds) {
      for (let waited = 0; waited < seconds; waited += 10) {
        void owner.api.getStatus();
        await clock.advance(10_000);
      }
    },
    /** The app dies at once: only what storage holds at this instant survives. */
    kill() {
      launches += 1;
      owner.ports = {
        ...owner.ports,
        storage: memoryStore(owner.ports.storage.entries),
        secrets: memoryStore(owner.ports.secrets.entries),
        crypto: nodeCrypto(`${phone.name} ${launches}`),
      };
      void owner.api.close();
    },
    async relaunch() {
      owner.api = await openLocalSite(owner.ports, owner.api.getSite());
    },
  };
  return owner;
}

export async function openShop({ scenario = smallShop, prepare = (_lab) => {}, ...options } = {}) {
  const world = newLab(scenario);
  prepare(world.lab);
  const owner = ownerOf(world, await world.clock.run(setUpSite(world.lab, world.ports, options)));
  await owner.watch(10);
  return owner;
}

/** Another phone on the shop's Wi-Fi opens the site from one device. */
export async function secondPhone({ clock, lab }, from = lab.devices[0], password = SHOP_ADMIN.password, wifi = null) {
  const phone = lab.addPhone('second');
  if (wifi) phone.join(wifi.ssid, wifi.key);
  else phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase, lab.devices[0]);
  const ports = labPorts(lab, phone);
  const finder = createFinder(ports);
  const { id } = await clock.run(finder.findByAddress(from.address));
  const { site } = await clock.run(finder.unlock(id, password));
  const api = await createLocalSite(ports, { details: site.details, admin: null, finder });
  await api.joinExisting(id);
  await clock.run(api.getStatus());
  return ownerOf({ clock, lab, ports }, api, phone);
}

export const onAir = (device, ssid) => device.onAir().filter((network) => network.ssid === ssid);

export const keysOnAir = (device, ssid = SHOP_WIFI.ssid) => [...new Set(onAir(device, ssid).map(({ key }) => key))];

/** Runs `fault` at the first request to `host` that makes `call`. */
export function onceAt(lab, host, call, fault) {
  lab.fault = (request) => {
    if (request.host !== host || !request.calls.includes(call)) return undefined;
    lab.fault = null;
    return fault;
  };
}

/** The real apply, as against the probe that shares a request with the staging. */
export const isApply = ({ calls }) => calls[calls[0] === 'file exec' ? 1 : 0] === 'uci apply';

export function atApply(lab, host, fault) {
  lab.fault = (request) => {
    if (request.host !== host || !isApply(request)) return undefined;
    lab.fault = null;
    return fault;
  };
}

/** For `prepare`: a device whose helpers cannot be updated from the first release's, so a power cut keeps a change. */
export const withoutGuard = (name) => (lab) => {
  lab.device(name).helpers.install(1);
  lab.device(name).lacksRoom = true;
};

/** Devices called ap1, ap2 and so on, with the phone on the provider's Wi-Fi. */
export const shopOf =
  (...specs) =>
  (options) => {
    const lab = createLab(options);
    const { ssid, key } = lab.addProviderRouter();
    specs.forEach((spec, index) => lab.addDevice({ name: `ap${index + 1}`, ...spec }));
    lab.phone.join(ssid, key);
    return lab;
  };

export function extenderCodeOf(lab) {
  const { serial, pairingCode } = lab.device('extender').label;
  return { serial, pairingCode };
}

export const discover = (world, finder = createFinder(world.ports)) =>
  world.clock.run(finder.discover({ onFound() {} }));

export const pinsOf = (lab, names) => names.map((name) => lab.device(name).pin).sort();

/** The small shop's access points. */
export const APS = ['router', 'floor', 'office'];
