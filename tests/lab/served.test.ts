import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { Server, Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createManualClock, createRealTimeClock, smallShop } from '@/lab';

async function call(url, params) {
  const sending = request(url, { method: 'POST', rejectUnauthorized: false, agent: false });
  const [reply] = await once(
    sending.end(JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'call', params })),
    'response',
  );
  const { raw, asn1Curve } = reply.socket.getPeerCertificate();
  const pin = createHash('sha256').update(raw).digest('hex');
  return { pin, curve: asn1Curve, data: JSON.parse(await text(reply)).result[1] };
}

const LOGIN = ['0'.repeat(32), 'session', 'login', { username: 'root', password: '' }];

afterEach(() => jest.restoreAllMocks());

test('a device is served on loopback with the P-256 certificate that it is pinned by', async () => {
  const lab = smallShop({ clock: createRealTimeClock() });
  const served = lab.serve();
  const floor = lab.device('floor');
  try {
    const url = await served.route(`${floor.url}/ubus`);
    expect(url).toMatch(/^https:\/\/127\.0\.0\.1:\d+\/ubus$/);
    expect(await call(url, LOGIN)).toMatchObject({ pin: floor.pin, curve: 'prime256v1', data: { timeout: 300 } });
    const oldPin = floor.pin;
    floor.replaceCertificate();
    expect((await call(await served.route(`${floor.url}/ubus`), LOGIN)).pin).not.toBe(oldPin);
    expect(await served.route(floor.url, lab.addPhone('second'))).toBeNull();
  } finally {
    await served.close();
  }
});

test('an address that is not a live host stays silent and opens no socket', async () => {
  const opened = [jest.spyOn(Socket.prototype, 'connect'), jest.spyOn(Server.prototype, 'listen')];
  const clock = createManualClock();
  const lab = smallShop({ clock });
  lab.device('floor').powerOff();
  const urls = [lab.device('floor').url, 'https://192.168.1.99', 'https://192.168.1.1:8443', 'https://host.invalid'];
  for (const url of urls) {
    expect(await lab.serve().route(url)).toBeNull();
    const probing = lab.phone.transport.probe({ url, timeoutMs: 1000, signal: new AbortController().signal });
    await expect(clock.run(probing)).rejects.toMatchObject({ code: 'ERR_UNREACHABLE' });
  }
  for (const spy of opened) expect(spy).not.toHaveBeenCalled();
});

describe('npm run lab', () => {
  let folder;
  beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'lanward-lab-'))));
  afterEach(() => rmSync(folder, { recursive: true }));

  const start = () => spawn('node', ['--import', 'tsx', 'lab/cli.ts', '--config', folder, '--port', '0']);

  test('serves the files of a folder, with defaults for the missing ones', async () => {
    const lines = ['\ufeffconfig wifi-device radio0', 'config wifi-iface main', '  option ssid "Café #1" # the front'];
    writeFileSync(join(folder, 'wireless'), lines.join('\r\n'));
    const child = start();
    try {
      const [url] = /https:\S+/.exec((await once(child.stdout, 'data')).toString());
      const session = (await call(url, LOGIN)).data.ubus_rpc_session;
      const get = async (args) => (await call(url, [session, 'uci', 'get', args])).data.value;
      expect(await get({ config: 'wireless', section: 'main', option: 'ssid' })).toBe('Café #1');
      expect(await get({ config: 'network', section: 'lan', option: 'device' })).toBe('br-lan');
    } finally {
      child.kill();
    }
  });

  test('names the file and line that it cannot read', async () => {
    writeFileSync(join(folder, 'network'), "config interface 'lan'\n\toption proto 'dhcp\n");
    const child = start();
    const [message, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
    expect(message).toContain('network, line 2: a quote is never closed');
    expect(code).toBe(1);
  });
});
