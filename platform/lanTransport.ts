// The Transport port over anything that has the native module's shape.
import type { Transport } from '@/api/ports';
import { REPLY_MAX_BYTES } from '@/constants/limits';
import type { LanLink } from '@/modules/lan-link/types';
import { log } from './log';

export function createLanTransport(lan: Pick<LanLink, 'probe' | 'request' | 'cancel'>): Transport {
  let lastId = 0;

  async function cancellable<Result>(signal: AbortSignal, start: (id: number) => Promise<Result>): Promise<Result> {
    if (signal.aborted) throw Object.assign(new Error('Cancelled'), { code: 'ERR_UNREACHABLE' });
    const id = ++lastId;
    const cancel = (): void => void lan.cancel(id).catch(log.catching('cancelling a request'));
    signal.addEventListener('abort', cancel);
    try {
      return await start(id);
    } finally {
      signal.removeEventListener('abort', cancel);
    }
  }

  return {
    probe: ({ url, timeoutMs, signal }) => cancellable(signal, (id) => lan.probe({ id, url, timeoutMs })),
    request: ({ signal, trust, body, ...request }) =>
      cancellable(signal, (id) =>
        lan.request({
          ...request,
          id,
          body: body ?? null,
          pin: trust === 'public' ? null : trust.pin,
          maxBytes: REPLY_MAX_BYTES,
        }),
      ),
  };
}
