// The owner's words for the helpers: the scripts that Lanward can put on a device.
import type { HelpersFault } from '@/types/device';

export const HELPERS_OFFER = 'These small programs undo a bad change, even after a power cut.';

export const HELPERS_FAULTS: Record<HelpersFault, string> = {
  notAllowed: 'It does not let the app install them. Ask your installer to put the full LuCI on it, then retry.',
  noRoom: 'It could not store them. Its storage may be full: remove software that it does not need, then retry.',
  neverRan: 'It did not start the installation. Restart it, then retry.',
};

export const TRACES_LEFT = 'Restart it before you pass it on: until then its log may hold your Wi-Fi passwords.';
