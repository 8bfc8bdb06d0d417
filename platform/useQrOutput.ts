// iOS reads QR codes itself, so Google's reader, which reports usage figures, is left out of its build.
import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { UseQrOutput } from './props';

// A new array on each render would restart the camera.
const TYPES: ScannedObjectType[] = ['qr'];

export const useQrOutput: UseQrOutput = (onCodes) =>
  useObjectOutput({
    types: TYPES,
    onObjectsScanned: (objects) => onCodes(objects.filter(isScannedCode).map(({ value }) => value)),
  });
