import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { WebSocket } from 'ws';
import type { SystemScreen } from '@/platform/web/previewProtocol';
import type { SimulatedPhone } from '../SimulatedPhone';
import type { World } from '../World';
import type { BarPress, BarSection, SectionId, ToBar } from './types';

export const BAR_SOCKET_PATH = '/preview/bar';

const REFRESH_MS = 400;
const SECTION_FOR: Partial<Record<SystemScreen, SectionId>> = {
  wifiSettings: 'wifi',
  appSettings: 'phone',
  camera: 'camera',
};

const readOwn = (name: string): string => readFileSync(path.join(__dirname, name), 'utf8');

/** The web build's files, with the bar added to its page. */
export async function addBar(files: Map<string, Buffer>): Promise<Map<string, Buffer>> {
  const { default: ts } = await import('typescript');
  const script = ts.transpile(readOwn('client.ts'), { target: ts.ScriptTarget.ES2022, module: ts.ModuleKind.ES2022 });
  const tags = `<link rel="stylesheet" href="/preview/bar.css"><script type="module" src="/preview/bar.js"></script>`;
  return new Map([
    ...files,
    ['/index.html', Buffer.from(String(files.get('/index.html')).replace('</head>', `${tags}</head>`))],
    ['/preview/bar.js', Buffer.from(script)],
    ['/preview/bar.css', Buffer.from(readOwn('bar.css'))],
  ]);
}

export function serveBar(socket: WebSocket, world: World, phone: SimulatedPhone, startOver: () => void): void {
  const send = (message: ToBar): void => socket.send(JSON.stringify(message));
  let lastView = '';

  const reset: BarSection = {
    id: 'reset',
    title: 'Start over',
    rows: [
      {
        title: 'Erase this phone',
        details: ['Simulated equipment goes back to new. Real devices are left as they are.'],
        buttons: [{ label: 'Start over', press: () => socket.send(JSON.stringify({ erase: true }), startOver) }],
      },
    ],
  };
  const sections = (): BarSection[] => [...world.sections(phone), reset];

  function refresh(): void {
    const view = JSON.stringify({ phoneId: phone.id, summary: world.summary(), sections: sections() } satisfies ToBar);
    if (view !== lastView) socket.send(view);
    lastView = view;
  }

  async function press(text: string): Promise<void> {
    const { section, row, button, typed }: BarPress = JSON.parse(text);
    sections()
      .find(({ id }) => id === section)
      ?.rows.find(({ title }) => title === row)
      ?.buttons?.find(({ label }) => label === button)
      ?.press(typed);
    refresh();
  }

  function comeForward(screen: SystemScreen): void {
    const show = SECTION_FOR[screen];
    if (show) send({ show });
  }

  const refreshes = setInterval(refresh, REFRESH_MS);
  phone.on('opened', comeForward);
  socket.on('message', (text) => press(String(text)).catch(() => socket.close()));
  socket.on('close', () => {
    clearInterval(refreshes);
    phone.off('opened', comeForward);
  });
  refresh();
}
