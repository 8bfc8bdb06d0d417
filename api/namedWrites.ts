import type { SiteApi } from './SiteApi';

/** The three named writes are the same in every version of SiteApi: each is one kind of plan. */
export const namedWrites = (
  plan: SiteApi['plan'],
): Pick<SiteApi, 'plan' | 'saveWirelessNetwork' | 'setClientRule' | 'setGuest'> => ({
  plan,
  saveWirelessNetwork: (edit) => plan({ kind: 'saveNetwork', ...edit }),
  setClientRule: (rule) => plan({ kind: 'setRule', rule }),
  setGuest: (access) => plan({ kind: 'setGuest', ...access }),
});
