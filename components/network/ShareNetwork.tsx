import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space } from '@/constants/theme';
import { isOnAir } from '@/domain/networks';
import { wifiQrPayload } from '@/domain/wifiQr';
import { wifiSign } from '@/domain/wifiSign';
import { printPage, sharePage } from '@/platform/printing';
import { useOpenSite } from '@/store/openSite';
import type { WirelessNetwork } from '@/types/network';
import { qrDrawing } from '@/utils/qrDrawing';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useNow } from '@/components/hooks/useNow';
import { useTask } from '@/components/hooks/useTask';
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
      <Sheet
        visible={open}
        title="Share this network"
        onClose={() => setOpen(false)}
        footer={<SignButtons network={network} />}
      >
        <JoinCode network={network} />
        <JoinDetails network={network} />
      </Sheet>
    </>
  );
}

function SignButtons({ network }: { network: WirelessNetwork }): ReactElement {
  const siteName = useOpenSite((open) => open.site.name);
  const task = useTask((send: (html: string) => Promise<void>) => send(wifiSign(network, siteName)));
  const button = { disabled: task.busy, style: styles.button };
  return (
    <>
      <Notice
        tone="danger"
        message={task.error && 'The sign could not be made. Try again, or take a screenshot of this code.'}
      />
      <View style={styles.buttons}>
        <Button
          {...button}
          kind="secondary"
          icon={FileUp}
          label="Share sign"
          onPress={() => task.run((html) => sharePage(html, 'wifi-sign'))}
        />
        <Button {...button} icon={Printer} label="Print sign" onPress={() => task.run(printPage)} />
      </View>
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

const styles = StyleSheet.create({
  code: { alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
});
