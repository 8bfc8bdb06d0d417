import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { CameraAccess, QrScannerProps } from './props';
import { useForeground } from './useForeground';
import { askPreview, onPreviewEvent } from './web/previewSocket';

export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const foreground = useForeground();
  useEffect(() => {
    if (foreground) askPreview('askCamera').then(setAccess, () => setAccess('missing'));
  }, [foreground]);
  return access;
}

export function QrScanner({ onScan, style }: QrScannerProps): ReactElement | null {
  useEffect(() => onPreviewEvent('qrCode', onScan), [onScan]);
  useEffect(() => void askPreview('open', 'camera').catch(() => {}), []);
  return (
    <View style={[viewfinder.frame, style]}>
      <Text style={viewfinder.hint}>This camera is simulated. Show it a code from the simulator panel.</Text>
    </View>
  );
}

const viewfinder = StyleSheet.create({
  frame: { backgroundColor: '#202124', justifyContent: 'center', padding: 48 },
  hint: { color: '#FFFFFF', textAlign: 'center' },
});
