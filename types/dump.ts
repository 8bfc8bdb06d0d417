export interface SupportDump {
  id: string;
  siteId: string;
  deviceIds: string[];
  state: 'queued' | 'running' | 'ready' | 'failed';
  doneDeviceIds: string[];
  /** Devices that answered and gave nothing, and why. The dump goes on without them. */
  missing: { deviceId: string; name: string; reason: string }[];
  filePath?: string;
  sizeBytes?: number;
  /** Why it failed, and what to do next. */
  reason?: string;
  createdAt: string;
}
