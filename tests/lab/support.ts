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
