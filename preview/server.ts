// Serves the web build and its sockets, to this computer's own browser only.
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { WebSocketServer } from 'ws';
import { PREVIEW_SOCKET_PATH } from '@/platform/web/previewProtocol';
import { type AppConnection, serveApp } from './appSocket';
import { addBar, BAR_SOCKET_PATH, serveBar } from './bar/serveBar';
import { SimulatedPhone } from './SimulatedPhone';
import type { World } from './World';

interface PreviewOptions {
  /** 0 takes a free one. */
  port: number;
  /** By URL path. */
  files: Map<string, Buffer>;
  /** Called at the start, and at each "Start over". */
  createWorld(): World;
  withBar: boolean;
}

export interface Preview {
  url: string;
  readonly phone: SimulatedPhone;
  /** The page and the equipment are in mid-conversation. */
  isBusy(): boolean;
  close(): Promise<void>;
}

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
  '.ttf': 'font/ttf',
};

// Another name is a DNS rebinding; another origin is some other site's page.
const hostIsOurs = ({ headers, socket }: IncomingMessage): boolean =>
  ['127.0.0.1', 'localhost'].some((name) => headers.host === new URL(`http://${name}:${socket.localPort}`).host);
const originIsOurs = ({ headers }: IncomingMessage): boolean => headers.origin === `http://${headers.host}`;

function sendFile(files: Map<string, Buffer>, request: IncomingMessage, response: ServerResponse): void {
  if (!hostIsOurs(request) || (request.headers.origin && !originIsOurs(request)))
    return void response.writeHead(403).end('Open this page at 127.0.0.1.');
  const [wanted = ''] = (request.url ?? '').split('?');
  // Any other path is one of the app's routes.
  const name = files.has(wanted) ? wanted : '/index.html';
  response.writeHead(200, {
    'content-type': CONTENT_TYPES[path.extname(name)] ?? 'application/octet-stream',
    'cache-control': 'no-cache',
    'x-frame-options': 'DENY',
  });
  response.end(files.get(name));
}

export async function startPreview({ port, createWorld, withBar, ...options }: PreviewOptions): Promise<Preview> {
  const files = withBar ? await addBar(options.files) : options.files;
  const sockets = new WebSocketServer({ noServer: true });
  const apps = new Set<AppConnection>();
  let world = createWorld();
  let phone = new SimulatedPhone();

  async function endWorld(ended: World): Promise<void> {
    sockets.clients.forEach((socket) => socket.terminate());
    await ended.close();
  }

  function startOver(): void {
    const ended = world;
    world = createWorld();
    phone = new SimulatedPhone();
    void endWorld(ended);
  }

  const server = createServer((request, response) => sendFile(files, request, response));
  server.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    const known = request.url === PREVIEW_SOCKET_PATH || request.url === BAR_SOCKET_PATH;
    if (!known || !hostIsOurs(request) || !originIsOurs(request))
      return void stream.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
    sockets.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', () => socket.terminate());
      if (request.url === BAR_SOCKET_PATH) return serveBar(socket, world, phone, startOver);
      const app = serveApp(socket, world, phone);
      apps.add(app);
      socket.on('close', () => apps.delete(app));
    });
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    get phone() {
      return phone;
    },
    isBusy: () => [...apps].some((app) => app.isBusy()),
    async close() {
      server.close().closeAllConnections();
      await endWorld(world);
    },
  };
}
