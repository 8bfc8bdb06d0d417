// OpenWrt's ubus over JSON-RPC. Every request is a batch, and failures arrive as HTTP 200.
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { SiteError } from '@/types/errors';

export type UbusCall = readonly [object: string, method: string, args?: Record<string, unknown>];

/** `status` is ubus's own, or a negative JSON-RPC error code. */
export interface UbusReply {
  status: number;
  data: unknown;
}

/** One signed-in batch. */
export type UbusReader = (calls: UbusCall[]) => Promise<UbusReply[]>;

export const STATUS = {
  ok: 0,
  notFound: 4,
  noData: 5,
  /** A wrong password, a config that is not granted, or an apply that is pending. */
  denied: 6,
  /** A dead session, or a method that is not granted. */
  noAccess: -32002,
} as const;

export const NO_SESSION = '0'.repeat(32);

const repliesSchema = z.array(
  z.object({
    result: z.tuple([z.number()], z.unknown()).optional(),
    error: z.object({ code: z.number() }).optional(),
  }),
);

export const toEnvelope = (session: string, [object, method, args = {}]: UbusCall, id: number): object => ({
  jsonrpc: '2.0',
  id,
  method: 'call',
  params: [session, object, method, args],
});

/** Entries run in order, each under its own session, and later ones run even if an earlier one fails. */
export async function sendBatch(
  http: AxiosInstance,
  entries: (readonly [session: string, call: UbusCall])[],
  timeoutMs?: number,
): Promise<UbusReply[]> {
  const body = entries.map(([session, call], index) => toEnvelope(session, call, index));
  const { data } = await http.post<unknown>('/ubus', body, { timeout: timeoutMs });
  const replies = repliesSchema.safeParse(data).data;
  if (replies?.length !== entries.length)
    throw new SiteError(
      'unsupported',
      'It does not answer like an OpenWrt device with LuCI. Check the address, or install the uhttpd-mod-ubus package on it.',
    );
  return replies.map(({ result, error }) => ({
    status: result?.[0] ?? error?.code ?? STATUS.noAccess,
    data: result?.[1],
  }));
}

/** Undefined when the call failed or its reply has another shape. */
export const dataOf = <Data>(reply: UbusReply | undefined, schema: z.ZodType<Data>): Data | undefined =>
  reply?.status === STATUS.ok ? schema.safeParse(reply.data).data : undefined;

export const succeeded = (reply: UbusReply | undefined): boolean => reply?.status === STATUS.ok;
