// The parts of the bar that the lab and real devices share.
import type { SimulatedPhone } from '../SimulatedPhone';
import type { BarRow, BarSection } from './types';

interface Setting {
  title: string;
  isOn: boolean;
  set(on: boolean): void;
}

/** A switch in the phone's Settings. */
export const settingRow = (phone: SimulatedPhone, { title, isOn, set }: Setting): BarRow => ({
  title,
  details: [isOn ? 'On' : 'Off'],
  buttons: [
    { label: isOn ? 'Turn off' : 'Turn on', returnsToApp: true, press: () => phone.visitSettings(() => set(!isOn)) },
  ],
});

export const phoneSection = (
  phone: SimulatedPhone,
  network: { permission: 'granted' | 'denied' },
  ...more: BarRow[]
): BarSection => ({
  id: 'phone',
  title: 'Phone settings',
  rows: [
    settingRow(phone, {
      title: 'Local network access',
      isOn: network.permission === 'granted',
      set: (on) => (network.permission = on ? 'granted' : 'denied'),
    }),
    settingRow(phone, {
      title: 'Camera access',
      isOn: phone.camera === 'ready',
      set: (on) => (phone.camera = on ? 'ready' : 'denied'),
    }),
    ...more,
  ],
});

export const cameraSection = (phone: SimulatedPhone, labels: { title: string; code: string }[]): BarSection => ({
  id: 'camera',
  title: 'Camera',
  hint: 'While the app is scanning, hold a QR code up to the camera.',
  rows: [
    ...labels.map(({ title, code }) => ({
      title,
      buttons: [{ label: 'Show to camera', returnsToApp: true, press: () => phone.showQrCode(code) }],
    })),
    {
      title: 'Any other QR code',
      input: 'Text in the code',
      buttons: [{ label: 'Show', returnsToApp: true, press: (typed) => phone.showQrCode(typed) }],
    },
  ],
});
