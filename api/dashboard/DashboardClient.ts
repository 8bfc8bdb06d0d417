// OpenWISP's REST API. Its error text can repeat a passphrase, so none of it is ever passed on.
import type { AxiosResponse } from 'axios';
import { z } from 'zod';
import { isSiteError, SiteError } from '@/types/errors';
import { countOf } from '@/utils/text';
import { createHttp } from '../http';
import type { Ports } from '../ports';

export interface DashboardTarget {
  url: string;
  /** Null for a publicly trusted certificate. */
  pin: string | null;
}

type Query = Record<string, string | number | boolean>;

interface Call {
  method?: 'post' | 'patch' | 'delete';
  query?: Query;
  body?: unknown;
  /** What a status means for this call, where that is more than the usual. */
  faults?: Record<number, SiteError>;
}

export interface Page<Row> {
  count: number;
  rows: Row[];
}

const PAGE_SIZE = 100;
const pageReply = z.object({ count: z.number(), next: z.string().nullable(), results: z.array(z.unknown()) });
const gone = new SiteError('refused', 'The dashboard no longer has that. It may have been deleted or moved there.');

export const certificateChanged = (): SiteError =>
  new SiteError(
    'certificate',
    'The dashboard’s certificate is not the one that this phone trusts, so nothing was sent. Someone may be posing as it. If its administrator confirms a new certificate, remove its sites from this phone and connect again.',
  );

export const notOpenWisp = (): SiteError =>
  new SiteError('refused', 'That address does not answer as an OpenWISP dashboard. Check it with its administrator.');

function waitInWords(seconds: number): string {
  if (!(seconds > 0)) return 'later';
  return `in ${seconds > 3600 ? countOf(Math.ceil(seconds / 3600), 'hour') : countOf(Math.ceil(seconds / 60), 'minute')}`;
}

/** A list refuses to be filtered by an organization that the user does not manage. */
const namesOrganization = (query: Query = {}): boolean => 'organization' in query || 'device__organization' in query;

function usualFault({ status, headers }: AxiosResponse, path: string, query?: Query): SiteError {
  if (status === 401) return new SiteError('signIn', 'The dashboard no longer accepts this sign-in. Sign in again.');
  if (status === 403)
    return new SiteError(
      'refused',
      'The dashboard does not permit this user to do that. Ask its administrator to make the user a manager of the organization, in the Operator group.',
    );
  if (status === 404) return gone;
  if (status === 429) {
    const limited = path === 'users/token/' ? 'sign-ins' : 'requests';
    const wait = waitInWords(Number(headers['retry-after']));
    return new SiteError('busy', `The dashboard’s limit on ${limited} has been reached. Try again ${wait}.`);
  }
  if (status === 400 && namesOrganization(query))
    return new SiteError(
      'refused',
      'This user no longer manages this site, so what shows here is out of date. Ask the dashboard’s administrator, or remove the site from this phone.',
    );
  if (status === 400 || status === 422)
    return new SiteError('refused', 'The dashboard refused those settings. Check them, or ask its administrator.');
  if (status >= 500)
    return new SiteError('unreachable', 'The dashboard has a fault of its own. Try again, or tell its administrator.');
  return notOpenWisp();
}

const withoutIds = (path: string): string => path.replace(/[0-9a-f-]{36}/g, ':id');

/** Every failed call goes into the diagnostic log here, whatever its caller then makes of it. */
export class DashboardClient {
  constructor(
    private readonly ports: Pick<Ports, 'transport' | 'clock' | 'log'>,
    private readonly target: DashboardTarget,
    private readonly token: string | null,
    private readonly signal?: AbortSignal,
  ) {}

  async send(path: string, { method, query, body, faults }: Call = {}): Promise<unknown> {
    const { url, pin } = this.target;
    const headers = { Accept: 'application/json', ...(this.token ? { Authorization: `Bearer ${this.token}` } : {}) };
    const call = `dashboard: ${method ?? 'get'} ${withoutIds(path)}`;
    const reply = await createHttp(this.ports, `${url}/api/v1/`, pin ? { pin } : 'public', this.signal)
      .request({ url: path, method, params: query, data: body, headers })
      .catch((error: unknown) => {
        if (!this.signal?.aborted) this.ports.log.note(call, error);
        if (isSiteError(error, 'certificate')) throw certificateChanged();
        if (isSiteError(error, 'refused')) throw error;
        throw new SiteError(
          'unreachable',
          'The dashboard did not answer. Check its address, and that this phone has internet or is on its VPN.',
        );
      });
    if (reply.status < 300) return reply.data;
    this.ports.log.note(`${call} answered ${reply.status}`);
    throw faults?.[reply.status] ?? usualFault(reply, path, query);
  }

  async read<Reply>(schema: z.ZodType<Reply>, path: string, call?: Call): Promise<Reply> {
    const parsed = schema.safeParse(await this.send(path, call));
    if (parsed.success) return parsed.data;
    this.noteUnreadable(path);
    throw notOpenWisp();
  }

  async count(path: string, query: Query): Promise<number> {
    return (await this.read(pageReply, path, { query: { ...query, page_size: 1 } })).count;
  }

  /** Until `onPage` returns false. Pages are counted here, since the reply's `next` may name another host. */
  async eachPage<Row>(
    schema: z.ZodType<Row>,
    path: string,
    query: Query,
    onPage: (page: Page<Row>) => boolean | void,
  ): Promise<void> {
    for (let page = 1; ; page++) {
      const reply = await this.read(pageReply, path, { query: { ...query, page, page_size: PAGE_SIZE } }).catch(
        (error: unknown) => {
          // The list shrank while it was being read.
          if (page > 1 && isGone(error)) return null;
          throw error;
        },
      );
      if (!reply) return;
      const rows = reply.results.flatMap((row) => schema.safeParse(row).data ?? []);
      if (rows.length < reply.results.length) this.noteUnreadable(path);
      if (onPage({ count: reply.count, rows }) === false || !reply.next) return;
    }
  }

  async list<Row>(schema: z.ZodType<Row>, path: string, query: Query = {}): Promise<Row[]> {
    const all: Row[] = [];
    await this.eachPage(schema, path, query, ({ rows }) => void all.push(...rows));
    return all;
  }

  private noteUnreadable(path: string): void {
    this.ports.log.note(`dashboard: unreadable reply from ${withoutIds(path)}`);
  }
}

export const isGone = (error: unknown): boolean => error === gone;

/** For `catch`, where something that is already deleted needs no more work. */
export function unlessGone(error: unknown): null {
  if (isGone(error)) return null;
  throw error;
}
