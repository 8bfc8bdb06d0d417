import { router } from 'expo-router';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState, type ReactElement } from 'react';
import { startDump } from '@/store/lastDump';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import { countOf } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import { useTask } from '@/components/hooks/useTask';

export function DumpChoices(): ReactElement {
  const api = useSiteApi();
  const devices = useOpenSite((open) => open.devices);
  const [ticked, setTicked] = useState<string[]>([]);
  const chosen = devices.map(({ id }) => id).filter((id) => ticked.includes(id));
  const all = chosen.length === devices.length;
  const generate = useTask(async () => startDump(api, chosen));
  const header = <Header title="Tech-support dump" />;

  if (devices.length === 0)
    return (
      <Screen header={header}>
        <BlankState icon={FileArchive} title="No devices yet" message="A dump reports on devices. Add one first.">
          <Button label="Go to Devices" onPress={() => router.dismissTo('/devices')} />
        </BlankState>
      </Screen>
    );

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <>
          <Notice tone="danger" message={generate.error} />
          <Button
            large
            label={chosen.length > 0 ? `Generate for ${countOf(chosen.length, 'device')}` : 'Generate'}
            disabled={chosen.length === 0}
            onPress={generate.run}
          />
        </>
      }
    >
      <ScreenList
        data={devices}
        extraData={ticked}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <AppText variant="secondary">
              One file of settings and logs, for whoever is helping you. Passwords are taken out. Device names and
              addresses stay in.
            </AppText>
            <Section
              title="Choose devices"
              action={
                <Button
                  kind="plain"
                  label={all ? 'Clear' : 'Select all'}
                  onPress={() => setTicked(all ? [] : devices.map(({ id }) => id))}
                />
              }
            />
          </>
        }
        renderItem={({ item: { id, name, type, model, status } }) => (
          <Card flush>
            <Row
              title={name}
              caption={status === 'online' ? model : 'Not online, so it may hold up the dump'}
              leading={<DeviceIcon type={type} />}
              checked={ticked.includes(id)}
              onPress={() => setTicked(ticked.includes(id) ? ticked.filter((other) => other !== id) : [...ticked, id])}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
