import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { BlankState } from './BlankState';
import { Button } from '@/components/controls/Button';
import { log } from '@/platform/log';

/** The error's own text may quote a request, so it is neither shown nor sent anywhere. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => log.note('drawing a screen', error), [error]);
  return (
    <View style={styles.page}>
      <BlankState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        message="Lanward could not show this screen. Your network keeps running, and a change that was not confirmed undoes itself."
      >
        <Button label="Try again" onPress={retry} />
      </BlankState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.lg, backgroundColor: colors.page },
});
