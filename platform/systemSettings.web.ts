import { askPreview } from './web/previewSocket';

export const openAppSettings = (): Promise<void> => askPreview('open', 'appSettings');

export const openWifiSettings = (): Promise<void> => askPreview('open', 'wifiSettings');
