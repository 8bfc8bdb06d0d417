// rpcd can answer every call of a session with status 6, where it usually gives an error for the whole call.
import { SHOP_WIFI } from '../shop';
import { AP, openSite } from '../smallSite';

const DENIED = [6];

/** Refuses every call but sign-ins, in the sessions that `isRefused` picks. Returns the count of sign-ins so far. */
function refuse(owner, isRefused) {
  const { transport } = owner.phone;
  const request = transport.request;
  let signIns = 0;
  transport.request = async (sent) => {
    const reply = await request(sent);
    const calls = [JSON.parse(sent.body)].flat();
    const answers = [JSON.parse(reply.body)].flat().map((answer, index) => {
      const [session, , method] = calls[index].params;
      if (method === 'login') signIns += 1;
      return method !== 'login' && isRefused(session) ? { jsonrpc: '2.0', id: answer.id, result: DENIED } : answer;
    });
    return { ...reply, body: JSON.stringify(answers) };
  };
  return () => signIns;
}

test('the app signs in again, once, and its data is live again', async () => {
  const owner = await openSite(AP);
  const [stale] = JSON.parse(owner.lab.requests.at(-1).body)[0].params;
  const signIns = refuse(owner, (session) => session === stale);
  owner.lab.addClient({ name: 'Till', network: { ssid: SHOP_WIFI.ssid, key: SHOP_WIFI.passphrase } });
  await owner.watch(40);
  expect([signIns(), owner.device('ap1').status, owner.api.getClients().length]).toEqual([1, 'online', 1]);
});

test('a device that refuses every new session too is not shown as well, and gets one sign-in a poll', async () => {
  const owner = await openSite(AP);
  const signIns = refuse(owner, () => true);
  await owner.watch(60);
  expect(owner.device('ap1').status).not.toBe('online');
  expect(signIns()).toBeLessThanOrEqual(6);
});
