// One search for devices and the owner's picks from it. Each screen that searches makes its own.
import { createStore, type StoreApi } from 'zustand';
import type { LinkState, PhoneLink } from '@/api/ports';
import type { DeviceFinder } from '@/api/SiteApi';
import { canAdopt } from '@/domain/setupChoices';
import { log } from '@/platform/log';
import type { AdoptionOptions, FoundDevice } from '@/types/discovery';
import { isSiteError, ownerMessage } from '@/types/errors';

export type SearchObstacle = { kind: 'permission' | 'noWifi' } | { kind: 'failed'; message: string };

export interface DeviceSearchState {
  phase: 'idle' | 'searching' | 'stopped' | 'finished';
  /** The list is ready, and late devices may still be added to it. */
  isLookingOn: boolean;
  obstacle: SearchObstacle | null;
  /** How the phone was connected when the search ended, to explain an empty list. */
  link: LinkState | null;
  /** In the order found, so that rows never move under a finger. */
  devices: FoundDevice[];
  /** The owner's ticks, by device. A device without an entry has not been decided on. */
  picks: Record<string, boolean>;
  /** For the picked devices that lack them. */
  installHelpers: boolean;
  /** Those that the owner has given, by device. `devices` shows them too. */
  names: Record<string, string>;
  start(): Promise<void>;
  stop(): void;
  /** `only` drops every other pick. */
  pick(ids: string[], picked: boolean, only?: boolean): void;
  rename(id: string, name: string): void;
  chooseHelpers(installHelpers: boolean): void;
  /** These reject with a SiteError, for the form that asked. */
  addByAddress(address: string): Promise<FoundDevice>;
  unlock(id: string, password: string): Promise<FoundDevice>;
  blink(id: string): Promise<void>;
}

export type DeviceSearch = StoreApi<DeviceSearchState>;

export const pickedDevices = ({ devices, picks }: Pick<DeviceSearchState, 'devices' | 'picks'>): FoundDevice[] =>
  devices.filter((device) => canAdopt(device) && picks[device.id]);

/** What the owner has chosen for the picked devices. */
export const adoptionOptions = ({ installHelpers, names }: DeviceSearchState): AdoptionOptions => ({
  installHelpers,
  names,
});

function obstacleOf(error: unknown): SearchObstacle {
  log.note('searching for devices', error);
  const kind = isSiteError(error) ? error.kind : null;
  return kind === 'permission' || kind === 'noWifi' ? { kind } : { kind: 'failed', message: ownerMessage(error) };
}

export function createDeviceSearch(finder: DeviceFinder, phoneLink: PhoneLink): DeviceSearch {
  let running: AbortController | null = null;
  /** Typed in or unlocked. A scan knows less about these, so it neither drops nor replaces them. */
  const byHand = new Map<string, FoundDevice>();

  return createStore<DeviceSearchState>((set, get) => {
    function show(found: FoundDevice[]): void {
      const latest = new Map([...found, ...byHand.values()].map((device) => [device.id, device]));
      const order = new Set([...get().devices.map((device) => device.id), ...latest.keys()]);
      const { names } = get();
      const named = (device: FoundDevice): FoundDevice => {
        const name = names[device.id] ?? device.name;
        return name === device.name ? device : { ...device, name };
      };
      set({ devices: [...order].flatMap((id) => latest.get(id) ?? []).map(named) });
    }

    function keep(device: FoundDevice): FoundDevice {
      byHand.set(device.id, device);
      show(get().devices);
      return device;
    }

    return {
      phase: 'idle',
      obstacle: null,
      link: null,
      devices: [],
      picks: {},
      names: {},
      isLookingOn: false,
      installHelpers: true,

      async start() {
        running?.abort();
        const search = (running = new AbortController());
        const onFound = (found: FoundDevice[]): void => {
          if (running === search) show(found);
        };
        const onLookingOn = (isLookingOn: boolean): void => {
          if (running === search) set({ isLookingOn });
        };
        set({ phase: 'searching', obstacle: null, isLookingOn: false });
        show([]);
        const obstacle = await finder.discover({ onFound, onLookingOn, signal: search.signal }).then((found) => {
          onFound(found);
          return null;
        }, obstacleOf);
        const link = (await phoneLink.read().catch(log.catching('reading the phone’s link'))) ?? null;
        if (running === search) set({ phase: 'finished', obstacle, link });
      },

      stop() {
        running?.abort();
        running = null;
        set({ isLookingOn: false });
        if (get().phase === 'searching') set({ phase: 'stopped' });
      },

      rename(id, name) {
        set({ names: { ...get().names, [id]: name } });
        show(get().devices);
      },

      pick: (ids, picked, only) =>
        set({ picks: { ...(only ? {} : get().picks), ...Object.fromEntries(ids.map((id) => [id, picked])) } }),
      chooseHelpers: (installHelpers) => set({ installHelpers }),
      addByAddress: async (address) => keep(await finder.findByAddress(address)),
      unlock: async (id, password) => keep(await finder.unlock(id, password)),
      blink: (id) => finder.blink(id),
    };
  });
}
