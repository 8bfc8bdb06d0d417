// What each component and its web twin have in common.
import type { StyleProp, ViewStyle } from 'react-native';
import type { CameraOutput } from 'react-native-vision-camera';

export type CameraAccess = 'asking' | 'ready' | 'denied' | 'missing';

export interface QrScannerProps {
  /** A code that stays in view is reported once. */
  onScan(text: string): void;
  /** The camera stopped working, for example because another app holds it. */
  onFail(): void;
  style?: StyleProp<ViewStyle>;
}

/** What the camera feeds to read QR codes. One that cannot be read as text is reported as undefined. */
export type UseQrOutput = (
  onCodes: (texts: (string | undefined)[]) => void,
  onError: (error: Error) => void,
) => CameraOutput;

export interface DateTimePickerProps {
  /** For screen readers. The caller draws the visible label. */
  label: string;
  value: Date;
  /** The IANA zone whose wall clock is shown and picked. */
  timeZone: string;
  /** Guides the picker. The caller still checks the result. */
  minimum?: Date;
  onChange(value: Date): void;
}
