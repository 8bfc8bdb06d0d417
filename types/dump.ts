export interface SupportDump {
  id: string;
  siteId: string;
  deviceIds: string[];
  state: 'queued' | 'running' | 'ready' | 'failed';
  doneDeviceIds: string[];
  filePath?: string;
  sizeBytes?: number;
  /** Why it failed, and what to do next. */
  reason?: string;
  createdAt: string;
}
