// One request's trip from a phone to a host and back, shared by the direct and the served way in.
import type { Host } from './Host';
import { Device } from './openwrt/Device';
import { asTable } from './openwrt/rpc/call';
import { parseBody } from './openwrt/rpc/endpoint';
import type { Phone } from './Phone';
import type { HostReply, HostRequest } from './types/wire';
import { wait } from './wait';
import type { World } from './World';

const MAX_LOGGED_REQUESTS = 10_000;

const ubusCalls = (body: string): string[] =>
  [parseBody(body)].flat().flatMap((entry) => {
    const params = asTable(entry)?.params;
    return Array.isArray(params) ? [`${params[1]} ${params[2]}`] : [];
  });

/** Null when the phone never hears back. */
export async function exchange(
  world: World,
  phone: Phone,
  host: Host,
  request: HostRequest,
): Promise<HostReply | null> {
  const { clock, requests } = world;
  const { address, pin } = host;
  const connected = (): boolean => phone.canReach(host) && host.address === address && host.pin === pin;
  const logged = { ...request, at: clock.now(), phone: phone.name, host: host.name, calls: ubusCalls(request.body) };
  if (requests.push(logged) > MAX_LOGGED_REQUESTS) requests.shift();

  const fault = world.fault?.(logged);
  await fault?.before?.();
  await wait(clock, world.roundTripMs / 2);
  if (fault?.lose === 'request' || !connected()) return null;
  if (host instanceof Device) host.neighbours.set(phone.currentAddress, phone.mac);
  const reply = await host.handle(request);
  await fault?.after?.();
  await wait(clock, world.roundTripMs / 2);
  return fault?.lose === 'reply' || !connected() ? null : reply;
}
