// OpenWISP's REST API, as far as the app uses it.
import { randomUUID } from 'node:crypto';
import type { HostReply, HostRequest } from '../types/wire';
import type { Controller } from './Controller';
import { deviceRoutes } from './deviceRoutes';
import { forbidden, isManaged, notFound, paged, reply, type ApiCall, type Routes } from './replies';
import type { NetJson, Notice, Template } from './types';

const ID = /[0-9a-f-]{36}/g;

function signIn(controller: Controller, { username, password }: NetJson): HostReply {
  if (controller.signInsLeft-- <= 0)
    return reply(429, { detail: 'Request was throttled.' }, { 'retry-after': '86000' });
  const user = controller.users.find((one) => one.username === username && one.password === password);
  return user
    ? reply(200, { token: user.token })
    : reply(400, { non_field_errors: ['Unable to log in with provided credentials.'] });
}

/** The real message quotes the whole interface, key and all. */
function shortKeyFault({ config }: NetJson): HostReply | null {
  const text = JSON.stringify((config as NetJson | undefined)?.interfaces ?? []);
  return /"key":"[^"]{0,7}"/.test(text) ? reply(400, { __all__: [`Invalid configuration: ${text}`] }) : null;
}

function addTemplate({ controller, body }: ApiCall): HostReply {
  const template = { id: randomUUID(), default: false, notes: '', default_values: {}, ...body } as Template;
  if (controller.templates.some(({ name, organization }) => name === body.name && organization === body.organization))
    return reply(400, { non_field_errors: ['The fields organization, name must make a unique set.'] });
  controller.templates.push(template);
  controller.templateSaved(template, true);
  return reply(201, template);
}

const templateRoutes: Routes = {
  'controller/template/': (call) => {
    if (call.method === 'POST') return shortKeyFault(call.body) ?? addTemplate(call);
    const wanted = call.query.get('organization');
    return paged(
      call,
      call.controller.templates.filter(({ organization }) => isManaged(call, organization) && organization === wanted),
    );
  },
  'controller/template/:id/': (call) => {
    const { controller, method } = call;
    const template = controller.templates.find(({ id }) => id === call.id);
    if (!template || !isManaged(call, template.organization)) return notFound();
    if (method === 'PATCH') Object.assign(template, call.body);
    if (method === 'DELETE') controller.templates = controller.templates.filter((other) => other !== template);
    if (method !== 'GET') controller.templateSaved(template, false);
    return method === 'DELETE' ? reply(204) : reply(200, template);
  },
};

const showNotice = ({ deviceId, at, ...notice }: Notice): NetJson => ({
  ...notice,
  timestamp: new Date(at).toISOString(),
  target_url: `https://example.com/admin/config/device/${deviceId}/change/`,
});

/** These need no permission but a sign-in. */
const personalRoutes: Routes = {
  'users/organization/': (call) => paged(call, call.user.manages, (one) => ({ ...one, is_active: true })),
  'notifications/notification/': (call) => {
    const unread = call.query.get('unread');
    const notices = call.controller.notices.filter((notice) => !unread || String(notice.unread) === unread);
    return paged(call, call.user.staff ? notices : [], showNotice);
  },
  'notifications/notification/:id/': ({ controller, id }) => {
    const notice = controller.notices.find((one) => one.id === id);
    if (notice) notice.unread = false;
    return notice ? reply(200) : notFound();
  },
};

export function serveApi(controller: Controller, request: HostRequest): HostReply {
  controller.catchUp();
  const { pathname, searchParams: query } = new URL(request.path, 'https://dashboard');
  const path = pathname.replace(/^\/api\/v1\//, '');
  const body = request.body ? (JSON.parse(request.body) as NetJson) : {};
  if (controller.isWebDomain && path.startsWith('users/')) return notFound();
  if (path === 'users/token/') return signIn(controller, body);

  const pattern = path.replace(ID, ':id');
  const route = personalRoutes[pattern] ?? deviceRoutes[pattern] ?? templateRoutes[pattern];
  if (!route) return notFound();
  const user = controller.users.find(({ token }) => request.headers.authorization === `Bearer ${token}`);
  if (!user) return reply(401, { detail: 'Invalid token.' });
  if (!personalRoutes[pattern] && (!user.operator || user.manages.length === 0)) return forbidden();
  const call = { controller, user, method: request.method, query, body, id: path.match(ID)?.at(-1) ?? '' };
  const foreign = ['organization', 'device__organization'].find(
    (filter) => query.has(filter) && !isManaged(call, query.get(filter) ?? ''),
  );
  return foreign ? reply(400, { [foreign]: ['Select a valid choice.'] }) : route(call);
}
