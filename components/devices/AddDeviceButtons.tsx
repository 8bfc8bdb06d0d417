import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { space } from '@/constants/theme';
import { useEditsDisabled, useSiteApi } from '@/store/openSite';

/** Discover stays open while the site is offline: it is the way back after the only device was reset or replaced. */
export function AddDeviceButtons(): ReactElement {
  const { abilities } = useSiteApi();
  const editsDisabled = useEditsDisabled();
  return (
    <View style={styles.line}>
      <Button label="Discover" icon={Radar} onPress={() => router.push('/discover')} style={styles.button} />
      {abilities.adoption && (
        <Button
          kind="secondary"
          label="Add extender"
          icon={QrCode}
          disabled={editsDisabled}
          onPress={() => router.push('/extenders/new')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
