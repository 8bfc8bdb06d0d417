// Android has no QR reader of its own. This one is Google's ML Kit: see modules/withoutScannerMetrics.js.
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { UseQrOutput } from './props';

const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export const useQrOutput: UseQrOutput = (onCodes, onError) =>
  useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned: (codes) => onCodes(codes.map(({ rawValue }) => rawValue)),
    onError,
  });
