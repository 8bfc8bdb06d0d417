import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { NumberedSteps } from '@/components/devices/NumberedSteps';
import { Sheet } from '@/components/overlays/Sheet';
import { space } from '@/constants/theme';

const START_AGAIN = [
  'Hold each device’s reset button for 10 seconds. This erases its settings, so its Wi-Fi stops.',
  'If the setup network on its label does not come back, have whoever supplied the device prepare it again.',
  'In Lanward, remove this site if it is listed, and set up a new network. An exported site file brings back your networks and rules.',
];

/** The "Forgot password?" link and its answer. */
export function ForgottenPassword({ keptOnDevices }: { keptOnDevices: boolean }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" label="Forgot password?" onPress={() => setOpen(true)} style={styles.link} />
      <Sheet visible={open} title="Forgot password?" onClose={() => setOpen(false)}>
        {keptOnDevices ? (
          <>
            <AppText>
              Your own equipment holds the admin password. There is no account, so nobody can send you a new one.
            </AppText>
            <AppText variant="title">If another phone still opens this site</AppText>
            <AppText>On that phone, open Settings and change the admin password. Then enter the new one here.</AppText>
            <AppText variant="title">If no phone does</AppText>
            <NumberedSteps steps={START_AGAIN} />
          </>
        ) : (
          <AppText>
            This is the password of your dashboard. Reset it on the dashboard’s own sign-in page, or ask whoever runs
            the dashboard. Then enter the new one here.
          </AppText>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-end', marginVertical: -space.sm, paddingHorizontal: 0 } });
