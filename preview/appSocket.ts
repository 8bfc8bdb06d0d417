// Answers one page's web twins.
import type { WebSocket } from 'ws';
import type { PreviewCalls, PreviewMessage, PreviewQuestion } from '@/platform/web/previewProtocol';
import { createNodeLan } from './nodeTransport';
import type { SimulatedPhone } from './SimulatedPhone';
import type { World } from './World';

export interface AppConnection {
  isBusy(): boolean;
}

/** A socket's next message may arrive before the page has drawn the last reply. */
const THINKING_MS = 15;

/** The phone's secure store refuses these keys too. */
function checkedKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key for the secure store');
  return key;
}

export function serveApp(socket: WebSocket, world: World, phone: SimulatedPhone): AppConnection {
  const lan = createNodeLan({ route: world.route });
  const browsers = new Map<number, () => void>();
  let lastHeardAt = 0;

  function send(message: PreviewMessage): void {
    lastHeardAt = Date.now();
    socket.send(JSON.stringify(message));
  }

  const calls: PreviewCalls = {
    probe: lan.probe,
    request: lan.request,
    cancel: lan.cancel,
    readLink: () => world.link.read(),
    askPermission: () => world.link.askPermission(),
    askCamera: async () => phone.camera,
    async browse(browser) {
      const stop = world.mdns.browse((service) => send({ event: 'service', data: { browser, service } }));
      browsers.set(browser, stop);
    },
    async stopBrowsing(browser) {
      browsers.get(browser)?.();
      browsers.delete(browser);
    },
    getSecret: async (key) => phone.secrets.get(checkedKey(key)) ?? null,
    setSecret: async (key, value) => void phone.secrets.set(checkedKey(key), value),
    removeSecret: async (key) => void phone.secrets.delete(checkedKey(key)),
    open: async (screen) => phone.open(screen),
  };

  async function answer(text: string): Promise<void> {
    const { id, call, args }: PreviewQuestion = JSON.parse(text);
    lastHeardAt = Date.now();
    try {
      if (!Object.hasOwn(calls, call)) throw new Error('Unknown call');
      send({ id, result: await Reflect.apply(Reflect.get(calls, call), null, args) });
    } catch (error) {
      const { code, message } = error as NodeJS.ErrnoException;
      send({ id, error: { code, message } });
    }
  }

  const sendQrCode = (data: string): void => send({ event: 'qrCode', data });
  const sendForeground = (data: boolean): void => send({ event: 'foreground', data });
  phone.on('qrCode', sendQrCode).on('foreground', sendForeground);
  socket.on('message', (text) => answer(String(text)).catch(() => socket.close()));
  socket.on('close', () => {
    phone.off('qrCode', sendQrCode).off('foreground', sendForeground);
    browsers.forEach((stop) => stop());
    lan.close();
  });

  return { isBusy: () => lan.isBusy() || Date.now() - lastHeardAt < THINKING_MS };
}
