import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { type ClientOptions, WebSocket } from 'ws';
import { createRealTimeClock, type Lab, smallShop } from '@/lab';
import { deviceWorld, parseDeviceUrl } from '@/preview/deviceWorld';
import { labWorld } from '@/preview/labWorld';
import { type Preview, startPreview } from '@/preview/server';
import type { World } from '@/preview/World';

const files = new Map([['/index.html', Buffer.from('the app')]]);
let lab: Lab;
let preview: Preview;

async function start(createWorld: () => World = () => labWorld(lab)) {
  preview = await startPreview({ port: 0, files, withBar: false, createWorld });
}

function openSocket(options: ClientOptions = {}) {
  const { origin } = new URL(preview.url);
  return new WebSocket(`${origin}/preview/socket`, { origin, ...options });
}

async function connect() {
  const socket = openSocket();
  await once(socket, 'open');
  const next = async () => JSON.parse(String((await once(socket, 'message'))[0]));
  function ask(call: string, ...args: unknown[]) {
    socket.send(JSON.stringify({ id: 1, call, args }));
    return next();
  }
  return { socket, ask, next };
}

const fetchPage = (path: string, headers = {}) =>
  new Promise<IncomingMessage>((resolve) => get(preview.url, { path, headers }, resolve));

beforeEach(() => void (lab = smallShop({ clock: createRealTimeClock() })));
afterEach(() => preview?.close());

it('serves the app for every route, and no other file', async () => {
  await start();
  for (const path of ['/devices/1?tab=2', '/../package.json', '/%'])
    expect(await text(await fetchPage(path))).toBe('the app');
});

it('refuses other hosts and other origins', async () => {
  await start();
  const renamed = `other.example:${new URL(preview.url).port}`;
  expect((await fetchPage('/', { host: renamed })).statusCode).toBe(403);
  expect((await fetchPage('/', { origin: 'https://other.example' })).statusCode).toBe(403);
  for (const options of [
    { origin: 'http://127.0.0.1:1' },
    { origin: undefined },
    { origin: `http://${renamed}`, headers: { host: renamed } },
  ])
    await expect(once(openSocket(options), 'open')).rejects.toThrow('403');
});

it('keeps secrets across pages, under the key rules of a phone, and outlives a malformed message', async () => {
  await start();
  const first = await connect();
  await first.ask('setSecret', 'site.1', 'a password');
  expect(await first.ask('setSecret', 'aa:bb', 'x')).toHaveProperty('error');
  expect(await first.ask('constructor')).toHaveProperty('error');
  first.socket.send('{');
  await once(first.socket, 'close');
  expect((await (await connect()).ask('getSecret', 'site.1')).result).toBe('a password');
});

it('reaches the lab by its pretend addresses, and not a real server outside it', async () => {
  const outside = lab.serve();
  const real = await outside.route(lab.device('floor').url);
  await start();
  const { ask } = await connect();
  expect((await ask('probe', { id: 1, url: lab.device('floor').url, timeoutMs: 15_000 })).result).toBe(
    lab.device('floor').pin,
  );
  expect((await ask('probe', { id: 2, url: real, timeoutMs: 300 })).error.code).toBe('ERR_UNREACHABLE');
  await outside.close();
});

describe('with --device', () => {
  async function startWith(name: string, suffix = '') {
    const served = lab.serve();
    const url = async (device: string) => (await served.route(lab.device(device).url))!;
    const [named, other] = [await url(name), await url('switch')];
    await start(() => deviceWorld([parseDeviceUrl(named + suffix)]));
    const app = await connect();
    await app.ask('browse', 1);
    const { service } = (await app.next()).data;
    return { ...app, service, named, other, close: () => served.close() };
  }

  it('announces a new device as it would itself, and reaches no other address', async () => {
    const { ask, service, named, other, close } = await startWith('floor');
    const own = await new Promise<{ txt: object }>((resolve) =>
      lab.phone.mdns.browse((found) => found.txt.id === lab.device('floor').id && resolve(found)),
    );
    expect(service).toEqual({ addresses: ['127.0.0.1'], port: Number(new URL(named).port), txt: own.txt });
    expect((await ask('probe', { id: 1, url: other, timeoutMs: 300 })).error.code).toBe('ERR_UNREACHABLE');
    await close();
  });

  it('announces a device with a password by address alone, having tried only the empty one', async () => {
    const { service, close } = await startWith('office');
    expect(service.txt).toEqual({});
    expect(lab.device('office').passwordsReceived).toEqual(['']);
    await close();
  });

  it('announces the serial that follows an extender’s address', async () => {
    const { service, close } = await startWith('office', '#foc1234x9ab');
    expect(service.txt).toEqual({ v: '1', type: 'extender', sn: 'FOC1234X9AB' });
    await close();
  });

  it('takes an address as people type it, but only HTTPS', () => {
    for (const typed of ['192.168.1.1', 'HTTPS://192.168.1.1:443/ubus'])
      expect(parseDeviceUrl(typed).origin).toBe('https://192.168.1.1');
    expect(parseDeviceUrl('localhost:8443').origin).toBe('https://127.0.0.1:8443');
    for (const typed of ['http://192.168.1.1', '', 'a b']) expect(() => parseDeviceUrl(typed)).toThrow('HTTPS address');
  });
});
