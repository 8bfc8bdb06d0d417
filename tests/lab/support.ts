import { createLab, createManualClock } from '@/lab';

export const post = (phone, host, body, { method = 'POST', path = '/ubus' } = {}) =>
  phone.transport.request({
    url: host.url + path,
    method,
    headers: {},
    body,
    trust: { pin: host.pin },
    timeoutMs: 15_000,
    signal: new AbortController().signal,
  });

/** Signs in as root. `call` gives the data, or the status or error code when there is none. */
export async function signIn(lab, device) {
  let session = '0'.repeat(32);
  async function call(object, method, args = {}) {
    const body = JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'call', params: [session, object, method, args] });
    const { result, error } = JSON.parse((await lab.clock.run(post(lab.phone, device, body))).body);
    return error?.code ?? result.at(-1);
  }
  session = (await call('session', 'login', { username: 'root', password: device.password ?? '', timeout: 3600 }))
    .ubus_rpc_session;
  return Object.assign(call, { session });
}

/** One device behind the provider's router, whose Wi-Fi the phone is on. */
export function labWith(spec, clock = createManualClock()) {
  const lab = createLab({ clock });
  const { ssid, key } = lab.addProviderRouter();
  lab.phone.join(ssid, key);
  return { clock, lab, device: lab.addDevice({ name: 'ap', ...spec }) };
}

export const SHOP = { ssid: 'Shop', key: 'first-pass-1' };

export function addNetwork(device, name, values = {}) {
  const defaults = { device: 'radio0', mode: 'ap', network: 'lan', encryption: 'psk2', ...SHOP };
  device.editAsLuci('wireless', name, { ...defaults, ...values }, 'wifi-iface');
}

export const namesOnAir = (device) => device.onAir().map(({ ssid }) => ssid);

/** A network with its own subnet, pool and firewall zone, routed out through the shop's network. */
export function addRoutedNetwork(device, ssid, { on = 'br-guest', wifi = { isolate: '1' } } = {}) {
  const firewall = (name, type, values) => device.editAsLuci('firewall', name, values, type);
  const address = { proto: 'static', ipaddr: '10.77.1.1', netmask: '255.255.255.0' };
  device.editAsLuci('network', 'bridge', { name: 'br-guest', type: 'bridge', bridge_empty: '1' }, 'device');
  device.editAsLuci('network', 'guest', { device: on, ...address }, 'interface');
  device.editAsLuci('dhcp', 'guest', { interface: 'guest', start: '10', limit: '240', leasetime: '1h' }, 'dhcp');
  firewall('zone', 'zone', { name: 'guest', network: ['guest'], input: 'REJECT', forward: 'REJECT' });
  firewall('services', 'rule', { src: 'guest', dest_port: '53 67', target: 'ACCEPT' });
  firewall('private', 'rule', { src: 'guest', dest: '*', proto: 'all', dest_ip: ['192.168.0.0/16'], target: 'REJECT' });
  firewall('out', 'forwarding', { src: 'guest', dest: 'lan' });
  firewall('nat', 'nat', { name: 'guest_nat', src: 'lan', src_ip: '10.77.1.0/24', target: 'MASQUERADE' });
  addNetwork(device, 'guest', { ssid, network: 'guest', ...wifi });
}

/** Tags a VLAN on a prepared device, with an interface named as "v20". */
export function addVlan(device, vlan, ports = ['lan1:t']) {
  device.editAsLuci('network', `vlan${vlan}`, { device: 'br-lan', vlan: String(vlan), ports }, 'bridge-vlan');
  device.editAsLuci('network', `v${vlan}`, { device: `br-lan.${vlan}`, proto: 'none', ipv6: '0' }, 'interface');
}
