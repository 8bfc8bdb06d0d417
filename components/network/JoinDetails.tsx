import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { copyText } from '@/platform/clipboard';
import type { WifiJoin } from '@/types/push';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/display/Fact';
import { Notice } from '@/components/states/Notice';

/** A network's name and password, each with a Copy button. */
export function JoinDetails({ network }: { network: WifiJoin }): ReactElement {
  const [last, setLast] = useState<{ label: string; copied: boolean } | null>(null);

  const line = (label: string, value: string): ReactElement => (
    <View style={styles.line}>
      <View style={styles.fact}>
        <Fact label={label} value={value} />
      </View>
      <Button
        kind="secondary"
        label={last?.copied && last.label === label ? 'Copied' : 'Copy'}
        spokenLabel={`Copy ${label}`}
        onPress={async () => setLast({ label, copied: await copyText(value) })}
      />
    </View>
  );

  return (
    <Card>
      {line('Network name', network.ssid)}
      {network.security === 'open' ? (
        <Fact label="Wi-Fi password" value="None needed" />
      ) : (
        line('Wi-Fi password', network.passphrase)
      )}
      {last?.copied === false && <Notice tone="warning" message="It could not be copied. Write it down instead." />}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  fact: { flex: 1 },
});
