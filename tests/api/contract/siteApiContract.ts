// What every version of SiteApi must do. It runs on real servers too, so it assumes no clock and cleans up after itself.
import type { SiteApi } from '@/api/SiteApi';
import { NEW_NETWORK } from '@/domain/networks';
import { deviceSchema } from '@/types/device';
import type { SignIn } from '@/types/site';

export interface ContractSite {
  /** Signed in, with an online access point, no guest network and room for two more networks. */
  api: SiteApi;
  signIn: SignIn;
  /** For a version on a manual clock: moves time on until the work has ended. */
  settle?: <Result>(work: Promise<Result>) => Promise<Result>;
  /** Called after `api.close()`. */
  stop?: () => unknown;
}

const DRAFT = { ...NEW_NETWORK, ssid: 'Contract café', passphrase: String.raw`a"b#c;d\e'f` };
const MAC = '00:00:5e:00:53:c7';

const GETTERS = [
  ...['getSite', 'getLastStatus', 'getDevices', 'getClients', 'getAlerts', 'getConfig', 'getLogin'],
  ...['getWirelessNetworks', 'getOtherNetworks', 'getPush', 'getAdoptions', 'getOpenSetup', 'getStackMembers'],
];

/** With arguments that change nothing, and reach no address, where the call is supported. */
const CALLS_BY_ABILITY = {
  adoption: {
    discover: [{ onFound() {}, signal: AbortSignal.abort() }],
    findByAddress: ['no address'],
    unlock: ['unknown', ''],
    blink: ['unknown'],
    adopt: [[]],
    addExtender: [{ serial: '', pairingCode: '' }],
    joinExisting: ['unknown'],
    retryAdoption: ['unknown'],
    closeSetupNetworks: [],
  },
  stacks: {
    addStack: ['no address', { username: 'admin', password: '' }],
    getStack: ['unknown'],
    setStackMember: ['unknown', '', { priority: 1 }],
  },
  appUsage: { getAppUsage: ['24h'] },
  locate: { locate: ['unknown'] },
  adminPassword: { changeAdminPassword: ['short'] },
  history: {},
  keptApart: {},
  openingHours: {},
  serverAlerts: {},
};

