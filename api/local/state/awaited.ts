// Transitions for the clients that a change has left without the Wi-Fi. They outlive that change's report.
import { transition, type Transition } from './transition';

export const oncePerClient = <Client extends { mac: string }>(clients: Client[]): Client[] => [
  ...new Map(clients.map((client) => [client.mac, client])).values(),
];

/** They have come back, or the owner has stopped waiting. */
export const clientsAccountedFor = (macs: string[]): Transition =>
  transition(({ awaitedClients = [] }) => {
    const left = awaitedClients.filter(({ mac }) => !macs.includes(mac));
    return left.length < awaitedClients.length ? { awaitedClients: left } : null;
  });
