// Self-signed P-256 certificates like uhttpd's: named OpenWrt, with no address. Libraries make them asynchronously,
// and a manual clock would run on past every timeout meanwhile, so the few DER fields are put together here.
import { createHash, generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

export interface Certificate {
  key: string;
  cert: string;
  pin: string;
}

function der(tag: number, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const size = body.length;
  const length = size < 0x80 ? [size] : size < 0x100 ? [0x81, size] : [0x82, size >> 8, size & 0xff];
  return Buffer.concat([Buffer.from([tag, ...length]), body]);
}

const sequence = (...parts: Buffer[]): Buffer => der(0x30, ...parts);
const objectId = (hex: string): Buffer => der(0x06, Buffer.from(hex, 'hex'));
const utcTime = (text: string): Buffer => der(0x17, Buffer.from(text));

const VERSION_3 = der(0xa0, der(0x02, Buffer.from([2])));
const SERIAL_NUMBER = der(0x02, Buffer.from([1]));
const ECDSA_WITH_SHA256 = sequence(objectId('2a8648ce3d040302'));
const COMMON_NAME = sequence(der(0x31, sequence(objectId('550403'), der(0x0c, Buffer.from('OpenWrt')))));
// Expired, as on a device that made it before its clock was set.
const VALIDITY = sequence(utcTime('250101000000Z'), utcTime('260202000000Z'));

function makeCertificate(): Certificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectKey = publicKey.export({ type: 'spki', format: 'der' });
  const signed = sequence(VERSION_3, SERIAL_NUMBER, ECDSA_WITH_SHA256, COMMON_NAME, VALIDITY, COMMON_NAME, subjectKey);
  const raw = sequence(signed, ECDSA_WITH_SHA256, der(0x03, Buffer.from([0]), sign('sha256', signed, privateKey)));
  return {
    key: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    cert: new X509Certificate(raw).toString(),
    pin: createHash('sha256').update(raw).digest('hex'),
  };
}

const made: Certificate[] = [];

/** The labs of one process share them, so that thousands of short runs make only a handful. */
export const certificateNumber = (index: number): Certificate => (made[index] ??= makeCertificate());
