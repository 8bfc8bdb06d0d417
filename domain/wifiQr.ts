import type { WifiJoin } from '@/types/push';

const escaped = (text: string): string => text.replace(/[\\;,:"]/g, '\\$&');

/** The text of the QR code that a phone's camera joins a network from. The type "WPA" covers WPA3 too. */
export const wifiQrPayload = ({ ssid, security, passphrase }: WifiJoin): string =>
  security === 'open'
    ? `WIFI:T:nopass;S:${escaped(ssid)};;`
    : `WIFI:T:WPA;S:${escaped(ssid)};P:${escaped(passphrase)};;`;
