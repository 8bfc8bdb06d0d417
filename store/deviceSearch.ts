// One search for devices and the owner's picks from it. Each screen that searches makes its own.
import { createStore, type StoreApi } from 'zustand';
import type { LinkState, PhoneLink } from '@/api/ports';
import type { DeviceFinder } from '@/api/SiteApi';
import { canAdopt } from '@/domain/setupChoices';
import { log } from '@/platform/log';
import type { FoundDevice } from '@/types/discovery';
import { isSiteError, ownerMessage } from '@/types/errors';

export type SearchObstacle = { kind: 'permission' | 'noWifi' } | { kind: 'failed'; message: string };

export interface DeviceSearchState {
  phase: 'idle' | 'searching' | 'stopped' | 'finished';
  obstacle: SearchObstacle | null;
  /** How the phone was connected when the search ended, to explain an empty list. */
  link: LinkState | null;
  /** In the order found, so that rows never move under a finger. */
  devices: FoundDevice[];
  /** The owner's ticks, by device. A device without an entry has not been decided on. */
  picks: Record<string, boolean>;
  /** For the picked devices that lack them. */
  installHelpers: boolean;
  start(): Promise<void>;
  stop(): void;
  pick(ids: string[], picked: boolean): void;
  chooseHelpers(installHelpers: boolean): void;
  /** These reject with a SiteError, for the form that asked. */
  addByAddress(address: string): Promise<FoundDevice>;
  unlock(id: string, password: string): Promise<FoundDevice>;
  blink(id: string): Promise<void>;
}

export type DeviceSearch = StoreApi<DeviceSearchState>;

export const pickedDevices = ({ devices, picks }: Pick<DeviceSearchState, 'devices' | 'picks'>): FoundDevice[] =>
  devices.filter((device) => canAdopt(device) && picks[device.id]);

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
      set({ devices: [...order].flatMap((id) => latest.get(id) ?? []) });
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
      installHelpers: true,

      async start() {
        running?.abort();
        const search = (running = new AbortController());
        const onFound = (found: FoundDevice[]): void => {
          if (running === search) show(found);
        };
        set({ phase: 'searching', obstacle: null });
        show([]);
        const obstacle = await finder.discover({ onFound, signal: search.signal }).then((found) => {
          onFound(found);
          return null;
        }, obstacleOf);
        const link = (await phoneLink.read().catch(log.catching('reading the phone’s link'))) ?? null;
        if (running === search) set({ phase: 'finished', obstacle, link });
      },

      stop() {
        running?.abort();
        running = null;
        if (get().phase === 'searching') set({ phase: 'stopped' });
      },

      pick: (ids, picked) => set({ picks: { ...get().picks, ...Object.fromEntries(ids.map((id) => [id, picked])) } }),
      chooseHelpers: (installHelpers) => set({ installHelpers }),
      addByAddress: async (address) => keep(await finder.findByAddress(address)),
      unlock: async (id, password) => keep(await finder.unlock(id, password)),
      blink: (id) => finder.blink(id),
    };
  });
}
