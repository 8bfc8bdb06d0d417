// One suite for the preview's Node transport and, under `npm run test:native`, for Android's Java one: on the
// JDK's TLS library and on Conscrypt, which is Android's.
import { setTimeout as pause } from 'node:timers/promises';
import type { Transport, TransportRequest } from '@/api/ports';
import { createLanTransport } from '@/platform/lanTransport';
import { createNodeLan } from '@/preview/nodeTransport';
import { javaClassPath, startJavaLan } from './javaLan';
import { type Certificate, certificateForLoopbackAddress, deviceCertificate, startServer } from './testServer';

const VERSIONS = {
  Node: (ca: string) => createNodeLan({ ca }),
  ...(javaClassPath && { Java: startJavaLan, 'Java on Conscrypt': (ca: string) => startJavaLan(ca, 'Conscrypt') }),
};

let device: Certificate, impostor: Certificate, publiclyTrusted: Certificate;

beforeAll(async () => {
  [device, impostor] = [await deviceCertificate(), await deviceCertificate()];
  publiclyTrusted = await certificateForLoopbackAddress();
});

describe.each(Object.entries(VERSIONS))('the %s transport', (_, start) => {
  let lan: ReturnType<typeof start>;
  let transport: Transport;
  beforeAll(() => {
    lan = start(publiclyTrusted.cert);
    transport = createLanTransport(lan);
  });
  afterAll(() => lan.close());

  describe.each(['TLSv1.2', 'TLSv1.3'] as const)('on %s', (tls) => {
    let server: Awaited<ReturnType<typeof startServer>>;
    beforeEach(async () => void (server = await startServer(device, tls)));
    afterEach(() => server.close());

    const target = () => ({ url: `${server.url}/ubus`, timeoutMs: 15_000, signal: new AbortController().signal });
    const send = (changes: Partial<TransportRequest> = {}) =>
      transport.request({
        ...target(),
        method: 'POST',
        headers: {},
        body: 'the site password',
        trust: { pin: device.pin },
        ...changes,
      });
    const expectCode = (call: Promise<unknown>, code: string) => expect(call).rejects.toMatchObject({ code });

    it('reads the pin without sending a byte', async () => {
      expect(await transport.probe(target())).toBe(device.pin);
      await server.swapCertificate(impostor);
      expect(await transport.probe(target())).toBe(impostor.pin);
      expect(server.bytesReceived()).toBe(0);
    });

    it('sends a swapped certificate zero bytes, even just after a good request', async () => {
      await send();
      const before = server.bytesReceived();
      expect(before).toBeGreaterThan(0);
      await server.swapCertificate(impostor);
      await pause(50);
      await expectCode(send(), 'ERR_PIN_MISMATCH');
      await pause(50);
      expect(server.bytesReceived()).toBe(before);
    });

    it('never lends an open connection to another pin, the empty one or public validation', async () => {
      await send();
      await expectCode(send({ trust: { pin: impostor.pin } }), 'ERR_PIN_MISMATCH');
      await expectCode(send({ trust: { pin: '' } }), 'ERR_PIN_MISMATCH');
      await expectCode(send({ trust: 'public' }), 'ERR_UNTRUSTED');
      expect(server.requests).toHaveLength(1);
    });

    it('takes a publicly trusted certificate only under its own name', async () => {
      await server.swapCertificate(publiclyTrusted);
      expect((await send({ trust: 'public' })).status).toBe(200);
      await expectCode(send({ trust: 'public', url: server.url.replace('127.0.0.1', 'localhost') }), 'ERR_UNTRUSTED');
      expect(server.requests).toHaveLength(1);
    });

    it('reuses a connection, and replaces one that the device has closed', async () => {
      for (let sent = 0; sent < 3; sent++) await send();
      expect(server.handshakes).toBe(1);
      await server.hangUp();
      await pause(50);
      await send();
      expect([server.handshakes, server.requests.length]).toEqual([2, 4]);
    });

    it.each(['GET', 'POST', 'PUT', 'PATCH', 'DELETE'])('carries a %s', async (method) => {
      const body = method === 'GET' ? undefined : 'Café 咖啡';
      await send({ method, body, url: `${server.url}/a%2Fb?page=2`, headers: { Authorization: 'Bearer 1' } });
      expect(server.requests).toEqual([{ method, url: '/a%2Fb?page=2', token: 'Bearer 1', body: body ?? '' }]);
    });

    it('joins a character that is split between chunks', async () => {
      const bytes = Buffer.from('咖啡☕');
      server.reply = (response) => response.write(bytes.subarray(0, 4), () => response.end(bytes.subarray(4)));
      expect((await send()).body).toBe('咖啡☕');
    });

    it.each([307, 401, 408, 422, 503])('hands over a %i as it came', async (status) => {
      const headers = { Location: '/elsewhere', 'WWW-Authenticate': 'Basic realm="x"', 'Retry-After': '0' };
      server.reply = (response) => response.writeHead(status, headers).end('why');
      expect(await send()).toMatchObject({ status, body: 'why', headers: { location: '/elsewhere' } });
      expect(server.requests).toHaveLength(1);
    });

    it('never repeats a write whose connection dropped', async () => {
      await send();
      server.reply = (response) => response.destroy();
      await expectCode(send(), 'ERR_UNREACHABLE');
      expect(server.requests).toHaveLength(2);
    });

    it('does not pass off a cut reply as whole', async () => {
      server.reply = (response) =>
        response.writeHead(200, { 'content-length': 9 }).write('half', () => response.destroy());
      await expectCode(send(), 'ERR_UNREACHABLE');
    });

    it('gives up at its time limit and when cancelled', async () => {
      const controller = new AbortController();
      server.reply = () => controller.abort();
      await expectCode(send({ signal: controller.signal, timeoutMs: 600_000 }), 'ERR_UNREACHABLE');
      await expectCode(send({ signal: controller.signal }), 'ERR_UNREACHABLE');
      expect(server.requests).toHaveLength(1);
      await expectCode(send({ timeoutMs: 200 }), 'ERR_UNREACHABLE');
    });

    it('takes a reply at the size limit and refuses one byte more', async () => {
      server.reply = (response) => response.end('x'.repeat(100_000));
      const call = { id: 0, url: server.url, timeoutMs: 15_000, method: 'GET', headers: {}, body: null };
      expect((await lan.request({ ...call, pin: device.pin, maxBytes: 100_000 })).body).toHaveLength(100_000);
      await expectCode(lan.request({ ...call, pin: device.pin, maxBytes: 99_999 }), 'ERR_TOO_LARGE');
    });

    it('speaks only HTTPS', async () => {
      await expectCode(send({ url: server.url.replace('https', 'http') }), 'ERR_UNREACHABLE');
      await expectCode(send({ url: 'not an address' }), 'ERR_UNREACHABLE');
      expect(server.handshakes).toBe(0);
    });

    it('keeps 128 calls open at once', async () => {
      const held: (() => void)[] = [];
      server.reply = (response) => held.push(() => response.end()) === 128 && held.forEach((end) => end());
      const replies = await Promise.all(Array.from({ length: 128 }, () => send({ timeoutMs: 60_000 })));
      expect(replies.filter(({ status }) => status === 200)).toHaveLength(128);
    });
  });
});

if (javaClassPath) {
  it('the run on Conscrypt does use it', async () => {
    const java = startJavaLan(publiclyTrusted.cert, 'Conscrypt');
    await expect(java.tlsLibrary().finally(java.close)).resolves.toBe('Conscrypt');
  });

  it('Android sends private addresses over Wi-Fi, and never over mobile data', async () => {
    const java = startJavaLan(publiclyTrusted.cert);
    const cases = [
      ['192.168.1.2', '192.168.1.50', 'off', 'wifi'],
      ['10.0.9.1', '192.168.1.50', 'off', 'wifi'],
      ['172.31.0.1', null, 'off', 'none'],
      ['172.32.0.1', null, 'off', 'default'],
      ['10.example.com', '192.168.1.50', 'off', 'default'],
      ['192.168.1.2', '192.168.1.50', 'bypassable', 'wifi'],
      ['192.168.1.2', '192.168.1.50', 'strict', 'default'],
      ['192.168.2.2', '192.168.1.50', 'bypassable', 'default'],
    ] as const;
    const ways = [];
    for (const [host, wifi, vpn] of cases) ways.push(await java.wayTo(host, wifi, 24, vpn));
    java.close();
    expect(ways).toEqual(cases.map((row) => row[3]));
  });
}
