import { createFakeSite } from '@/mocks/fakeSite';
import { FAKE_DEVICES, FAKE_SITE } from '@/mocks/fakeData';

const mockPhone = { stored: new Map(), full: false, follow: (_foreground) => {} };

jest.mock('@/platform/ports', () => ({
  ports: {
    storage: {
      get: async (key) => mockPhone.stored.get(key) ?? null,
      set: async (key, value) => {
        if (mockPhone.full) throw new Error('No space');
        mockPhone.stored.set(key, value);
      },
    },
    crypto: { sha256: async () => 'abcdef0123' },
    log: { note() {}, catching: () => () => {} },
  },
}));
jest.mock('@/platform/appState', () => ({
  isForeground: () => true,
  onForegroundChange: (listener) => {
    mockPhone.follow = listener;
    return () => (mockPhone.follow = () => {});
  },
}));
jest.mock('@/api/local', () => ({
  createLocalSite: async () => jest.requireActual('@/mocks/fakeSite').createFakeSite(),
}));
jest.mock('@/store/drivers', () => ({
  tidyStorage: async () => {},
  salvageSites: async () => [],
  connectTo: async () => jest.requireActual('@/mocks/fakeSite').createFakeSite(),
}));

async function startApp() {
  jest.resetModules();
  jest.clearAllTimers();
  const app = { ...jest.requireActual('@/store/openSite'), ...jest.requireActual('@/store/siteList') };
  await app.resumeLastSite();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPhone.stored.clear();
  mockPhone.full = false;
});
afterEach(() => jest.useRealTimers());

test('it polls every 10 s in the foreground only, and at once on return', async () => {
  const api = createFakeSite();
  const poll = jest.spyOn(api, 'getStatus');
  await (await startApp()).enterSite(api);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(poll).toHaveBeenCalledTimes(3);
  mockPhone.follow(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(poll).toHaveBeenCalledTimes(3);
  mockPhone.follow(true);
  mockPhone.follow(true);
  expect(poll).toHaveBeenCalledTimes(4);
});

test('opening another site stops and closes the first', async () => {
  const app = await startApp();
  const first = createFakeSite();
  const [poll, close] = [jest.spyOn(first, 'getStatus'), jest.spyOn(first, 'close')];
  const other = { ...FAKE_SITE, id: 'other' };
  await app.enterSite(first);
  await app.enterSite({ ...createFakeSite(), getSite: () => other });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(poll).toHaveBeenCalledTimes(1);
  expect(close).toHaveBeenCalledTimes(1);
  expect(app.useSiteList.getState().entries.map((entry) => entry.site.id)).toEqual([FAKE_SITE.id, 'other']);
});

test('the last site is open again after a restart, and a removed one stays gone', async () => {
  await (await startApp()).enterSite(createFakeSite());
  const app = await startApp();
  expect(app.currentSite().site).toEqual(FAKE_SITE);
  expect(app.useSiteList.getState().entries).toMatchObject([{ deviceCount: FAKE_DEVICES.length }]);

  await app.removeSite(FAKE_SITE);
  await jest.advanceTimersByTimeAsync(30_000);
  const later = await startApp();
  expect(later.currentSite()).toBeNull();
  expect(later.useSiteList.getState().entries).toEqual([]);
});

test('a damaged list is reported and is not written over until the owner starts a new one', async () => {
  mockPhone.stored.set('lanward.sites', '{"version":1,"secretRe');
  const app = await startApp();
  expect(app.useSiteList.getState().fault).toMatch(/damaged/);
  await expect(app.listSite(FAKE_SITE)).rejects.toMatchObject({ kind: 'storage' });
  expect(mockPhone.stored.get('lanward.sites')).toBe('{"version":1,"secretRe');

  await app.startNewList();
  await app.listSite(FAKE_SITE);
  expect([...mockPhone.stored.values()]).toContain('{"version":1,"secretRe');
  expect((await startApp()).useSiteList.getState().entries).toHaveLength(1);
});

test('a list saved by a newer version is kept when a new one is started', async () => {
  const newer = '{"version":2,"secretRefs":[],"data":{}}';
  mockPhone.stored.set('lanward.sites', newer);
  const app = await startApp();
  expect(app.useSiteList.getState().fault).toMatch(/newer version/);
  await app.startNewList();
  expect([...mockPhone.stored.values()]).toContain(newer);
});

test('a save that fails is reported, and the next try saves', async () => {
  const app = await startApp();
  mockPhone.full = true;
  await expect(app.listSite(FAKE_SITE)).rejects.toMatchObject({ kind: 'storage' });
  mockPhone.full = false;
  await app.listSite(FAKE_SITE);
  expect((await startApp()).useSiteList.getState().entries).toHaveLength(1);
});

test('a new site that a full phone cannot list leaves nothing behind', async () => {
  const app = await startApp();
  mockPhone.full = true;
  await expect(jest.requireActual('@/store/newSite').enterNewSite({})).rejects.toMatchObject({ kind: 'storage' });
  expect(app.useSiteList.getState().entries).toEqual([]);
});

test('a new site is kept when the one before it cannot save as it closes', async () => {
  const app = await startApp();
  const close = () => Promise.reject(new Error('No space'));
  await app.enterSite({ ...createFakeSite(), getSite: () => ({ ...FAKE_SITE, id: 'before' }), close });
  const api = await jest.requireActual('@/store/newSite').enterNewSite({});
  expect(app.currentSite().api).toBe(api);
});
