import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { SecureVersion, TLSSocket } from 'node:tls';
import { generate } from 'selfsigned';

const DAY_MS = 86_400_000;

export type Certificate = Awaited<ReturnType<typeof certify>>;

async function certify(options: Parameters<typeof generate>[1]) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'OpenWrt' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    ...options,
  });
  return { cert, key, pin: createHash('sha256').update(new X509Certificate(cert).raw).digest('hex') };
}

/** Like a device's with a wrong clock: self-signed, for no address, and not valid yet. */
export const deviceCertificate = () =>
  certify({ notBeforeDate: new Date(Date.now() + DAY_MS), extensions: [{ name: 'basicConstraints', cA: false }] });

export const certificateForLoopbackAddress = () =>
  certify({
    notBeforeDate: new Date(Date.now() - DAY_MS),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });

export async function startServer(certificate: Certificate, maxVersion: SecureVersion) {
  const sockets: TLSSocket[] = [];
  const seen = {
    requests: [] as { method?: string; url?: string; body: string; token?: unknown }[],
    handshakes: 0,
    reply: (response: ServerResponse): unknown => response.end('ok'),
  };
  const server = createServer({ ...certificate, maxVersion }, async (request, response) => {
    const { method, url, headers } = request;
    seen.requests.push({ method, url, token: headers.authorization, body: await text(request) });
    seen.reply(response);
  });
  server.on('connection', () => seen.handshakes++).on('secureConnection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function hangUp() {
    const open = sockets.filter((socket) => !socket.closed);
    await Promise.all(open.map((socket) => once(socket.destroy(), 'close')));
  }

  return Object.assign(seen, {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** After decryption, so the handshake does not count. */
    bytesReceived: () => sockets.reduce((sum, socket) => sum + socket.bytesRead, 0),
    hangUp,
    async swapCertificate(next: Certificate) {
      server.setSecureContext({ ...next, maxVersion });
      await hangUp();
    },
    close: () => server.close().closeAllConnections(),
  });
}
