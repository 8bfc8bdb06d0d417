import { SiteError } from '@/types/errors';
import type { AdoptionProgress } from '@/types/discovery';
import type { ListedChange } from '@/types/history';
import type { TakenOverNetwork } from '@/types/network';
import type { StackMember } from '@/types/stack';
import type { SiteApi } from './SiteApi';

const NO_ADOPTIONS: AdoptionProgress[] = [];
const NO_CLIENTS: ReturnType<SiteApi['getAwaitedClients']> = [];
const NO_HISTORY: ListedChange[] = [];
const NONE_TAKEN_OVER: TakenOverNetwork[] = [];
const NO_MEMBERS: StackMember[] = [];

/** A call that this site's abilities leave out. */
export const unsupported = (message: string) => (): Promise<never> =>
  Promise.reject(new SiteError('unsupported', message));

type FindingCall = 'discover' | 'findByAddress' | 'unlock' | 'blink';
type AdoptingCall =
  | 'adopt'
  | 'addExtender'
  | 'joinExisting'
  | 'retryAdoption'
  | 'retryAdoptions'
  | 'installHelpers'
  | 'closeSetupNetworks';
type TuningCall = 'getChannelChoices' | 'getChannelClash' | 'dismissClash';

export function withoutAdoption(
  message: string,
): Pick<SiteApi, FindingCall | AdoptingCall | TuningCall | 'getAdoptions' | 'getOpenSetup'> {
  const refuse = unsupported(message);
  return {
    discover: refuse,
    findByAddress: refuse,
    unlock: refuse,
    blink: refuse,
    adopt: refuse,
    addExtender: refuse,
    joinExisting: refuse,
    retryAdoption: refuse,
    retryAdoptions: refuse,
    getChannelChoices: refuse,
    getChannelClash: () => null,
    dismissClash: () => undefined,
    installHelpers: refuse,
    closeSetupNetworks: refuse,
    getAdoptions: () => NO_ADOPTIONS,
    getOpenSetup: () => null,
  };
}

/** For a site that does not see its clients promptly enough to tell who has not come back. */
export const withoutAwaitedClients: Pick<SiteApi, 'getAwaitedClients' | 'dismissAwaitedClients'> = {
  getAwaitedClients: () => NO_CLIENTS,
  dismissAwaitedClients: () => undefined,
};

/** What only the record on a local site's devices can tell. */
export const withoutSiteRecord: Pick<SiteApi, 'getHistory' | 'getTakenOver'> = {
  getHistory: () => NO_HISTORY,
  getTakenOver: () => NONE_TAKEN_OVER,
};

export function withoutStacks(
  message: string,
): Pick<SiteApi, 'addStack' | 'getStack' | 'setStackMember' | 'getStackMembers'> {
  const refuse = unsupported(message);
  return { addStack: refuse, getStack: refuse, setStackMember: refuse, getStackMembers: () => NO_MEMBERS };
}
