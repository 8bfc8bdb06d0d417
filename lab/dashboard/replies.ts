import type { HostReply } from '../types/wire';
import type { Controller } from './Controller';
import type { DashboardUser, NetJson } from './types';

/** A signed-in request. `id` is the one in its path. */
export interface ApiCall {
  controller: Controller;
  user: DashboardUser;
  method: string;
  query: URLSearchParams;
  body: NetJson;
  id: string;
}

/** By path under `api/v1/`, with `:id` for an id. */
export type Routes = Record<string, (call: ApiCall) => HostReply>;

export const reply = (status: number, body?: unknown, headers = {}): HostReply => ({
  status,
  headers: { 'content-type': 'application/json', ...headers },
  body: body === undefined ? '' : JSON.stringify(body),
});

export const notFound = (): HostReply => reply(404, { detail: 'Not found.' });
export const forbidden = (): HostReply => reply(403, { detail: 'You do not have permission to perform this action.' });

export const isManaged = ({ user }: ApiCall, organization: string): boolean =>
  user.manages.some(({ id }) => id === organization);

/** `next` names another host, as it does behind a proxy that is set up carelessly. */
export function paged<Item>(
  { query }: ApiCall,
  items: Item[],
  show: (item: Item) => unknown = (item) => item,
): HostReply {
  const size = Math.min(Number(query.get('page_size') ?? 10), 100);
  const page = Number(query.get('page') ?? 1);
  if (page > 1 && (page - 1) * size >= items.length) return reply(404, { detail: 'Invalid page.' });
  const next = page * size < items.length ? `https://elsewhere.invalid/?page=${page + 1}` : null;
  const results = items.slice((page - 1) * size, page * size).map(show);
  return reply(200, { count: items.length, next, previous: null, results });
}
