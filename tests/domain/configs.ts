import fc from 'fast-check';
import { editConfig } from '@/domain/editConfig';
import { NEW_NETWORK } from '@/domain/networks';
import { FAKE_CONFIG } from '@/mocks/fakeData';
import { BANDS } from '@/types/network';

export const SEEDED = { seed: 20270106, numRuns: 200 };
export const NOW = Date.parse('2027-07-01T12:00:00Z');
export const SHOP = FAKE_CONFIG;

export const draft = (fields = {}) => ({ ...NEW_NETWORK, ssid: 'Staff', passphrase: 'staff-password', ...fields });

let lastId = 0;
export const edited = (config, ...edits) =>
  edits.reduce(
    (sofar, edit) => editConfig(sofar, edit, { siteId: 'site', now: NOW, newId: () => `n${++lastId}` }),
    config,
  );

export const add = (fields = {}) => ({ kind: 'saveNetwork', draft: draft(fields) });

export const change = (opened, fields) => ({
  kind: 'saveNetwork',
  draft: { ...opened, ...fields },
  existing: { id: opened.id, opened },
});

export const setRule = (mac, action = 'block', note = '') => ({ kind: 'setRule', rule: { mac, action, note } });

export const anyPassphrase = fc.stringMatching(/^[!-~][ -~]{6,61}[!-~]$/, { size: 'max' });
export const anySsid = fc.stringMatching(/^[!-~é店][ -~é店]{0,9}$/);
export const anyDraft = fc
  .record({
    ssid: anySsid,
    security: fc.constantFrom('wpa2', 'wpa3', 'open'),
    passphrase: anyPassphrase,
    vlan: fc.integer({ min: 1, max: 4094 }),
    bands: fc.subarray([...BANDS], { minLength: 1 }),
    enabled: fc.boolean(),
    isGuest: fc.boolean(),
  })
  .filter(({ bands, security }) => bands.join() !== '6' || security === 'wpa3');
