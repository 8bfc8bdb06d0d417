import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Camera, useCameraDevice, useCameraPermission, VisionCamera } from 'react-native-vision-camera';
import { SECOND } from '@/constants/timing';
import type { CameraAccess, QrScannerProps } from './props';
import { useForeground } from './useForeground';
import { useQrOutput } from './useQrOutput';
import { log } from './log';

const OUT_OF_VIEW_MS = 2 * SECOND;

/** Shows the system's prompt once, and follows a later change in Settings. */
export function useCameraAccess(): CameraAccess {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [asked, setAsked] = useState(!canRequestPermission);
  const [hasCamera, setHasCamera] = useState<boolean | null>(null);

  useEffect(() => {
    if (asked) return;
    void requestPermission()
      .catch(log.catching('asking for the camera'))
      .then(() => setAsked(true));
  }, [asked, requestPermission]);

  // useCameraDevice cannot tell "still loading" from "none".
  useEffect(() => {
    void VisionCamera.createDeviceFactory()
      .catch(log.catching('listing cameras'))
      .then((factory) => setHasCamera(factory?.cameraDevices.some(({ position }) => position === 'back') ?? false));
  }, []);

  if (hasCamera === false) return 'missing';
  if (!asked || hasCamera === null) return 'asking';
  return hasPermission ? 'ready' : 'denied';
}

/** Draw it only while `useCameraAccess` says 'ready'. */
export function QrScanner({ onScan, onFail, style }: QrScannerProps): ReactElement | null {
  const camera = useCameraDevice('back');
  const foreground = useForeground();
  const lastSeen = useRef(new Map<string, number>());

  function fail(error: Error): void {
    log.note('scanning', error);
    onFail();
  }

  const output = useQrOutput((texts) => {
    for (const text of texts) {
      if (!text) continue;
      const inView = Date.now() - (lastSeen.current.get(text) ?? -Infinity) < OUT_OF_VIEW_MS;
      lastSeen.current.set(text, Date.now());
      if (!inView) onScan(text);
    }
  }, fail);

  // There is none until the list of cameras has loaded.
  if (!camera) return null;
  return <Camera style={style} isActive={foreground} device={camera} outputs={[output]} onError={fail} />;
}
