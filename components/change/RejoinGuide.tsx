import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { REJOIN_ROLLBACK_MS, SECOND } from '@/constants/timing';
import type { PushReport } from '@/types/push';
import { formatCountdown } from '@/utils/format';
import { quoted } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { JoinDetails } from '../network/JoinDetails';
import { Notice } from '@/components/states/Notice';
import { ProgressBar } from '@/components/display/ProgressBar';
import { useNow } from '@/components/hooks/useNow';

export function RejoinGuide({ deadline, network }: NonNullable<PushReport['rejoin']>): ReactElement {
  const leftMs = deadline - useNow(SECOND);
  if (leftMs < 0)
    return (
      <Notice
        tone="warning"
        title="Time is up"
        message="Your equipment is restoring its old settings. Join the Wi-Fi as you did before, with the old name and password."
      />
    );
  const firstStep = network
    ? `Join ${quoted(network.ssid)} in this phone’s Wi-Fi settings, then come back here.`
    : 'Connect this phone to the site’s network some other way, then come back here.';
  return (
    <>
      <View style={styles.countdown}>
        <AppText variant="display" center role="timer">
          {formatCountdown(leftMs)}
        </AppText>
        <ProgressBar label="Time left to rejoin" fraction={leftMs / REJOIN_ROLLBACK_MS} tone="info" />
      </View>
      <AppText>{firstStep} If time runs out, every device goes back to its old settings by itself.</AppText>
      {network && <JoinDetails network={network} />}
      {network?.passphrase ? (
        <AppText variant="secondary">
          If the phone does not ask for the password, forget the network there first.
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { gap: space.sm } });
