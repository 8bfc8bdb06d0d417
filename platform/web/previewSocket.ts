// The browser's line to the preview server. One socket, since six hung requests would block a seventh.
import {
  PREVIEW_SOCKET_PATH,
  type PreviewCalls,
  type PreviewEvents,
  type PreviewMessage,
  type PreviewQuestion,
} from './previewProtocol';

type Answer<Name extends keyof PreviewCalls> = Awaited<ReturnType<PreviewCalls[Name]>>;

const waiting = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
const events = new EventTarget();
let connection: Promise<WebSocket> | null = null;
let lastId = 0;

function receive(message: PreviewMessage): void {
  if ('event' in message) return void events.dispatchEvent(new CustomEvent(message.event, { detail: message.data }));
  const caller = waiting.get(message.id);
  waiting.delete(message.id);
  if (message.error) caller?.reject(Object.assign(new Error(message.error.message), { code: message.error.code }));
  else caller?.resolve(message.result);
}

function connect(): Promise<WebSocket> {
  connection ??= new Promise((resolve) => {
    const socket = new WebSocket(`ws://${location.host}${PREVIEW_SOCKET_PATH}`);
    socket.onopen = () => resolve(socket);
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onclose = () => {
      connection = null;
      const error = { code: 'ERR_UNREACHABLE', message: 'The preview server has stopped' };
      for (const id of [...waiting.keys()]) receive({ id, error });
    };
  });
  return connection;
}

export function askPreview<Name extends keyof PreviewCalls>(
  call: Name,
  ...args: Parameters<PreviewCalls[Name]>
): Promise<Answer<Name>> {
  const question: PreviewQuestion = { id: ++lastId, call, args };
  return new Promise((resolve, reject) => {
    waiting.set(question.id, { resolve, reject });
    void connect().then((socket) => socket.send(JSON.stringify(question)));
  });
}

export function onPreviewEvent<Name extends keyof PreviewEvents>(
  name: Name,
  listener: (data: PreviewEvents[Name]) => void,
): () => void {
  const forward = (event: Event): void => listener((event as CustomEvent<PreviewEvents[Name]>).detail);
  events.addEventListener(name, forward);
  void connect();
  return () => events.removeEventListener(name, forward);
}
