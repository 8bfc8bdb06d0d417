// What api/ needs from the outside world. A phone, the preview and the tests each hand in their own.
import type { DiagnosticLog } from './diagnostics';

export interface TransportRequest {
  /** Always https. Redirects are not followed. */
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  /** Lower-case hex SHA-256 of the leaf certificate, checked in the handshake; or ordinary public validation. */
  trust: { pin: string } | 'public';
  timeoutMs: number;
  signal: AbortSignal;
}

export interface TransportReply {
  status: number;
  /** Names in lower case. */
  headers: Record<string, string>;
  body: string;
}

/** A transport rejects with an Error whose `code` is one of these. */
export type TransportErrorCode = 'ERR_PIN_MISMATCH' | 'ERR_UNTRUSTED' | 'ERR_UNREACHABLE' | 'ERR_TOO_LARGE';

export interface Transport {
  /** The pin of the certificate served at `url`. Sends no HTTP. */
  probe(target: Pick<TransportRequest, 'url' | 'timeoutMs' | 'signal'>): Promise<string>;
  request(request: TransportRequest): Promise<TransportReply>;
}

export interface MdnsService {
  addresses: string[];
  port: number;
  txt: Record<string, string>;
}

export interface MdnsBrowser {
  /** Reports `_lanward._tcp` services until the returned function is called. Several may run at once. Never throws. */
  browse(onService: (service: MdnsService) => void): () => void;
}

export interface LinkState {
  /** The Wi-Fi interface's IPv4 address, even when mobile data or a VPN is the default route. */
  wifi: { address: string; prefix: number } | null;
  mobileData: boolean;
  vpn: boolean;
}

export interface PhoneLink {
  read(): Promise<LinkState>;
  /** Shows the system's local-network prompt the first time. */
  askPermission(): Promise<'granted' | 'denied'>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface FileStore {
  /** Writes a file for sharing and returns its path. */
  write(name: string, text: string): Promise<string>;
}

export interface Clock {
  /** The time of day, which may be wrong and can jump. */
  now(): number;
  /** Milliseconds from any start. It never jumps, so every wait uses it. */
  elapsed(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, callback: () => void): () => void;
}

export interface CryptoSource {
  randomBytes(count: number): Uint8Array;
  uuid(): string;
  /** Lower-case hex. */
  sha256(text: string): Promise<string>;
}

export interface Ports {
  transport: Transport;
  mdns: MdnsBrowser;
  link: PhoneLink;
  /** Never holds a secret. Values stay under 2 MB. */
  storage: KeyValueStore;
  /** Keys take letters, digits, `_`, `.` and `-`. Values stay under 2 KB. */
  secrets: KeyValueStore;
  files: FileStore;
  clock: Clock;
  crypto: CryptoSource;
  log: DiagnosticLog;
  /** What a site's history calls this phone. */
  phoneName: string;
}
