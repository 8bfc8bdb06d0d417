// The first failure on real equipment must be explicable from a dump.
import { atApply, SHOP_ADMIN, SHOP_WIFI } from './shop';
import { AP, errorOf, NEW_KEY, openSite } from './smallSite';

async function dumpOf(owner) {
  const { id } = owner.api.requestDump([owner.device('ap1').id]);
  await owner.clock.advance(5000);
  return owner.ports.writtenFiles.get(owner.api.getDump(id).filePath);
}
const logIn = (dump) => JSON.stringify(JSON.parse(dump).appLog);

test('the dump says what failed on which device, and holds no secret or session', async () => {
  const owner = await openSite(AP, AP);
  atApply(owner.lab, 'ap2', { after: () => owner.lab.devices[1].powerOff() });
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  await errorOf(owner.run(owner.api.signIn({ ...SHOP_ADMIN, password: 'a-typing-mistake' })));
  const dump = await dumpOf(owner);
  const { id, name, ip } = owner.device('ap2');
  expect([id, name, ip].some((word) => logIn(dump).includes(word))).toBe(true);
  expect(logIn(dump)).toMatch(/unreachable/i);
  const sessions = owner.lab.requests.flatMap(({ body }) => body.match(/\b(?!0{32})[0-9a-f]{32}\b/g) ?? []);
  const secrets = [NEW_KEY, SHOP_WIFI.passphrase, SHOP_ADMIN.password, 'a-typing-mistake', ...new Set(sessions)];
  expect(secrets.filter((secret) => dump.includes(secret))).toEqual([]);
});

test('an error that quotes a request is recorded without the secrets in it', async () => {
  const owner = await openSite(AP);
  const { transport } = owner.phone;
  const { request } = transport;
  transport.request = (sent) =>
    sent.body?.includes(NEW_KEY) ? Promise.reject(new TypeError(`Cannot send ${sent.body}`)) : request(sent);
  await errorOf(owner.push(owner.edit({ passphrase: NEW_KEY })));
  const dump = await dumpOf(owner);
  expect(logIn(dump)).toContain('the transport failed');
  expect(dump).not.toContain(NEW_KEY);
});

test('a device that is off for an hour does not crowd out an earlier failure, or make the log grow', async () => {
  const owner = await openSite(AP, AP);
  owner.lab.devices[0].refusedSsids.add('Events');
  await owner.push(owner.add({ ssid: 'Events' }));
  const [failure] = JSON.parse(await dumpOf(owner)).appLog.slice(-1);
  owner.lab.devices[1].powerOff();
  await owner.watch(3600);
  const log = logIn(await dumpOf(owner));
  expect(log).toContain(JSON.stringify(failure));
  expect(log.length).toBeLessThan(100_000);
});
