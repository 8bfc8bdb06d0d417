// axios over the pinned transport. Every status resolves, since each driver reads its own error replies.
import axios, { type AxiosInstance } from 'axios';
import { REQUEST_TIMEOUT_MS } from '@/constants/timing';
import { SiteError } from '@/types/errors';
import { withDeadline } from './clock';
import type { Ports, TransportRequest } from './ports';

type Wire = Pick<Ports, 'transport' | 'clock'>;

export const noAnswer = (): SiteError =>
  new SiteError(
    'unreachable',
    'It did not answer. Check its power and cable, and that this phone is on the same network.',
  );

function toSiteError(error: unknown): SiteError {
  const code = error instanceof Object && 'code' in error ? error.code : null;
  if (code === 'ERR_PIN_MISMATCH' || code === 'ERR_UNTRUSTED')
    return new SiteError(
      'certificate',
      'Its certificate is not the one that this phone trusts, so nothing was sent to it.',
    ).because(code);
  if (code === 'ERR_TOO_LARGE') return new SiteError('refused', 'Its reply was too large to read. Try fewer devices.');
  return noAnswer().because(code === 'ERR_UNREACHABLE' ? code : 'the transport failed');
}

/** The limit runs on the injected clock, and holds even if the transport never settles. */
function limited<Result>(
  { clock }: Wire,
  timeoutMs: number,
  outer: AbortSignal | undefined,
  send: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return withDeadline(clock, timeoutMs, outer, (signal) => {
    return new Promise((resolve, reject) => {
      if (signal.aborted) return reject(noAnswer());
      const giveUp = (): void => reject(noAnswer().because('timed out or cancelled'));
      signal.addEventListener('abort', giveUp);
      send(signal)
        .finally(() => signal.removeEventListener('abort', giveUp))
        .then(resolve, (error: unknown) => signal.aborted || reject(toSiteError(error)));
    });
  });
}

export const probeCertificate = (
  wire: Wire,
  url: string,
  signal?: AbortSignal,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<string> =>
  limited(wire, timeoutMs, signal, (inner) => wire.transport.probe({ url, timeoutMs, signal: inner }));

/** Pass `signal` here and not to axios, whose own cancel error would carry the request and its secrets. */
export function createHttp(
  wire: Wire,
  baseURL: string,
  trust: TransportRequest['trust'],
  signal?: AbortSignal,
): AxiosInstance {
  const http: AxiosInstance = axios.create({
    baseURL,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: async (config) => {
      const timeoutMs = config.timeout ?? REQUEST_TIMEOUT_MS;
      const reply = await limited(wire, timeoutMs, signal, (inner) =>
        wire.transport.request({
          url: http.getUri(config),
          method: (config.method ?? 'get').toUpperCase(),
          headers: Object.fromEntries(
            Object.entries(config.headers.toJSON(true)).map(([name, value]) => [name, String(value)]),
          ),
          body: typeof config.data === 'string' ? config.data : undefined,
          trust,
          timeoutMs,
          signal: inner,
        }),
      );
      return { status: reply.status, statusText: '', headers: reply.headers, data: reply.body, config };
    },
  });
  return http;
}