export function describeSiteApi(version: string, openSite: () => Promise<ContractSite>) {
  describe(`SiteApi contract: ${version}`, () => {
    let site: ContractSite;
    let api: SiteApi;
    const settle = <Result>(work: Promise<Result>) => site.settle?.(work) ?? work;
    const named = (ssid: string) => api.getWirelessNetworks().filter((network) => network.ssid === ssid);
    const rules = () => api.getConfig().clientRules.filter((rule) => rule.mac === MAC);

    async function apply(planning: ReturnType<SiteApi['plan']>) {
      const report = await settle(api.push(await settle(planning)));
      expect(report.running).toBe(false);
      expect(report.devices.length).toBeGreaterThan(0);
      expect(report.devices.filter(({ state }) => state !== 'ok' && state !== 'pending')).toEqual([]);
      return report;
    }

    beforeEach(async () => {
      site = await openSite();
      api = site.api;
      await settle(api.getStatus());
    });

    afterEach(async () => {
      for (const { id } of named(DRAFT.ssid)) await apply(api.plan({ kind: 'deleteNetwork', id }));
      await settle(api.close());
      await site.stop?.();
    });

    test('a poll lists well-formed devices of this site', () => {
      expect(api.getLastStatus()).toMatchObject({ offlineSince: null, blocked: null });
      expect(api.getDevices().map((device) => device.status)).toContain('online');
      for (const device of api.getDevices()) expect(deviceSchema.parse(device).siteId).toBe(api.getSite().id);
    });

    test('across a poll, a getter returns another object exactly when its data has changed', async () => {
      await apply(api.saveWirelessNetwork({ draft: DRAFT }));
      await settle(api.getStatus());
      const before = GETTERS.map((getter) => [getter, api[getter](), JSON.stringify(api[getter]())]);
      await settle(api.getStatus());
      const wrong = before.filter(
        ([getter, object, text]) => (api[getter]() === object) !== (JSON.stringify(api[getter]()) === text),
      );
      expect(wrong.map(([getter]) => getter)).toEqual([]);
    });

    test('planning changes nothing, and never quotes the password', async () => {
      const plan = await settle(api.saveWirelessNetwork({ draft: DRAFT }));
      expect(plan.changes.join()).toContain(DRAFT.ssid);
      expect([...plan.changes, ...plan.warnings].join()).not.toContain(DRAFT.passphrase);
      expect(named(DRAFT.ssid)).toEqual([]);
    });

    test('a pushed network is listed as it was typed, and saving it again changes nothing', async () => {
      const heard = jest.fn();
      api.onChange(heard);
      const report = await apply(api.saveWirelessNetwork({ draft: DRAFT }));
      expect(heard).toHaveBeenCalled();
      expect(api.getPush()).toMatchObject({ id: report.id, running: false, dismissed: false });
      await settle(api.getStatus());
      expect(named(DRAFT.ssid)).toMatchObject([DRAFT]);

      const existing = { id: named(DRAFT.ssid)[0].id, opened: DRAFT };
      expect((await settle(api.saveWirelessNetwork({ draft: DRAFT, existing }))).changes).toEqual([]);
    });

    test('the same plan twice pushes once, and another plan meanwhile is refused as busy', async () => {
      const plan = await settle(api.saveWirelessNetwork({ draft: DRAFT }));
      const rival = await settle(api.saveWirelessNetwork({ draft: { ...DRAFT, ssid: 'Contract rival' } }));
      const [first, second, refusal] = await settle(
        Promise.all([api.push(plan), api.push(plan), api.push(rival).catch((error) => error)]),
      );
      expect(second.id).toBe(first.id);
      expect(refusal).toMatchObject({ kind: 'busy' });
      expect(named(DRAFT.ssid)).toHaveLength(1);
      expect(named('Contract rival')).toEqual([]);
    });

    test('undo restores what was there, even after the result is closed', async () => {
      const before = api.getWirelessNetworks();
      await apply(api.saveWirelessNetwork({ draft: DRAFT }));
      api.dismissPush();
      expect(api.getPush()).toMatchObject({ dismissed: true, canUndo: true });
      await apply(api.plan({ kind: 'undo' }));
      expect(api.getWirelessNetworks()).toEqual(before);
    });

    test.each([
      ['passphrase', '1234567'],
      ['ssid', 'é'.repeat(17)],
      ['vlan', 4095],
    ])('a bad %s is refused against its field', async (field, value) => {
      const planning = api.saveWirelessNetwork({ draft: { ...DRAFT, [field]: value } });
      await expect(settle(planning)).rejects.toMatchObject({ kind: 'field', field });
    });

    test('a rule is kept under one spelling of its address, and can be deleted', async () => {
      await apply(api.saveWirelessNetwork({ draft: DRAFT }));
      await apply(api.setClientRule({ mac: '00-00-5E-00-53-C7', action: 'block', note: 'Old laptop' }));
      expect(rules()).toMatchObject([{ action: 'block', note: 'Old laptop' }]);
      await apply(api.plan({ kind: 'deleteRule', mac: MAC }));
      expect(rules()).toEqual([]);
    });

    test('guest access makes its network once, keeps its time limit and turns off', async () => {
      const until = '2037-06-01T18:00:00.000Z';
      const { ssid, security, passphrase } = DRAFT;
      await apply(api.setGuest({ enabled: true, until, create: { ssid, security, passphrase } }));
      expect(named(ssid)).toMatchObject([{ isGuest: true, enabled: true }]);
      expect(Date.parse(named(ssid)[0].guestUntil)).toBe(Date.parse(until));
      await apply(api.setGuest({ enabled: false, until: null }));
      expect(named(ssid)).toMatchObject([{ isGuest: true, enabled: false }]);
    });

    test('a wrong password is refused as a sign-in error, and the right one still works', async () => {
      const wrong = api.signIn({ ...site.signIn, password: 'not-the-password' });
      await expect(settle(wrong)).rejects.toMatchObject({ kind: 'signIn' });
      await settle(api.signIn(site.signIn));
      expect((await settle(api.getStatus())).blocked).toBeNull();
    });

    test('a call rejects as unsupported exactly when it is outside the site’s abilities', async () => {
      expect(Object.keys(api.abilities).sort()).toEqual(Object.keys(CALLS_BY_ABILITY).sort());
      const wrong = [];
      for (const [ability, calls] of Object.entries(CALLS_BY_ABILITY))
        for (const [call, args] of Object.entries(calls)) {
          const kind = await settle(api[call](...args)).catch((error) => error.kind ?? Promise.reject(error));
          if ((kind === 'unsupported') === api.abilities[ability]) wrong.push(call);
        }
      expect(wrong).toEqual([]);
    });
  });
}
