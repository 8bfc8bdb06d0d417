import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';
import { systemClock } from '@/api/clock';
import type { Ports } from '@/api/ports';
import { files } from './files';
import { link } from './link';
import { log } from './log';
import { mdns } from './mdns';
import { secrets } from './secrets';
import { transport } from './transport';

export const ports: Ports = {
  transport,
  mdns,
  link,
  secrets,
  files,
  clock: systemClock,
  log,
  phoneName: Constants.deviceName ?? 'A phone',
  storage: {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
    remove: (key) => AsyncStorage.removeItem(key),
  },
  crypto: {
    // Not getRandomBytes, which falls back to Math.random under a debugger.
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    uuid: randomUUID,
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  },
};

export const storageKeys = (): Promise<readonly string[]> => AsyncStorage.getAllKeys();
