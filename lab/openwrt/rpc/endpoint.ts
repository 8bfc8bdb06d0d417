// uhttpd's /ubus: JSON-RPC, in which every failure is HTTP 200 and a batch is not a transaction.
import type { HostReply, HostRequest } from '../../types/wire';
import { asTable, METHOD_NOT_FOUND, type UbusObjects } from './call';
import { allows } from './grants';
import type { Sessions } from './Sessions';

const MAX_BODY_BYTES = 65_536;
const PARSE_ERROR = { error: { code: -32700, message: 'Parse error' } };
const UNKNOWN_METHOD = { error: { code: -32601, message: 'Method not found' } };
const INVALID_PARAMETERS = { error: { code: -32602, message: 'Invalid parameters' } };
const NO_SUCH_OBJECT = { error: { code: -32000, message: 'Object not found' } };
const ACCESS_DENIED = { error: { code: -32002, message: 'Access denied' } };

/** Undefined when it is not JSON. */
export function parseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function outcomeOf(entry: unknown, objects: UbusObjects, sessions: Sessions): object {
  const { jsonrpc, method: verb, params } = asTable(entry) ?? {};
  if (jsonrpc !== '2.0' || typeof verb !== 'string') return PARSE_ERROR;
  if (verb === 'list' && params === undefined) return { result: Object.keys(objects).sort() };
  if (verb !== 'call') return UNKNOWN_METHOD;

  const [id, object, method, rawArgs]: unknown[] = Array.isArray(params) ? params : [];
  const args = asTable(rawArgs);
  if (typeof id !== 'string' || typeof object !== 'string' || typeof method !== 'string' || !args) return PARSE_ERROR;
  if (!Object.hasOwn(objects, object)) return NO_SUCH_OBJECT;
  const session = sessions.find(id);
  if (session) sessions.renew(session);
  if (!session || !allows(session.grants, 'ubus', object, method)) return ACCESS_DENIED;
  if ('ubus_rpc_session' in args) return INVALID_PARAMETERS;
  const answer = objects[object]?.[method]?.(args, session) ?? METHOD_NOT_FOUND;
  return { result: typeof answer === 'number' ? [answer] : [0, answer] };
}

const page = (status: number, body: string): HostReply => ({ status, headers: { 'content-type': 'text/html' }, body });

export const notFoundPage = (path: string): HostReply =>
  page(404, `<h1>Not Found</h1>The requested URL ${path} was not found on this server.`);

export function answerHttp(request: HostRequest, objects: UbusObjects, sessions: Sessions): HostReply {
  if (!/^\/ubus\/?(\?|$)/.test(request.path)) return notFoundPage(request.path);
  if (request.method === 'GET') return page(404, '');
  if (request.method !== 'POST') return page(400, '<h1>Bad Request</h1>Invalid Request');

  const reply = (entry: unknown): object => ({
    jsonrpc: '2.0',
    id: asTable(entry)?.id ?? null,
    ...outcomeOf(entry, objects, sessions),
  });
  const parsed = Buffer.byteLength(request.body) > MAX_BODY_BYTES ? undefined : parseBody(request.body);
  const body = JSON.stringify(Array.isArray(parsed) ? parsed.map(reply) : reply(parsed));
  return { status: 200, headers: { 'content-type': 'application/json' }, body };
}
