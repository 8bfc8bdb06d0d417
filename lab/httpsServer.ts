import { once } from 'node:events';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Certificate } from './certificates';
import type { HostReply, HostRequest } from './types/wire';

export interface HttpsServer {
  origin: string;
  close(): Promise<void>;
}

// uhttpd's default.
const KEEP_ALIVE_MS = 20_000;

/** Listens on loopback only. A null reply leaves the client waiting. */
export async function listenHttps(
  { key, cert }: Certificate,
  port: number,
  answer: (request: HostRequest) => Promise<HostReply | null>,
): Promise<HttpsServer> {
  const server = createServer({ key, cert, keepAliveTimeout: KEEP_ALIVE_MS }, (incoming, outgoing) => {
    const { method = 'GET', url: path = '/' } = incoming;
    const headers = Object.fromEntries(Object.entries(incoming.headers).map(([name, value]) => [name, String(value)]));
    text(incoming)
      .then((body) => answer({ method, path, headers, body }))
      .then((reply) => reply && outgoing.writeHead(reply.status, reply.headers).end(reply.body))
      .catch((error: unknown) => outgoing.writeHead(500).end(String(error)));
  });
  // Unlike closeAllConnections, this also ends sockets that never finished their handshake.
  const closers = new Set<() => void>();
  server.on('connection', (socket) => {
    const close = (): void => void socket.destroy();
    closers.add(close);
    socket.on('close', () => closers.delete(close));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = once(server.close(), 'close');
      for (const close of closers) close();
      await closed;
    },
  };
}
