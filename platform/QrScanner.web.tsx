import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { CameraAccess, QrScannerProps } from './props';
import { useForeground } from './useForeground';
import { askPreview, onPreviewEvent } from './web/previewSocket';
import { log } from './log';

export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  const foreground = useForeground();
  useEffect(() => {
    if (foreground)
      void askPreview('askCamera')
        .catch(log.catching('asking for the camera'))
        .then((answer) => setAccess(answer ?? 'missing'));
  }, [foreground]);
  return access;
}

export function QrScanner({ onScan, style }: QrScannerProps): ReactElement | null {
  useEffect(() => onPreviewEvent('qrCode', onScan), [onScan]);
  useEffect(() => void askPreview('open', 'camera').catch(log.catching('opening the camera')), []);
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
