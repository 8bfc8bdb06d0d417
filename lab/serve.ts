// The way in over real HTTPS: one server for each phone and certificate, started when it is first asked for.
import { exchange } from './exchange';
import { listenHttps, type HttpsServer } from './httpsServer';
import type { ServedLab } from './types/world';
import type { World } from './World';

export function serveWorld(world: World): ServedLab {
  const servers = new Map<string, Promise<HttpsServer>>();
  let closed = false;
  return {
    async route(target, asking = world.phone) {
      const url = new URL(target);
      const phone = world.phones.find((it) => it === asking);
      const host = phone?.hostAt(url);
      if (closed || !phone || !host || host.refusesHttps) return null;
      const key = `${phone.address} ${host.pin}`;
      const server = servers.get(key) ?? listenHttps(host.certificate, 0, (it) => exchange(world, phone, host, it));
      servers.set(key, server);
      return (await server).origin + url.pathname + url.search;
    },
    async close() {
      closed = true;
      const open = [...servers.values()];
      servers.clear();
      await Promise.all(open.map(async (server) => (await server).close()));
    },
  };
}
