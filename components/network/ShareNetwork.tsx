import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/constants/theme';
import { isOnAir } from '@/domain/networks';
import { wifiQrPayload } from '@/domain/wifiQr';
import type { WirelessNetwork } from '@/types/network';
import { qrDrawing } from '@/utils/qrDrawing';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useNow } from '@/components/hooks/useNow';
import { JoinDetails } from './JoinDetails';

const CODE_SIZE = 248;

/** A button, and the sheet with the network's QR code that it opens. */
export function ShareNetwork({ network }: { network: WirelessNetwork }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="plain"
        icon={QrCode}
        label="Share"
        spokenLabel={`Share ${network.ssid}`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title="Share this network" onClose={() => setOpen(false)}>
        <JoinCode network={network} />
        <JoinDetails network={network} />
      </Sheet>
    </>
  );
}

function JoinCode({ network }: { network: WirelessNetwork }): ReactElement {
  const now = useNow();
  const { side, path } = qrDrawing(wifiQrPayload(network));
  return (
    <>
      {!isOnAir(network, now) && (
        <Notice tone="warning" message="This network is off. Turn it on before anyone tries to join." />
      )}
      <View style={styles.code}>
        <View accessible role="img" aria-label={`QR code that joins ${network.ssid}`}>
          <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${side} ${side}`}>
            <Path d={path} fill={colors.text} />
          </Svg>
        </View>
        <AppText variant="secondary" center>
          Point a phone’s camera at the code to join.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ code: { alignItems: 'center' } });
