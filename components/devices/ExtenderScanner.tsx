import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { radius, tones } from '@/constants/theme';
import { readExtenderCode } from '@/domain/extenderCode';
import { QrScanner } from '@/platform/QrScanner';
import type { ExtenderCode } from '@/types/discovery';

interface Props {
  /** False while the phone is still asking for the camera. */
  ready: boolean;
  onCode: (code: ExtenderCode) => void;
}

export function ExtenderScanner({ ready, onCode }: Props): ReactElement {
  const [unsupported, setUnsupported] = useState(false);
  const [stopped, setStopped] = useState(false);

  function read(text: string): void {
    const code = readExtenderCode(text);
    setUnsupported(!code);
    if (code) onCode(code);
  }

  if (!ready) return <Loading label="Starting the camera…" />;
  if (stopped)
    return (
      <BlankState
        icon={CameraOff}
        tone="warning"
        title="The camera stopped"
        message="Another app may be using it. Close that app and retry, or type the code."
      >
        <Button label="Retry" onPress={() => setStopped(false)} />
      </BlankState>
    );
  return (
    <>
      {unsupported ? (
        <Notice
          tone="danger"
          title="Not a supported extender code"
          message="Scan the QR code on the extender’s own label, beside SN and PC. You can also type those two."
        />
      ) : (
        <AppText center>Plug the extender in near an access point, then scan the QR code on its label.</AppText>
      )}
      <View style={styles.viewfinder}>
        <QrScanner onScan={read} onFail={() => setStopped(true)} style={styles.camera} />
        <View style={styles.target} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  camera: { flex: 1 },
  target: {
    position: 'absolute',
    inset: '10%',
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: tones.accent.tint,
    pointerEvents: 'none',
  },
});
