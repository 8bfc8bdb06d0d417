import { eraseDashboardSite, findDashboard, openDashboardSite, signInToDashboard } from '@/api/dashboard';
import { keepLogin } from '@/api/dashboard/logins';
import { DASHBOARD_LOGIN } from '@/lab/dashboard';
import type { World } from '.';

export function signInTests(world: World) {
  const signIn = (more = {}) =>
    world.settle(signInToDashboard(world.phone.ports, world.session.target, { ...DASHBOARD_LOGIN, ...more }));

  test('only the sites that the user manages are offered', () => {
    expect(world.session.organizations.map(({ name }) => name)).toEqual(['Harbour Cafe', 'Hill Street Books']);
  });

  test('sites share one token, which goes with the last of them', async () => {
    const { ports, secrets, storage } = world.phone;
    expect([...secrets.values()]).toEqual([world.session.login.token]);
    await world.api.erase();
    expect(secrets.size).toBe(1);
    await eraseDashboardSite(ports, world.books);
    expect([secrets.size, storage.size]).toEqual([0, 0]);
  });

  test('a self-signed certificate is asked about until a site is attached', async () => {
    const find = () => world.settle(findDashboard(world.phone.ports, `HTTPS://${world.address}/admin/login/?next=/`));
    expect(await find()).toEqual({ ...world.session.target, needsConsent: false });
    await world.api.erase();
    await eraseDashboardSite(world.phone.ports, world.books);
    expect(await find()).toEqual({ ...world.session.target, needsConsent: true });
  });

  test('an address where no OpenWISP answers says so', async () => {
    const { ports } = world.phone;
    const elsewhere = await world.settle(findDashboard(ports, `${world.address}/blog`));
    await expect(world.settle(signInToDashboard(ports, elsewhere, DASHBOARD_LOGIN))).rejects.toThrow('not answer as');
  });

  test('a wrong password, a plain member and a manager in no group are each told why', async () => {
    await expect(signIn({ password: 'wrong' })).rejects.toMatchObject({ kind: 'signIn' });
    await expect(signIn({ username: 'member' })).rejects.toThrow(/manager of/);
    await expect(signIn({ username: 'ungrouped' })).rejects.toThrow('Operator group');
  });

  test('a manager who is not staff has the site with a notice about alerts, and none of the last user’s', async () => {
    const { api, settle, poll, counter } = world;
    expect(api.getAlerts()).not.toEqual([]);
    expect(api.getLastStatus().alertsInDoubt).toBeUndefined();
    await settle(api.signIn({ ...DASHBOARD_LOGIN, username: 'not-staff' }));
    await counter.says('error', 'Configuration test failed');
    expect(await poll()).toMatchObject({ blocked: null, offlineSince: null, refusal: undefined });
    expect(api.getLastStatus().alertsInDoubt).toContain('Staff status');
    expect(api.getAlerts()).toEqual([]);
  });

  test('a site that the user does not manage says so, and does not read as empty or offline', async () => {
    const { ports } = world.phone;
    await keepLogin(ports, world.session.target, (await signIn({ username: 'not-staff' })).login, [world.books.id]);
    const books = await openDashboardSite(ports, world.books);
    const refusal = expect.stringContaining('no longer manages this site');
    expect(await world.settle(books.getStatus())).toMatchObject({ refusal, blocked: null, offlineSince: null });
    await expect(world.settle(books.plan({ kind: 'deleteRule', mac: '' }))).rejects.toMatchObject({ message: refusal });
    await books.close();
  });

  test('a bad token returns to login and is not sent again, and one sign-in mends every site', async () => {
    const { ports, secrets, sent } = world.phone;
    for (const ref of secrets.keys()) secrets.set(ref, 'revoked');
    const sites = [await openDashboardSite(ports, world.cafe), await openDashboardSite(ports, world.books)];
    const blocks = async () =>
      (await world.settle(Promise.all(sites.map((api) => api.getStatus())))).map((s) => s.blocked);
    expect(await blocks()).toEqual(['signIn', 'signIn']);
    sent.length = 0;
    expect(await blocks()).toEqual(['signIn', 'signIn']);
    expect(sent).toEqual([]);
    await world.settle(sites[0].signIn(DASHBOARD_LOGIN));
    expect(await blocks()).toEqual([null, null]);
    for (const api of sites) await api.close();
  });

  test('at the limit on sign-ins it says how long to wait, and attached sites keep working', async () => {
    let error;
    for (let tries = 0; tries <= 200 && error?.kind !== 'busy'; tries++)
      error = await signIn({ password: 'wrong' }).catch((fault) => fault);
    expect(error.message).toMatch(/limit on sign-ins.*in 24 hours/);
    expect(await world.poll()).toMatchObject({ blocked: null, offlineSince: null });
  });
}
