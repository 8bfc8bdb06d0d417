import { createStore } from 'zustand/vanilla';

/** Tells screens that what a site's getters answer may have changed. */
export interface ChangeSignal {
  /** Grows with every change, so that a view knows when to look again. */
  version(): number;
  raise(): void;
  subscribe(listener: () => void): () => void;
}

export function createChangeSignal(): ChangeSignal {
  const store = createStore(() => 0);
  return {
    version: store.getState,
    raise: () => store.setState((version) => version + 1),
    subscribe: (listener) => store.subscribe(() => listener()),
  };
}
