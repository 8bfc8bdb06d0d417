// What the web twins and the preview server say to each other, over one WebSocket.
import type { LinkState, MdnsService } from '@/api/ports';
import type { LanLink } from '@/modules/lan-link/types';
import type { CameraAccess } from '../props';

export const PREVIEW_SOCKET_PATH = '/preview/socket';

/** What a phone would bring up over the app. */
export type SystemScreen = 'wifiSettings' | 'appSettings' | 'camera' | 'shareSheet';

export interface PreviewCalls extends Pick<LanLink, 'probe' | 'request' | 'cancel'> {
  readLink(): Promise<LinkState>;
  askPermission(): Promise<'granted' | 'denied'>;
  askCamera(): Promise<CameraAccess>;
  browse(browser: number): Promise<void>;
  stopBrowsing(browser: number): Promise<void>;
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
  open(screen: SystemScreen): Promise<void>;
}

export interface PreviewEvents {
  service: { browser: number; service: MdnsService };
  qrCode: string;
  foreground: boolean;
}

export interface PreviewQuestion {
  id: number;
  call: string;
  args: unknown[];
}

export type PreviewMessage =
  | { id: number; result?: unknown; error?: { code?: string; message: string } }
  | { event: keyof PreviewEvents; data: PreviewEvents[keyof PreviewEvents] };
