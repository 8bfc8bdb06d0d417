import { extenderCodeSchema, type ExtenderCode } from '@/types/discovery';

/** Far more than a label holds, so a long unrelated code is refused without being split. */
const PAYLOAD_MAX = 512;

/** Reads the QR code on an extender's label, such as `SN=FOC1234X9AB;PC=7H2K9Q;M=EXT-150`. Null for any other text. */
export function readExtenderCode(payload: string): ExtenderCode | null {
  if (payload.length > PAYLOAD_MAX) return null;
  const values = new Map<string, string>();
  for (const pair of payload.split(';').filter((part) => part.trim() !== '')) {
    const [, name, value = ''] = /^([\w-]+)\s*=\s*([^]*)$/.exec(pair.trim()) ?? [];
    if (!name) return null;
    const key = name.toUpperCase();
    // Two serials or codes leave it unclear which extender is meant.
    if (['SN', 'PC'].includes(key) && values.has(key)) return null;
    values.set(key, value);
  }
  const code = { serial: values.get('SN'), pairingCode: values.get('PC'), model: values.get('M') || undefined };
  return extenderCodeSchema.safeParse(code).data ?? null;
}
