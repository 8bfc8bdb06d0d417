// The lab's side of the wire. These mirror the app's ports by shape, since the lab imports no app code.

export interface LabClock {
  now(): number;
  elapsed(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, callback: () => void): () => void;
}

export interface HostRequest {
  method: string;
  /** With its query string. */
  path: string;
  /** Names in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface HostReply {
  status: number;
  headers: Record<string, string>;
  body: string;
}

export interface LabTarget {
  url: string;
  timeoutMs: number;
  signal: AbortSignal;
}

export interface LabRequest extends LabTarget {
  method: string;
  headers: Record<string, string>;
  body?: string;
  trust: { pin: string } | 'public';
}

export interface LabTransport {
  probe(target: LabTarget): Promise<string>;
  request(request: LabRequest): Promise<HostReply>;
}

export interface Announcement {
  addresses: string[];
  port: number;
  txt: Record<string, string>;
}

export interface LabMdns {
  browse(onService: (service: Announcement) => void): () => void;
}

export interface LabLink {
  read(): Promise<{ wifi: { address: string; prefix: number } | null; mobileData: boolean; vpn: boolean }>;
  askPermission(): Promise<'granted' | 'denied'>;
}

/** A request that got past the handshake, so its bytes left the phone. */
export interface LoggedRequest extends HostRequest {
  at: number;
  /** The names that the phone and the host have in the lab. */
  phone: string;
  host: string;
  /** For ubus: "uci apply", "session login" and so on, in order. */
  calls: string[];
}

export interface Fault {
  /** The phone then hears nothing until it gives up. */
  lose?: 'request' | 'reply';
  /** Runs before the host gets the request, which is lost if the host can then no longer be reached. */
  before?(): unknown;
  /** Runs once the host has acted, before its reply travels back. */
  after?(): unknown;
}
