// RESTCONF (RFC 8040) on Cisco IOS XE: HTTP Basic on every request, to a pinned certificate.
import { z } from 'zod';
import { localUrl } from '@/domain/address';
import { redactText } from '@/domain/redact';
import { SiteError } from '@/types/errors';
import { createHttp } from '../http';
import type { Ports } from '../ports';

export interface StackAccess {
  address: string;
  pin: string;
  username: string;
  password: string;
}

/** A wrong password rejects as "signIn", a refused value as "field", and a model that is absent as "unsupported". */
export interface Restconf {
  /** The contents of one top-level container. */
  read(container: string): Promise<unknown>;
  /** Resolves with the switch's own words, which may be none. */
  run(operation: string, input: Record<string, unknown>): Promise<string>;
}

const MEDIA_TYPE = 'application/yang-data+json';
const QUOTE_MAX = 200;

const errorsSchema = z.object({ error: z.array(z.object({ 'error-message': z.string().optional() })) });
const outputSchema = z.object({ result: z.string() });

/** Every reply has one key, which may or may not carry its module's name. */
const unwrap = (body: unknown): unknown =>
  Object.values(z.record(z.string(), z.unknown()).safeParse(body).data ?? {})[0];

export const basicCredential = ({ username, password }: StackAccess): string =>
  btoa(String.fromCharCode(...new TextEncoder().encode(`${username}:${password}`)));

function refusal(status: number, said: string): SiteError {
  if (status === 401) return new SiteError('signIn', 'The switch refused that username or password. Check both.');
  if (status === 403)
    return new SiteError('refused', 'That switch user is not allowed to do this. Use one with privilege 15.');
  if (status === 400 || status === 422)
    return new SiteError('field', `The switch refused this value.${said} Choose another.`);
  if (status === 409 || status >= 500)
    return new SiteError('busy', `The switch could not do it now.${said} Try again in a minute.`);
  return new SiteError('unsupported', 'The switch does not offer this. Check that RESTCONF is turned on.');
}

export function connect(ports: Pick<Ports, 'transport' | 'clock'>, access: StackAccess, signal: AbortSignal): Restconf {
  const http = createHttp(ports, `${localUrl(access.address)}/restconf`, { pin: access.pin }, signal);
  const credential = basicCredential(access);
  const headers = { Accept: MEDIA_TYPE, 'Content-Type': MEDIA_TYPE, Authorization: `Basic ${credential}` };

  function quote(words = ''): string {
    const shown = redactText(words, [access.password, credential]).replace(/\s+/g, ' ').trim().slice(0, QUOTE_MAX);
    return shown && ` It said: “${shown}”`;
  }

  async function send(method: string, url: string, body?: unknown): Promise<unknown> {
    const { status, data } = await http.request<unknown>({ method, url, headers, data: JSON.stringify(body) });
    if (status === 200 || status === 204) return unwrap(data);
    throw refusal(status, quote(errorsSchema.safeParse(unwrap(data)).data?.error[0]?.['error-message'])).because(
      `${method} ${url}, ${status}`,
    );
  }

  return {
    read: (container) => send('get', `/data/${container}`),
    async run(operation, input) {
      const [module] = operation.split(':');
      const output = await send('post', `/operations/${operation}`, { [`${module}:input`]: input });
      return quote(outputSchema.safeParse(output).data?.result);
    },
  };
}
